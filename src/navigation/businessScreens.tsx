import { EarningsScreen } from '../screens/business/earnings/EarningsScreen';
import { BusinessEditorScreen } from '../screens/business/profile/BusinessEditorScreen';
import { BusinessSetupScreen } from '../screens/business/profile/BusinessSetupScreen';
import { OwnSessionsScreen } from '../screens/business/sessions/OwnSessionsScreen';
import { RosterScreen } from '../screens/roster/RosterScreen';
import { Stack } from './Stack';
import { modalOptions } from './transitions';

export type BusinessParamList = {
  BusinessSetup: undefined;
  BusinessEditor: undefined;
  OwnSessions: { activityId: string } | undefined;
  Roster: { sessionId: string };
  Earnings: undefined;
};

/** Signing out removes these screens from the stack. */
export const businessScreens = (
  <Stack.Group>
    <Stack.Screen name="BusinessSetup" component={BusinessSetupScreen} options={modalOptions} />
    <Stack.Screen name="BusinessEditor" component={BusinessEditorScreen} options={modalOptions} />
    <Stack.Screen name="OwnSessions" component={OwnSessionsScreen} />
    <Stack.Screen name="Roster" component={RosterScreen} />
    <Stack.Screen name="Earnings" component={EarningsScreen} />
  </Stack.Group>
);
