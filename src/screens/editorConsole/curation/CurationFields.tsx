import { DateField } from '../../../components/form/DateField';
import { FormTextField } from '../../../components/form/FormTextField';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import type { Form } from '../../../hooks/useForm';
import { type CurationValues, MAX_DESCRIPTION_LENGTH } from './curationForm';

interface TextFieldsProps<Values extends CurationValues> {
  form: Form<Values>;
  titlePlaceholder: string;
}

interface WindowFieldsProps<Values extends CurationValues> {
  form: Form<Values>;
  isOptional?: boolean;
}

export function TextFields<Values extends CurationValues>({
  form,
  titlePlaceholder,
}: TextFieldsProps<Values>) {
  return (
    <>
      <FormTextField form={form} name="title" label="Title" placeholder={titlePlaceholder} />
      <FormTextField
        form={form}
        name="description"
        label="Description"
        placeholder="A line or two on why these are worth it"
        multiline
        characterLimit={MAX_DESCRIPTION_LENGTH}
      />
    </>
  );
}

export function WindowFields<Values extends CurationValues>({
  form,
  isOptional,
}: WindowFieldsProps<Values>) {
  function getDateProps(name: 'startsOn' | 'endsOn') {
    return {
      value: form.values[name],
      error: form.getFieldError(name),
      onChange: (date: string) => form.setFieldValue(name, date),
      onClear: isOptional ? () => form.setFieldValue(name, null) : undefined,
    };
  }

  return (
    <>
      <SectionHeader title="When it shows" />
      {isOptional && (
        <Text variant="label" color="textSecondary">
          Leave these empty to show it all year.
        </Text>
      )}
      <DateField label="First day" {...getDateProps('startsOn')} />
      <DateField
        label="Last day"
        minDate={form.values.startsOn ?? undefined}
        {...getDateProps('endsOn')}
      />
    </>
  );
}
