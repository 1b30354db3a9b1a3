import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { FormError } from '../../../components/form/FormError';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { QueryView } from '../../../components/QueryView';
import { RemovedState } from '../../../components/RemovedState';
import { Screen } from '../../../components/Screen';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { useInvitePreview, useJoinPlan } from '../../../hooks/usePlanInvites';
import type { RootScreenProps } from '../../../navigation/types';
import { radii, stateImages } from '../../../theme';
import { isNotFoundError } from '../../../utils/errorMessages';
import { useOpenNewPlan } from '../useOpenNewPlan';

const invalidInviteState = (
  <RemovedState
    title="This invite no longer works"
    message="It was reset, or the plan was deleted. Ask the organizer for a new one."
  />
);

const skeleton = (
  <SkeletonGroup>
    <Skeleton height={192} radius={radii.card} />
    <Skeleton height={28} />
  </SkeletonGroup>
);

export function PlanInviteScreen({ navigation, route }: RootScreenProps<'PlanInvite'>) {
  const { inviteCode } = route.params;
  const previewQuery = useInvitePreview(inviteCode);
  const joinPlan = useJoinPlan();
  const openNewPlan = useOpenNewPlan();

  function acceptInvite() {
    joinPlan.mutate(inviteCode, { onSuccess: (plan) => openNewPlan(plan.id) });
  }

  return (
    <Screen title="You’re invited" scrollable>
      <QueryView query={previewQuery} skeleton={skeleton} notFoundState={invalidInviteState}>
        {({ title, planId }) => {
          if (isNotFoundError(joinPlan.error)) {
            return invalidInviteState;
          }
          return planId ? (
            <EmptyState
              image={stateImages.noPlans}
              title={title}
              message="You’re already a member."
            >
              <Button label="Open plan" onPress={() => navigation.popTo('Plan', { planId })} />
            </EmptyState>
          ) : (
            <EmptyState
              image={stateImages.noPlans}
              title={title}
              message="Join to vote on ideas and add your own. Members will see your name and photo."
            >
              <FormError error={joinPlan.error} />
              <SubmitButton label="Join plan" loading={joinPlan.isPending} onPress={acceptInvite} />
              <Button label="No thanks" variant="secondary" onPress={() => navigation.goBack()} />
            </EmptyState>
          );
        }}
      </QueryView>
    </Screen>
  );
}
