import { createContext, type PropsWithChildren, use, useMemo } from 'react';
import { z } from 'zod';

import type { ActivityCard } from '../../api';
import { usePrivateState } from '../../hooks/usePrivateState';

export const draftSchema = z.object({
  text: z.string(),
  activity: z.custom<ActivityCard>().nullable(),
});
const draftsSchema = z.record(z.string(), draftSchema);

export type MessageDraft = z.infer<typeof draftSchema>;

interface Drafts {
  getDraft: (conversationId: string) => MessageDraft;
  updateDraft: (conversationId: string, changes: Partial<MessageDraft>) => void;
}

export const EMPTY_DRAFT: MessageDraft = { text: '', activity: null };
const NO_DRAFTS: Record<string, MessageDraft> = {};

const DraftsContext = createContext<Drafts | null>(null);

/** Stores what the user has typed or attached in each conversation. */
export function DraftsProvider({ children }: PropsWithChildren) {
  const [drafts, setDrafts] = usePrivateState('messageDrafts', draftsSchema, NO_DRAFTS);

  const value = useMemo<Drafts>(
    () => ({
      getDraft: (conversationId) => drafts[conversationId] ?? EMPTY_DRAFT,
      updateDraft: (conversationId, changes) =>
        setDrafts(({ [conversationId]: previousDraft = EMPTY_DRAFT, ...otherDrafts }) => {
          const draft = { ...previousDraft, ...changes };
          const isEmpty = !draft.text && !draft.activity;
          return isEmpty ? otherDrafts : { ...otherDrafts, [conversationId]: draft };
        }),
    }),
    [drafts, setDrafts],
  );

  return <DraftsContext value={value}>{children}</DraftsContext>;
}

export function useDrafts(): Drafts {
  const drafts = use(DraftsContext);
  if (!drafts) {
    throw new Error('useDrafts requires a DraftsProvider ancestor');
  }
  return drafts;
}
