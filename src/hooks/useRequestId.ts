import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

/**
 * Returns a function that gives the `clientRequestId` of `body`. An unchanged retry keeps its id. An
 * edited one gets a new id, because the server answers a repeated id with the first result.
 */
export function useRequestId(): (body: object) => string {
  const lastRequestRef = useRef<{ json: string; id: string }>(undefined);

  return (body) => {
    const json = JSON.stringify(body);
    if (lastRequestRef.current?.json !== json) {
      lastRequestRef.current = { json, id: randomUUID() };
    }
    return lastRequestRef.current.id;
  };
}
