import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { EDITOR_STEPS } from './form/steps';
import { activityValuesSchema } from './form/values';

const KEY_PREFIX = 'activityDraft:';

const storedDraftSchema = z.object({
  /** The `clientRequestId` that creates the activity, so that a lost response adds no second one. */
  requestId: z.string(),
  step: z.enum(EDITOR_STEPS),
  unsavedValues: activityValuesSchema.partial(),
});

export type StoredDraft = z.infer<typeof storedDraftSchema>;

export interface DraftTarget {
  userId: string | null;
  activityId?: string;
  providerId?: string;
}

export function buildDraftKey({ userId, activityId, providerId = 'own' }: DraftTarget): string {
  return `${KEY_PREFIX}${userId}:${activityId ?? `new:${providerId}`}`;
}

export async function loadDraft(key: string): Promise<StoredDraft | null> {
  try {
    const json = await AsyncStorage.getItem(key);
    return json === null ? null : storedDraftSchema.parse(JSON.parse(json));
  } catch (error) {
    console.warn(`Cannot read the draft at key=${key}`, error);
    return null;
  }
}

export function storeDraft(key: string, draft: StoredDraft): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(draft));
}

export function removeDraft(key: string): Promise<void> {
  return AsyncStorage.removeItem(key);
}

export async function removeAllDrafts(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(KEY_PREFIX)));
}
