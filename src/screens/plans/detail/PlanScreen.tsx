import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionBar } from '../../../components/ActionBar';
import { ActivityRowsSkeleton } from '../../../components/activity/ActivityRow';
import { StaleDataNotice } from '../../../components/QueryView';
import { getFooterOverlap } from '../../../components/Screen';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { usePlan } from '../../../hooks/usePlans';
import { usePlanSubscription } from '../../../hooks/usePlanSubscription';
import type { RootScreenProps } from '../../../navigation/types';
import { radii } from '../../../theme';
import { PhotoLayout } from '../../activity/components/PhotoLayout';
import { CommentComposer } from '../comments/CommentComposer';
import { LatestComments } from '../comments/LatestComments';
import { PlanGate } from '../PlanGate';
import { ProposalsSection } from '../proposals/ProposalsSection';
import { PlanHeading } from './PlanHeading';
import { PlanMenu } from './PlanMenu';

const COVER_ASPECT_RATIO = 1.7;

export function PlanScreen({ route }: RootScreenProps<'Plan'>) {
  const { planId } = route.params;
  const planQuery = usePlan(planId);
  const insets = useSafeAreaInsets();
  usePlanSubscription(planId);

  return (
    <PlanGate title="Plan" query={planQuery} skeleton={<PlanSkeleton />}>
      {(plan) => (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-getFooterOverlap(insets.bottom)}
          style={styles.screen}
        >
          <PhotoLayout
            title={plan.title}
            photoUrls={plan.coverPhotoUrl ? [plan.coverPhotoUrl] : []}
            aspectRatio={COVER_ASPECT_RATIO}
            actions={<PlanMenu plan={plan} />}
            footer={
              <ActionBar>
                <CommentComposer planId={planId} />
              </ActionBar>
            }
            onRefresh={planQuery.refetch}
          >
            <PlanHeading plan={plan} />
            <StaleDataNotice query={planQuery} offlineMessage="Connect to vote or comment." />
            <ProposalsSection plan={plan} />
            <LatestComments plan={plan} />
          </PhotoLayout>
        </KeyboardAvoidingView>
      )}
    </PlanGate>
  );
}

function PlanSkeleton() {
  return (
    <>
      <SkeletonGroup>
        <Skeleton height={120} radius={radii.card} />
        <Skeleton width="40%" />
        <Skeleton width="70%" height={28} />
      </SkeletonGroup>
      <ActivityRowsSkeleton rowCount={3} />
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
