import { z } from 'zod';

const MAX_NAME_LENGTH = 60;

function createNameSchema(requiredMessage: string) {
  return z
    .string()
    .trim()
    .min(1, requiredMessage)
    .refine(
      (name) => [...name].length <= MAX_NAME_LENGTH,
      `Keep it to ${MAX_NAME_LENGTH} characters or fewer.`,
    );
}

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'Enter an email address, like you@example.com.'),
});

export const nameFormSchema = z.object({ displayName: createNameSchema('Enter your name.') });

export const profileFormSchema = nameFormSchema.extend({ avatarUrl: z.string().nullable() });

export const childFormSchema = z.object({
  nickname: createNameSchema('Enter a name or nickname.'),
  birthYear: z.number('Choose a year.'),
  birthMonth: z.number().nullable(),
});
