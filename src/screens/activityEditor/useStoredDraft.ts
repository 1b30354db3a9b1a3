import { useEffect, useRef, useState } from 'react';

import { loadDraft, removeDraft, storeDraft, type StoredDraft } from './draftStorage';

/** The draft that an earlier visit left at `key`: null if none, undefined until it is read. */
export function useLoadedDraft(key: string): StoredDraft | null | undefined {
  const [draft, setDraft] = useState<StoredDraft | null>();

  useEffect(() => {
    void loadDraft(key).then(setDraft);
  }, [key]);

  return draft;
}

/**
 * Keeps `draft` on the phone while it has unsaved values. `isDiscardedOnClose` removes it when the
 * screen closes, which is deliberate; it still survives the app being closed.
 */
export function useStoreDraft(key: string, draft: StoredDraft, isDiscardedOnClose: boolean): void {
  const previousKeyRef = useRef(key);

  useEffect(() => {
    const hasUnsavedValues = Object.keys(draft.unsavedValues).length > 0;
    void (hasUnsavedValues ? storeDraft(key, draft) : removeDraft(key));
    // The key changes once, when the server gives a new activity its id.
    if (previousKeyRef.current !== key) {
      void removeDraft(previousKeyRef.current);
      previousKeyRef.current = key;
    }
  }, [key, draft]);

  useEffect(
    () => (isDiscardedOnClose ? () => void removeDraft(key) : undefined),
    [key, isDiscardedOnClose],
  );
}
