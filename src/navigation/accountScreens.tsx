import type { ChildProfile, LegalDocumentName } from '../api';
import { EmailCodeScreen } from '../screens/auth/EmailCodeScreen';
import { FamilySetupScreen } from '../screens/auth/FamilySetupScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { AboutScreen } from '../screens/profile/AboutScreen';
import { ChildEditorScreen } from '../screens/profile/ChildEditorScreen';
import { DeleteAccountScreen } from '../screens/profile/DeleteAccountScreen';
import { LegalScreen } from '../screens/profile/LegalScreen';
import { NotificationSettingsScreen } from '../screens/profile/NotificationSettingsScreen';
import { ProfileEditorScreen } from '../screens/profile/ProfileEditorScreen';
import { SavedActivitiesScreen } from '../screens/profile/SavedActivitiesScreen';
import { Stack } from './Stack';
import { modalOptions } from './transitions';

export type AccountParamList = {
  Welcome: undefined;
  EmailCode: { email: string };
  FamilySetup: undefined;
  ProfileEditor: undefined;
  ChildEditor: { child: ChildProfile } | undefined;
  SavedActivities: undefined;
  NotificationSettings: undefined;
  DeleteAccount: undefined;
  About: undefined;
  Legal: { document: LegalDocumentName };
};

/** Signing in removes these screens from the stack. */
export const signInScreens = (
  <Stack.Group>
    <Stack.Screen name="Welcome" component={WelcomeScreen} options={modalOptions} />
    <Stack.Screen name="EmailCode" component={EmailCodeScreen} />
  </Stack.Group>
);

/** Signing out removes these screens from the stack. */
export const profileScreens = (
  <Stack.Group>
    <Stack.Screen name="FamilySetup" component={FamilySetupScreen} options={modalOptions} />
    <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} options={modalOptions} />
    <Stack.Screen name="ChildEditor" component={ChildEditorScreen} options={modalOptions} />
    <Stack.Screen name="SavedActivities" component={SavedActivitiesScreen} />
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);

export const informationScreens = (
  <Stack.Group>
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="Legal" component={LegalScreen} />
  </Stack.Group>
);
