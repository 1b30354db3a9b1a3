import AsyncStorage from '@react-native-async-storage/async-storage';
import { type Dispatch, type SetStateAction, useEffect, useState } from 'react';
import type { ZodType } from 'zod';

/**
 * `useState` backed by AsyncStorage. The third element is false until the stored value is read.
 * `schema` must be a module constant; a stored value that fails it yields `defaultValue`.
 */
export function usePersistedState<Value>(
  storageKey: string,
  schema: ZodType<Value>,
  defaultValue: Value,
): [Value, Dispatch<SetStateAction<Value>>, boolean] {
  const [value, setValue] = useState(defaultValue);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    AsyncStorage.getItem(storageKey)
      .then((json) => json !== null && setValue(schema.parse(JSON.parse(json))))
      .catch((error: unknown) => console.warn(`Cannot read storageKey=${storageKey}`, error))
      .finally(() => setIsLoaded(true));
  }, [storageKey, schema]);

  useEffect(() => {
    if (isLoaded) {
      void AsyncStorage.setItem(storageKey, JSON.stringify(value));
    }
  }, [storageKey, value, isLoaded]);

  return [value, setValue, isLoaded];
}
