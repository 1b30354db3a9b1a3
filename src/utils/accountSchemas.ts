import { z } from 'zod';

import { createTextSchema } from './textSchema';

const MAX_NAME_LENGTH = 60;
/** Catches a stray period, comma or space, and accepts letters of any script as the server does. */
const EMAIL_PATTERN = /^[^\s@.,]+(\.[^\s@.,]+)*@[^\s@.,]+(\.[^\s@.,]+)+$/;

function createNameSchema(requiredMessage: string) {
  return createTextSchema(MAX_NAME_LENGTH).min(1, requiredMessage);
}

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .regex(EMAIL_PATTERN, 'Enter an email address, like you@example.com.'),
});

export const nameFormSchema = z.object({ displayName: createNameSchema('Enter your name.') });

export const profileFormSchema = nameFormSchema.extend({ avatarUrl: z.string().nullable() });

export const childFormSchema = z.object({
  nickname: createNameSchema('Enter a name or nickname.'),
  birthYear: z.number('Choose a year.'),
  birthMonth: z.number().nullable(),
});
