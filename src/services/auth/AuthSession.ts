import { refreshTokens } from '../../api';
import { type AccessTokenSource, ApiError } from '../httpClient';
import type { StoredTokens, TokenStore } from './tokenStore';

function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 401 || error.status === 403);
}

/** The tokens of one sign-in. */
export class AuthSession implements AccessTokenSource {
  private pendingRefresh: Promise<void> | null = null;
  private isEnded = false;

  constructor(
    public tokens: StoredTokens,
    private readonly tokenStore: TokenStore,
    /** Called when the server refuses the refresh token, but not when it is unreachable. */
    private readonly onRefused: (session: AuthSession) => void,
  ) {}

  get accessToken(): string {
    return this.tokens.accessToken;
  }

  /** Replaces `rejectedToken`, unless that has happened already. Concurrent calls share a request. */
  async refresh(rejectedToken: string): Promise<void> {
    if (rejectedToken === this.accessToken) {
      this.pendingRefresh ??= this.rotateTokens().finally(() => (this.pendingRefresh = null));
      await this.pendingRefresh;
    }
  }

  async end(): Promise<void> {
    this.isEnded = true;
    await this.tokenStore.clear();
  }

  private async rotateTokens(): Promise<void> {
    const body = { refreshToken: this.tokens.refreshToken };
    try {
      const { accessToken, refreshToken } = (await refreshTokens({ body, throwOnError: true }))
        .data;
      this.tokens = { ...this.tokens, accessToken, refreshToken };
    } catch (error) {
      if (isRefusal(error) && !this.isEnded) {
        // A request that was still queued must not report the refusal again.
        this.isEnded = true;
        this.onRefused(this);
      }
      throw error;
    }
    // A response that arrives after sign-out must not store the tokens again.
    if (!this.isEnded) {
      await this.tokenStore.save(this.tokens);
    }
  }
}
