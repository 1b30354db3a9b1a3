import { z } from 'zod';

import { useForm } from '../../hooks/useForm';
import { createTextSchema } from '../../utils/textSchema';

export const MAX_NOTE_LENGTH = 1000;

const detailsSchema = z.object({
  phone: z.string().trim(),
  note: createTextSchema(MAX_NOTE_LENGTH),
});

/** The phone and note that a family leaves for the provider. */
export function useDetailsForm(
  onSubmit: (details: z.output<typeof detailsSchema>) => Promise<void>,
) {
  return useForm({ schema: detailsSchema, initialValues: { phone: '', note: '' }, onSubmit });
}

export type DetailsForm = ReturnType<typeof useDetailsForm>;
