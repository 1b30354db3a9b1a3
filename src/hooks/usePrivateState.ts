import { useEffect } from 'react';
import type { ZodType } from 'zod';

import { useAuth } from '../contexts/AuthContext';
import { usePersistedState } from './usePersistedState';

/** `usePersistedState` that resets while no one is signed in. `defaultValue` must be a constant. */
export function usePrivateState<Value>(
  storageKey: string,
  schema: ZodType<Value>,
  defaultValue: Value,
) {
  const { isSignedIn } = useAuth();
  const state = usePersistedState(storageKey, schema, defaultValue);
  const [, setValue, isLoaded] = state;

  useEffect(() => {
    if (isLoaded && !isSignedIn) {
      setValue(defaultValue);
    }
  }, [isLoaded, isSignedIn, setValue, defaultValue]);

  return state;
}
