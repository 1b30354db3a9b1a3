import type { FormikValues } from 'formik';
import type { PropsWithChildren } from 'react';

import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { Form } from '../../hooks/useForm';
import { Screen } from '../Screen';
import type { ScreenHeaderProps } from '../ScreenHeader';
import { FormError } from './FormError';
import { SubmitButton } from './SubmitButton';

interface FormScreenProps<Values extends FormikValues>
  extends PropsWithChildren, ScreenHeaderProps {
  /** Its `onSubmit` ends with `useCloseScreen`, while the discard warning is off. */
  form: Form<Values>;
  submitLabel?: string;
  isSubmitDisabled?: boolean;
}

/** An editor: a close button with a discard warning, and a pinned error and submit button. */
export function FormScreen<Values extends FormikValues>({
  form,
  submitLabel = 'Save',
  isSubmitDisabled,
  children,
  ...headerProps
}: FormScreenProps<Values>) {
  const discardDialog = useDiscardGuard(form.dirty && !form.isSubmitting);

  return (
    <Screen
      scrollable
      backButton="close"
      {...headerProps}
      footer={
        <>
          <FormError error={form.submitError} />
          <SubmitButton
            label={submitLabel}
            loading={form.isSubmitting}
            disabled={isSubmitDisabled}
            onPress={form.submitForm}
          />
        </>
      }
    >
      {children}
      {discardDialog}
    </Screen>
  );
}
