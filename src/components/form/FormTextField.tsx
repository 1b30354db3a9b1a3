import { type FormikValues, getIn } from 'formik';

import type { FieldName, Form } from '../../hooks/useForm';
import { TextField, type TextFieldProps } from '../TextField';

interface FormTextFieldProps<Values extends FormikValues> extends TextFieldProps {
  form: Form<Values>;
  name: FieldName<Values>;
}

export function FormTextField<Values extends FormikValues>({
  form,
  name,
  ...fieldProps
}: FormTextFieldProps<Values>) {
  const value: string = getIn(form.values, name);

  return (
    <TextField
      value={value}
      error={form.getFieldError(name)}
      onChangeText={(text) => form.setFieldValue(name, text)}
      // An empty field is reported on submission, so that leaving it moves no control under a tap.
      onBlur={() => value && form.setFieldTouched(name)}
      {...fieldProps}
    />
  );
}
