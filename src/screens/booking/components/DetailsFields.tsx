import { FormError } from '../../../components/form/FormError';
import { FormTextField } from '../../../components/form/FormTextField';
import { Notice } from '../../../components/Notice';
import { Section } from '../../activity/components/Section';
import { type DetailsForm, MAX_NOTE_LENGTH } from '../useDetailsForm';

interface DetailsFieldsProps {
  form: DetailsForm;
}

interface DetailsErrorProps extends DetailsFieldsProps {
  submitError: unknown;
}

export function DetailsFields({ form }: DetailsFieldsProps) {
  return (
    <Section title="For the provider">
      <FormTextField
        form={form}
        name="phone"
        label="Phone (optional)"
        hint="In case plans change on the day."
        keyboardType="phone-pad"
        autoComplete="tel"
      />
      <FormTextField
        form={form}
        name="note"
        label="Note (optional)"
        placeholder="Allergies, access needs or anything else"
        multiline
        characterLimit={MAX_NOTE_LENGTH}
      />
    </Section>
  );
}

/** For the footer: the fields end the form, so their error is usually scrolled out of view. */
export function DetailsError({ form, submitError }: DetailsErrorProps) {
  const phoneError = form.getFieldError('phone');
  const noteError = form.getFieldError('note');
  const fieldError = (phoneError && `Phone: ${phoneError}`) ?? (noteError && `Note: ${noteError}`);

  return fieldError ? (
    <Notice tone="error" message={fieldError} />
  ) : (
    <FormError error={submitError} />
  );
}
