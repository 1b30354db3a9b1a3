import { type FormikErrors, type FormikValues, getIn, setIn, useFormik } from 'formik';
import { useState } from 'react';
import type { ZodType } from 'zod';

import { ApiError } from '../services/httpClient';

interface FormOptions<Values, Output> {
  schema: ZodType<Output>;
  initialValues: Values;
  /** Receives the output of `schema`. A rejection is shown in the form, which keeps its values. */
  onSubmit: (output: Output) => Promise<unknown>;
}

/** A top-level key, or a path such as `openingHours.0.opensAt`. */
export type FieldName<Values> = (keyof Values & string) | `${keyof Values & string}.${string}`;

export type Form<Values extends FormikValues> = ReturnType<typeof useFormik<Values>> & {
  /** The rejection of the last submission. */
  submitError: unknown;
  /** The schema's message for a touched field, or the server's while the value is unchanged. */
  getFieldError: (name: FieldName<Values>) => string | undefined;
};

function validateValues<Values>(schema: ZodType, values: Values): FormikErrors<Values> {
  let errors: FormikErrors<Values> = {};
  for (const { path, message } of schema.safeParse(values).error?.issues ?? []) {
    const name = path.join('.');
    errors = getIn(errors, name) ? errors : setIn(errors, name, message);
  }
  return errors;
}

/** "Value error, must not be in the future" as "Must not be in the future". */
function formatServerProblem(problem: string): string {
  return problem.replace(/^Value error, /, '').replace(/^./, (letter) => letter.toUpperCase());
}

export function useForm<Values extends FormikValues, Output>({
  schema,
  initialValues,
  onSubmit,
}: FormOptions<Values, Output>): Form<Values> {
  const [failure, setFailure] = useState<{ error: unknown; values: Values }>();
  const formik = useFormik({
    initialValues,
    validate: (values) => validateValues(schema, values),
    onSubmit: async (values) => {
      setFailure(undefined);
      await onSubmit(schema.parse(values)).catch((error: unknown) => setFailure({ error, values }));
    },
  });

  function getFieldError(name: string): string | undefined {
    const { value, error, touched } = formik.getFieldMeta(name);
    if (typeof error === 'string' && (touched || formik.submitCount > 0)) {
      return error;
    }
    const problem = failure?.error instanceof ApiError && failure.error.fields[name];
    return problem && getIn(failure.values, name) === value
      ? formatServerProblem(problem)
      : undefined;
  }

  // The keyboard's return key stays enabled while a submission is pending.
  async function submitForm(): Promise<void> {
    if (!formik.isSubmitting) {
      await formik.submitForm();
    }
  }

  return { ...formik, submitForm, submitError: failure?.error, getFieldError };
}
