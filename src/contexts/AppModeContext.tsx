import { createContext, type PropsWithChildren, use, useEffect, useMemo } from 'react';
import { z } from 'zod';

import { usePersistedState } from '../hooks/usePersistedState';
import { useAuth } from './AuthContext';

const APP_MODE_STORAGE_KEY = 'appMode';

const appModeSchema = z.enum(['family', 'provider']);

type AppMode = z.infer<typeof appModeSchema>;

interface AppModeState {
  /** Selects the set of tabs. It grants nothing: the server authorizes every request. */
  mode: AppMode;
  setMode: (mode: AppMode) => void;
}

const AppModeContext = createContext<AppModeState | null>(null);

export function AppModeProvider({ children }: PropsWithChildren) {
  const { isSignedIn } = useAuth();
  const [storedMode, setMode, isLoaded] = usePersistedState(
    APP_MODE_STORAGE_KEY,
    appModeSchema,
    'family',
  );
  const mode = isSignedIn ? storedMode : 'family';
  const value = useMemo(() => ({ mode, setMode }), [mode, setMode]);

  // Not useOnSignOut, which would mount the family tabs while the user is still signed in.
  useEffect(() => {
    if (isLoaded && !isSignedIn) {
      setMode('family');
    }
  }, [isLoaded, isSignedIn, setMode]);

  return isLoaded ? <AppModeContext value={value}>{children}</AppModeContext> : null;
}

export function useAppMode(): AppModeState {
  const value = use(AppModeContext);
  if (!value) {
    throw new Error('useAppMode requires an AppModeProvider ancestor');
  }
  return value;
}
