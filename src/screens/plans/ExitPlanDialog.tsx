import { StackActions, useNavigation } from '@react-navigation/native';

import type { PlanDetail } from '../../api';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useShowToast } from '../../components/Toast';
import { useAuth } from '../../contexts/AuthContext';
import { type PlanExit, useExitPlan } from '../../hooks/usePlans';

interface ExitPlanDialogProps {
  plan: PlanDetail;
  exit: PlanExit;
  onCancel: () => void;
}

const exitTexts = {
  leave: { title: 'Leave this plan?', confirmLabel: 'Leave', result: 'You’ve left the plan' },
  delete: { title: 'Delete this plan?', confirmLabel: 'Delete', result: 'Plan deleted' },
};

function describeConsequence(plan: PlanDetail, exit: PlanExit, userId: string | null): string {
  const successor = plan.members.find(({ id }) => id !== userId);
  if (exit === 'delete') {
    return 'Its ideas, votes and comments will be deleted for everyone.';
  }
  if (!successor) {
    return 'You’re the only member, so the plan will be deleted.';
  }
  return plan.ownerId === userId
    ? `${successor.displayName} will become the organizer, and your votes will be removed.`
    : 'Your votes will be removed, and you’ll need an invite to come back.';
}

export function ExitPlanDialog({ plan, exit, onCancel }: ExitPlanDialogProps) {
  const navigation = useNavigation();
  const { userId } = useAuth();
  const showToast = useShowToast();
  const { title, confirmLabel, result } = exitTexts[exit];
  const exitPlan = useExitPlan(plan.id, () => {
    navigation.dispatch(StackActions.popToTop());
    showToast(result);
  });

  return (
    <ConfirmDialog
      visible={!exitPlan.isSuccess}
      title={title}
      message={`${describeConsequence(plan, exit, userId)} Bookings aren’t affected.`}
      confirmLabel={confirmLabel}
      destructive
      loading={exitPlan.isPending}
      error={exitPlan.error}
      onConfirm={() => exitPlan.mutate(exit)}
      onCancel={onCancel}
    />
  );
}
