import type { ClientFrame, ServerFrame } from '../../api';
import type { AccessTokenSource } from '../httpClient';
import type { OpenSocket, SocketConnection } from './types';

/** `closed` is deliberate: signed out, offline or in the background. */
export type SocketStatus = 'closed' | 'connecting' | 'connected';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const CONNECT_TIMEOUT_MS = 10_000;
const PING_INTERVAL_MS = 20_000;
const PONG_TIMEOUT_MS = 10_000;
const INITIAL_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30_000;

/** Between half of the exponential delay and all of it, so that clients do not retry together. */
export function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, INITIAL_RETRY_DELAY_MS * 2 ** failureCount);
  return (delayMs * (1 + Math.random())) / 2;
}

/** Keeps one authenticated socket open between `start` and `stop`. */
export class SocketClient {
  private status: SocketStatus = 'closed';
  private tokenSource: AccessTokenSource | null = null;
  private connection: SocketConnection | null = null;
  /** The one pending timer: the connect timeout, the heartbeat or the retry delay. */
  private timeoutId?: ReturnType<typeof setTimeout>;
  private failureCount = 0;
  private readonly frameListeners = new Set<(frame: ServerFrame) => void>();
  private readonly statusListeners = new Set<() => void>();

  constructor(
    private readonly url: string,
    private readonly openSocket: OpenSocket,
  ) {}

  start(tokenSource: AccessTokenSource): void {
    this.tokenSource = tokenSource;
    this.reconnect();
  }

  stop(): void {
    this.tokenSource = null;
    this.disconnect('closed');
  }

  /** Replaces the connection at once, as when a frame gets no answer. Does nothing when stopped. */
  reconnect(): void {
    if (this.tokenSource) {
      this.failureCount = 0;
      this.connect(this.tokenSource);
    }
  }

  /** Returns false, and drops `frame`, unless the status is `connected`. */
  send(frame: ClientFrame): boolean {
    if (this.status !== 'connected') {
      return false;
    }
    this.connection?.send(JSON.stringify(frame));
    return true;
  }

  readonly getStatus = (): SocketStatus => this.status;

  readonly subscribeToStatus = (listener: () => void): (() => void) => {
    this.statusListeners.add(listener);
    return () => this.statusListeners.delete(listener);
  };

  subscribeToFrames(listener: (frame: ServerFrame) => void): () => void {
    this.frameListeners.add(listener);
    return () => this.frameListeners.delete(listener);
  }

  private connect(tokenSource: AccessTokenSource): void {
    this.disconnect('connecting');
    const token = tokenSource.accessToken;
    const authFrame: ClientFrame = { type: 'auth', token, sendsReceipts: true };

    this.timeoutId = setTimeout(() => this.scheduleRetry(tokenSource), CONNECT_TIMEOUT_MS);
    this.connection = this.openSocket(this.url, {
      onOpen: () => this.connection?.send(JSON.stringify(authFrame)),
      onMessage: (data) => this.handleFrame(JSON.parse(data), tokenSource),
      onClose: (code) =>
        this.scheduleRetry(tokenSource, code === UNAUTHORIZED_CLOSE_CODE ? token : undefined),
    });
  }

  private scheduleRetry(tokenSource: AccessTokenSource, rejectedToken?: string): void {
    this.disconnect('connecting');
    const retry = async () => {
      if (rejectedToken) {
        // A refused refresh signs the user out. After any other failure, the next attempt repeats it.
        await tokenSource.refresh(rejectedToken).catch(() => undefined);
      }
      // `stop` or `reconnect` may have been called during the refresh.
      if (this.timeoutId === timeoutId) {
        this.connect(tokenSource);
      }
    };
    const timeoutId = setTimeout(() => void retry(), getRetryDelayMs(this.failureCount));
    this.timeoutId = timeoutId;
    this.failureCount += 1;
  }

  /** A connection can die without a close event, as when a phone changes networks. */
  private restartHeartbeat(tokenSource: AccessTokenSource): void {
    clearTimeout(this.timeoutId);
    this.timeoutId = setTimeout(() => {
      this.timeoutId = setTimeout(() => this.scheduleRetry(tokenSource), PONG_TIMEOUT_MS);
      this.send({ type: 'ping' });
    }, PING_INTERVAL_MS);
  }

  private handleFrame(frame: ServerFrame, tokenSource: AccessTokenSource): void {
    if (frame.type === 'auth.accepted') {
      this.failureCount = 0;
      this.setStatus('connected');
    }
    if (this.status === 'connected') {
      this.restartHeartbeat(tokenSource);
    }
    this.frameListeners.forEach((listener) => listener(frame));
  }

  private disconnect(nextStatus: SocketStatus): void {
    clearTimeout(this.timeoutId);
    this.timeoutId = undefined;
    this.connection?.close();
    this.connection = null;
    this.setStatus(nextStatus);
  }

  private setStatus(status: SocketStatus): void {
    this.status = status;
    this.statusListeners.forEach((listener) => listener());
  }
}
