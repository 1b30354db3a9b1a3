import { useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  type PropsWithChildren,
  use,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from 'react';

import type { SignInResponse } from '../api';
import { getProfileQueryKey } from '../api/@tanstack/react-query.gen';
import { useShowToast } from '../components/Toast';
import { AuthSession } from '../services/auth/AuthSession';
import { revokeRefreshToken } from '../services/auth/revokeRefreshToken';
import type { StoredTokens } from '../services/auth/tokenStore';
import { setAccessTokenSource } from '../services/httpClient';
import { clearQueryCache } from '../services/offlineCache';
import { useServices } from './ServicesContext';

type SignOutCleanup = () => unknown;

interface Auth {
  isSignedIn: boolean;
  userId: string | null;
  /** For a client other than the HTTP client, which adds and refreshes the token itself. */
  session: AuthSession | null;
  signIn: (response: SignInResponse) => Promise<void>;
  /** Removes the tokens and private data from the phone. It does not wait for the server. */
  signOut: () => Promise<void>;
  addSignOutCleanup: (cleanup: SignOutCleanup) => () => void;
}

const AuthContext = createContext<Auth | null>(null);

/** The current session, which is undefined until the token store has been read. */
function useSession(cleanups: Set<SignOutCleanup>) {
  const { tokenStore } = useServices();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const [session, setSession] = useState<AuthSession | null>();

  const endSession = useCallback(
    async (endedSession: AuthSession) => {
      setAccessTokenSource(null);
      // Tokens go last, so that a phone closed midway is never a guest holding private data.
      await Promise.allSettled([
        clearQueryCache(queryClient),
        ...[...cleanups].map(async (cleanup) => cleanup()),
      ]);
      await endedSession.end();
      setSession(null);
    },
    [queryClient, cleanups],
  );

  const startSession = useCallback(
    (tokens: StoredTokens) => {
      const newSession = new AuthSession(tokens, tokenStore, (refusedSession) => {
        showToast('You’ve been signed out. Please sign in again.', 'error');
        void endSession(refusedSession);
      });
      setAccessTokenSource(newSession);
      setSession(newSession);
    },
    [tokenStore, showToast, endSession],
  );

  useEffect(() => {
    tokenStore
      .load()
      .then((tokens) => (tokens ? startSession(tokens) : setSession(null)))
      .catch((error: unknown) => {
        console.warn('Cannot read the token store', error);
        setSession(null);
      });
    return () => setAccessTokenSource(null);
  }, [tokenStore, startSession]);

  return { session, startSession, endSession };
}

export function AuthProvider({ children }: PropsWithChildren) {
  const { tokenStore } = useServices();
  const queryClient = useQueryClient();
  const [cleanups] = useState(() => new Set<SignOutCleanup>());
  const { session, startSession, endSession } = useSession(cleanups);

  const auth = useMemo<Auth>(
    () => ({
      isSignedIn: Boolean(session),
      userId: session?.tokens.userId ?? null,
      session: session ?? null,
      async signIn({ accessToken, refreshToken, user }) {
        const tokens = { userId: user.id, accessToken, refreshToken };
        await tokenStore.save(tokens);
        startSession(tokens);
        void queryClient.invalidateQueries();
        queryClient.setQueryData(getProfileQueryKey(), user);
      },
      async signOut() {
        if (session) {
          await endSession(session);
          revokeRefreshToken(queryClient, session.tokens.refreshToken);
        }
      },
      addSignOutCleanup(cleanup) {
        cleanups.add(cleanup);
        return () => cleanups.delete(cleanup);
      },
    }),
    [session, startSession, endSession, tokenStore, queryClient, cleanups],
  );

  return session === undefined ? null : <AuthContext value={auth}>{children}</AuthContext>;
}

export function useAuth(): Auth {
  const auth = use(AuthContext);
  if (!auth) {
    throw new Error('useAuth requires an AuthProvider ancestor');
  }
  return auth;
}

/** Every sign-out awaits `cleanup`, which must therefore not wait for the network. */
export function useOnSignOut(cleanup: SignOutCleanup): void {
  const { addSignOutCleanup } = useAuth();

  useEffect(() => addSignOutCleanup(cleanup), [addSignOutCleanup, cleanup]);
}
