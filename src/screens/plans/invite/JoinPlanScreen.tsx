import { FormScreen } from '../../../components/form/FormScreen';
import { FormTextField } from '../../../components/form/FormTextField';
import { Text } from '../../../components/Text';
import { useForm } from '../../../hooks/useForm';
import { useJoinPlan } from '../../../hooks/usePlanInvites';
import { joinFormSchema } from '../planSchemas';
import { useOpenNewPlan } from '../useOpenNewPlan';

export function JoinPlanScreen() {
  const joinPlan = useJoinPlan();
  const openNewPlan = useOpenNewPlan();
  const form = useForm({
    schema: joinFormSchema,
    initialValues: { inviteCode: '' },
    onSubmit: async ({ inviteCode }) => openNewPlan((await joinPlan.mutateAsync(inviteCode)).id),
  });

  return (
    <FormScreen title="Join a plan" submitLabel="Join plan" form={form}>
      <Text color="textSecondary">
        Enter the code that the organizer gave you. Members will see your name and photo.
      </Text>
      <FormTextField
        form={form}
        name="inviteCode"
        label="Invite code"
        placeholder="XXXX-XXXX-XXXX"
        hint="You can also paste the invite link."
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="join"
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}
