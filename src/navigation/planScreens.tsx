import type { PlanSummary } from '../api';
import { PlanCommentsScreen } from '../screens/plans/comments/PlanCommentsScreen';
import { PlanEditorScreen } from '../screens/plans/detail/PlanEditorScreen';
import { PlanScreen } from '../screens/plans/detail/PlanScreen';
import { JoinPlanScreen } from '../screens/plans/invite/JoinPlanScreen';
import { PlanInviteScreen } from '../screens/plans/invite/PlanInviteScreen';
import { PlanMembersScreen } from '../screens/plans/members/PlanMembersScreen';
import { AddToPlanScreen } from '../screens/plans/proposals/AddToPlanScreen';
import { Stack } from './Stack';
import { modalOptions } from './transitions';

export type PlanParamList = {
  Plan: { planId: string };
  PlanMembers: { planId: string };
  PlanComments: { planId: string };
  PlanInvite: { inviteCode: string };
  PlanEditor: { plan: Pick<PlanSummary, 'id' | 'title' | 'date'> } | undefined;
  JoinPlan: undefined;
  /** Without `plan`, the user chooses a plan or creates one. */
  AddToPlan: { activityId: string; plan?: Pick<PlanSummary, 'id' | 'date'> };
};

// PlanMembers and PlanComments open only above their Plan, which holds the socket subscription.
export const planScreens = (
  <Stack.Group>
    <Stack.Screen name="Plan" component={PlanScreen} getId={({ params }) => params.planId} />
    <Stack.Screen name="PlanMembers" component={PlanMembersScreen} />
    <Stack.Screen name="PlanComments" component={PlanCommentsScreen} />
    <Stack.Screen
      name="PlanInvite"
      component={PlanInviteScreen}
      getId={({ params }) => params.inviteCode}
    />
    <Stack.Screen name="PlanEditor" component={PlanEditorScreen} options={modalOptions} />
    <Stack.Screen name="JoinPlan" component={JoinPlanScreen} options={modalOptions} />
    <Stack.Screen name="AddToPlan" component={AddToPlanScreen} options={modalOptions} />
  </Stack.Group>
);
