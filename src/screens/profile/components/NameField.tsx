import { FormTextField } from '../../../components/form/FormTextField';
import type { Form } from '../../../hooks/useForm';

interface NameFieldProps<Values extends { displayName: string }> {
  form: Form<Values>;
  onSubmitEditing?: () => void;
}

export function NameField<Values extends { displayName: string }>(props: NameFieldProps<Values>) {
  return (
    <FormTextField
      name="displayName"
      label="Your name"
      hint="Other families see this name. They never see your email."
      autoComplete="name"
      autoCapitalize="words"
      returnKeyType="done"
      {...props}
    />
  );
}
