import { z } from 'zod';

import { createTextSchema } from '../../utils/textSchema';

const MAX_TITLE_LENGTH = 120;
const MAX_INVITE_TEXT_LENGTH = 1000;
export const MAX_COMMENT_LENGTH = 2000;

const titleSchema = createTextSchema(MAX_TITLE_LENGTH).min(1, 'Give your plan a name.');

export const planFormSchema = z.object({ title: titleSchema, date: z.string().nullable() });

export const joinFormSchema = z.object({
  inviteCode: createTextSchema(MAX_INVITE_TEXT_LENGTH).min(1, 'Enter the code from your invite.'),
});

const proposalSchema = z.object({
  sessionId: z.string().nullable(),
  comment: createTextSchema(MAX_COMMENT_LENGTH),
});

export const proposalFormSchema = z.discriminatedUnion('isNewPlan', [
  proposalSchema.extend({ isNewPlan: z.literal(true), title: titleSchema }),
  proposalSchema.extend({ isNewPlan: z.literal(false), planId: z.string('Choose a plan.') }),
]);
