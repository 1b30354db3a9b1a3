import { DateField } from '../../../components/form/DateField';
import { FormScreen } from '../../../components/form/FormScreen';
import { FormTextField } from '../../../components/form/FormTextField';
import { Notice } from '../../../components/Notice';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useForm } from '../../../hooks/useForm';
import { useSavePlan } from '../../../hooks/usePlans';
import type { RootScreenProps } from '../../../navigation/types';
import { toIsoDate } from '../../../utils/dates';
import { planFormSchema } from '../planSchemas';
import { useOpenNewPlan } from '../useOpenNewPlan';

export function PlanEditorScreen({ route }: RootScreenProps<'PlanEditor'>) {
  const plan = route.params?.plan;
  const savePlan = useSavePlan(plan?.id);
  const closeScreen = useCloseScreen();
  const openNewPlan = useOpenNewPlan();
  const form = useForm({
    schema: planFormSchema,
    initialValues: { title: plan?.title ?? '', date: plan?.date ?? null },
    onSubmit: async (values) => {
      const savedPlan = await savePlan.mutateAsync(values);
      if (plan) {
        closeScreen();
      } else {
        openNewPlan(savedPlan.id);
      }
    },
  });

  return (
    <FormScreen
      title={plan ? 'Edit plan' : 'New plan'}
      submitLabel={plan ? 'Save' : 'Create plan'}
      form={form}
    >
      <FormTextField form={form} name="title" label="Plan name" placeholder="Museum play date" />
      <DateField
        label="Date"
        hint="Optional. You can decide later."
        value={form.values.date}
        minDate={toIsoDate(new Date())}
        error={form.getFieldError('date')}
        onChange={(date) => form.setFieldValue('date', date)}
        onClear={() => form.setFieldValue('date', null)}
      />
      <Notice tone="neutral" icon="lock-outline" message="Only people you invite can join." />
    </FormScreen>
  );
}
