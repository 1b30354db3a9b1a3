import type { PlanSummary } from '../../../api';
import { ActivityRow, ActivityRowsSkeleton } from '../../../components/activity/ActivityRow';
import { FormScreen } from '../../../components/form/FormScreen';
import { FormTextField } from '../../../components/form/FormTextField';
import type { PagedQuery } from '../../../components/PagedList';
import { QueryFallback, QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ListSkeleton } from '../../../components/Skeleton';
import { useActivity } from '../../../hooks/useActivity';
import { usePlans } from '../../../hooks/usePlans';
import type { RootScreenProps } from '../../../navigation/types';
import { getPagedItems } from '../../../utils/paging';
import { formatPrice } from '../../../utils/price';
import { PlanChoices } from './PlanChoices';
import { SessionChoices } from './SessionChoices';
import { useProposalForm } from './useProposalForm';

interface ProposalFormProps {
  activityId: string;
  /** The plan that is selected at first; null selects a new one. */
  plan: Pick<PlanSummary, 'id' | 'date'> | null;
  /** The plans to choose from; absent when the screen was opened from `plan`. */
  plansQuery?: PagedQuery<PlanSummary>;
}

const TITLE = 'Add to plan';

export function AddToPlanScreen({ route }: RootScreenProps<'AddToPlan'>) {
  const { activityId, plan } = route.params;

  return plan ? (
    <ProposalForm activityId={activityId} plan={plan} />
  ) : (
    <ProposalFormWithPlans activityId={activityId} />
  );
}

function ProposalFormWithPlans({ activityId }: { activityId: string }) {
  const plansQuery = usePlans();

  if (!plansQuery.data) {
    return (
      <Screen title={TITLE} backButton="close" scrollable>
        <QueryFallback query={plansQuery} skeleton={<ListSkeleton />} />
      </Screen>
    );
  }
  return (
    <ProposalForm
      activityId={activityId}
      plan={getPagedItems(plansQuery.data)[0] ?? null}
      plansQuery={plansQuery}
    />
  );
}

function ProposalForm({ activityId, plan, plansQuery }: ProposalFormProps) {
  const activityQuery = useActivity(activityId);
  const form = useProposalForm(activityId, plan?.id ?? null);
  const plans = [plan, ...getPagedItems(plansQuery?.data)];
  const selectedPlan = plans.find((candidate) => candidate?.id === form.values.planId);

  return (
    <FormScreen title={TITLE} submitLabel="Add idea" form={form}>
      <QueryView compact query={activityQuery} skeleton={<ActivityRowsSkeleton rowCount={1} />}>
        {({ title, photoUrl, priceCents, currency }) => (
          <ActivityRow
            title={title}
            photoUrl={photoUrl}
            subtitle={formatPrice(priceCents, currency)}
          />
        )}
      </QueryView>
      {plansQuery && <PlanChoices form={form} plansQuery={plansQuery} />}
      <SessionChoices
        activityId={activityId}
        planDate={selectedPlan?.date ?? null}
        value={form.values.sessionId}
        hasError={form.getFieldError('sessionId') !== undefined}
        onChange={(sessionId) => form.setFieldValue('sessionId', sessionId)}
      />
      <FormTextField form={form} name="comment" label="Note" placeholder="Optional" multiline />
    </FormScreen>
  );
}
