import { BusinessEditorScreen } from '../screens/business/profile/BusinessEditorScreen';
import { BusinessSetupScreen } from '../screens/business/profile/BusinessSetupScreen';
import { OwnSessionsScreen } from '../screens/business/sessions/OwnSessionsScreen';
import { Stack } from './Stack';
import { modalOptions } from './transitions';

export type BusinessParamList = {
  BusinessSetup: undefined;
  BusinessEditor: undefined;
  OwnSessions: undefined;
};

/** Signing out removes these screens from the stack. */
export const businessScreens = (
  <Stack.Group>
    <Stack.Screen name="BusinessSetup" component={BusinessSetupScreen} options={modalOptions} />
    <Stack.Screen name="BusinessEditor" component={BusinessEditorScreen} options={modalOptions} />
    <Stack.Screen name="OwnSessions" component={OwnSessionsScreen} />
  </Stack.Group>
);
