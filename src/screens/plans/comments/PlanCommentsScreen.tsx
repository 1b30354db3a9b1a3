import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { usePlanComments } from '../../../hooks/usePlanComments';
import { usePlan } from '../../../hooks/usePlans';
import type { RootScreenProps } from '../../../navigation/types';
import { stateImages } from '../../../theme';
import { PlanGate } from '../PlanGate';
import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';

export function PlanCommentsScreen({ route }: RootScreenProps<'PlanComments'>) {
  const { planId } = route.params;
  const planQuery = usePlan(planId);
  const commentsQuery = usePlanComments(planId);

  return (
    <PlanGate title="Comments" query={planQuery}>
      {(plan) => (
        <Screen title="Comments" subtitle={plan.title} footer={<CommentComposer planId={planId} />}>
          <PagedList
            query={commentsQuery}
            renderItem={(comment) => <CommentRow planId={planId} comment={comment} />}
            emptyState={
              <EmptyState
                image={stateImages.noMessages}
                title="No comments yet"
                message="Say what works for you."
              />
            }
          />
        </Screen>
      )}
    </PlanGate>
  );
}
