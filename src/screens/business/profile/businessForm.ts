import { z } from 'zod';

import type { ProviderProfile } from '../../../api';
import { nameFormSchema } from '../../../utils/accountSchemas';
import { createTextSchema } from '../../../utils/textSchema';

export const MAX_DESCRIPTION_LENGTH = 5000;
const MAX_NAME_LENGTH = 120;

/** The server validates and normalizes `phone` and `website`; its messages appear inline. */
export const businessFormSchema = z.object({
  name: createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter your business name.'),
  description: createTextSchema(MAX_DESCRIPTION_LENGTH),
  phone: z.string().trim(),
  website: z.string().trim(),
});

export const setupFormSchema = businessFormSchema.extend(nameFormSchema.shape);

export type BusinessValues = z.infer<typeof businessFormSchema>;

export function getBusinessValues(provider?: ProviderProfile): BusinessValues {
  return {
    name: provider?.name ?? '',
    description: provider?.description ?? '',
    phone: provider?.phone ?? '',
    website: provider?.website ?? '',
  };
}
