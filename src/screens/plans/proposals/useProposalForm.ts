import { useShowToast } from '../../../components/Toast';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { type Form, useForm } from '../../../hooks/useForm';
import { useAddPlanItem } from '../../../hooks/usePlanItems';
import { useSavePlan } from '../../../hooks/usePlans';
import { ApiError } from '../../../services/httpClient';
import { proposalFormSchema } from '../planSchemas';
import { useOpenNewPlan } from '../useOpenNewPlan';

export interface ProposalValues {
  isNewPlan: boolean;
  planId: string | null;
  /** The title of a new plan. */
  title: string;
  sessionId: string | null;
  comment: string;
}

export function useProposalForm(activityId: string, planId: string | null): Form<ProposalValues> {
  const savePlan = useSavePlan();
  const addItem = useAddPlanItem();
  const closeScreen = useCloseScreen();
  const openNewPlan = useOpenNewPlan();
  const showToast = useShowToast();

  /** Reuses the plan of an earlier submission whose proposal failed. */
  async function getOrCreatePlanId(title: string): Promise<string> {
    const plan =
      savePlan.data?.title === title ? savePlan.data : await savePlan.mutateAsync({ title });
    return plan.id;
  }

  const initialValues: ProposalValues = {
    isNewPlan: planId === null,
    planId,
    title: '',
    sessionId: null,
    comment: '',
  };

  return useForm({
    schema: proposalFormSchema,
    initialValues,
    onSubmit: async (values) => {
      const { sessionId, comment } = values;
      const targetId = values.isNewPlan ? await getOrCreatePlanId(values.title) : values.planId;
      const { data: item } = await addItem.mutateAsync({
        planId: targetId,
        activityId,
        sessionId,
        comment,
      });
      // The server answers a repeated proposal with the first one, and stores no second note.
      if (comment && item.comment !== comment) {
        throw new ApiError({ code: 'plan_item_exists' });
      }
      if (values.isNewPlan) {
        openNewPlan(targetId);
      } else {
        closeScreen();
        showToast('Added to the plan');
      }
    },
  });
}
