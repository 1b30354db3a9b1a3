import type { ReactNode } from 'react';

import { ActivityRow, ActivityRowsSkeleton } from '../../../components/activity/ActivityRow';
import { FormScreen } from '../../../components/form/FormScreen';
import { FormTextField } from '../../../components/form/FormTextField';
import { QueryFallback, QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ListSkeleton } from '../../../components/Skeleton';
import { useActivity } from '../../../hooks/useActivity';
import type { Form } from '../../../hooks/useForm';
import { usePlans } from '../../../hooks/usePlans';
import type { RootScreenProps } from '../../../navigation/types';
import { getPagedItems } from '../../../utils/paging';
import { formatPrice } from '../../../utils/price';
import { PlanChoices } from './PlanChoices';
import { SessionChoices } from './SessionChoices';
import { type ProposalValues, useProposalForm } from './useProposalForm';

interface ProposalFormProps {
  activityId: string;
  /** The plan that is selected at first; null selects a new one. */
  planId: string | null;
  renderPlanChoices?: (form: Form<ProposalValues>) => ReactNode;
}

const TITLE = 'Add to Plan';

export function AddToPlanScreen({ route }: RootScreenProps<'AddToPlan'>) {
  const { activityId, planId } = route.params;

  return planId ? (
    <ProposalForm activityId={activityId} planId={planId} />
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
      planId={getPagedItems(plansQuery.data)[0]?.id ?? null}
      renderPlanChoices={(form) => <PlanChoices form={form} plansQuery={plansQuery} />}
    />
  );
}

function ProposalForm({ activityId, planId, renderPlanChoices }: ProposalFormProps) {
  const activityQuery = useActivity(activityId);
  const form = useProposalForm(activityId, planId);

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
      {renderPlanChoices?.(form)}
      <SessionChoices
        activityId={activityId}
        value={form.values.sessionId}
        hasError={form.getFieldError('sessionId') !== undefined}
        onChange={(sessionId) => form.setFieldValue('sessionId', sessionId)}
      />
      <FormTextField form={form} name="comment" label="Note" placeholder="Optional" multiline />
    </FormScreen>
  );
}
