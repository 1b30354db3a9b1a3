import { FormScreen } from '../../../components/form/FormScreen';
import { FormTextField } from '../../../components/form/FormTextField';
import { Text } from '../../../components/Text';
import { useForm } from '../../../hooks/useForm';
import { useJoinPlan } from '../../../hooks/usePlanInvites';
import { getErrorMessage, isNotFoundError } from '../../../utils/errorMessages';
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
  const isCodeUnknown = isNotFoundError(form.submitError);
  const isCodeUnchanged = joinPlan.variables === form.values.inviteCode.trim();
  const codeError =
    isCodeUnknown && isCodeUnchanged
      ? getErrorMessage(form.submitError)
      : form.getFieldError('inviteCode');

  return (
    <FormScreen
      title="Join a plan"
      submitLabel="Join plan"
      form={{ ...form, submitError: isCodeUnknown ? undefined : form.submitError }}
    >
      <Text color="textSecondary">
        Enter the code that the organizer gave you. Members will see your name and photo.
      </Text>
      <FormTextField
        form={form}
        name="inviteCode"
        label="Invite code"
        placeholder="XXXX-XXXX-XXXX"
        hint="You can also paste the invite link."
        error={codeError}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="join"
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}
