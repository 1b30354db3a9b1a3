import { z } from 'zod';

import { formatNumber } from './text';

/** Trimmed text of at most `maxLength` code points, as the server counts them. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine(
      (text) => [...text].length <= maxLength,
      `Keep it to ${formatNumber(maxLength)} characters or fewer.`,
    );
}
