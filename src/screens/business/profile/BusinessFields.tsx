import { FormTextField } from '../../../components/form/FormTextField';
import type { Form } from '../../../hooks/useForm';
import { type BusinessValues, MAX_DESCRIPTION_LENGTH } from './businessForm';

interface BusinessFieldsProps<Values extends BusinessValues> {
  form: Form<Values>;
}

export function BusinessFields<Values extends BusinessValues>({
  form,
}: BusinessFieldsProps<Values>) {
  return (
    <>
      <FormTextField form={form} name="name" label="Business name" autoCapitalize="words" />
      <FormTextField
        form={form}
        name="phone"
        label="Phone (optional)"
        icon="phone-outline"
        autoComplete="tel"
        keyboardType="phone-pad"
      />
      <FormTextField
        form={form}
        name="website"
        label="Website (optional)"
        icon="web"
        placeholder="example.com"
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="url"
      />
      <FormTextField
        form={form}
        name="description"
        label="About your business (optional)"
        placeholder="What you offer, and what families love about it"
        multiline
        characterLimit={MAX_DESCRIPTION_LENGTH}
      />
    </>
  );
}
