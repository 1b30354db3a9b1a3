import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { SelectField } from '../../components/form/SelectField';
import { Notice } from '../../components/Notice';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useForm } from '../../hooks/useForm';
import { useSaveChild } from '../../hooks/useProfile';
import type { RootScreenProps } from '../../navigation/types';
import { childFormSchema } from '../../utils/accountSchemas';
import { birthMonthOptions, getBirthYearOptions } from './birthDates';
import { RemoveChildButton } from './components/RemoveChildButton';

export function ChildEditorScreen({ route }: RootScreenProps<'ChildEditor'>) {
  const child = route.params?.child;
  const closeScreen = useCloseScreen();
  const saveChild = useSaveChild(child?.id);
  const form = useForm({
    schema: childFormSchema,
    initialValues: {
      nickname: child?.nickname ?? '',
      birthYear: child?.birthYear ?? null,
      birthMonth: child?.birthMonth ?? null,
    },
    onSubmit: async (childInput) => {
      await saveChild.mutateAsync(childInput);
      closeScreen();
    },
  });

  return (
    <FormScreen title={child ? 'Edit child' : 'Add a child'} form={form}>
      <FormTextField form={form} name="nickname" label="Name or nickname" autoCapitalize="words" />
      <SelectField
        label="Birth year"
        options={getBirthYearOptions()}
        value={form.values.birthYear}
        error={form.getFieldError('birthYear')}
        onChange={(year) => form.setFieldValue('birthYear', year)}
      />
      <SelectField
        label="Birth month"
        placeholder="Optional"
        hint="Helpful for babies, whose activities go by months."
        options={birthMonthOptions}
        value={form.values.birthMonth}
        error={form.getFieldError('birthMonth')}
        onChange={(month) => form.setFieldValue('birthMonth', month)}
        onClear={() => form.setFieldValue('birthMonth', null)}
      />
      <Notice tone="neutral" icon="lock-outline" message="Other families never see this." />
      {child && <RemoveChildButton child={child} onConfirm={() => form.resetForm()} />}
    </FormScreen>
  );
}
