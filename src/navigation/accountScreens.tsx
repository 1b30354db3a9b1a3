import type { LegalDocumentName } from '../api';
import { EmailCodeScreen } from '../screens/auth/EmailCodeScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { LegalScreen } from '../screens/profile/LegalScreen';
import { Stack } from './Stack';
import { modalOptions } from './transitions';

export type AccountParamList = {
  Welcome: undefined;
  EmailCode: { email: string };
  Legal: { document: LegalDocumentName };
};

/** Signing in removes these screens from the stack. */
export const signInScreens = (
  <Stack.Group>
    <Stack.Screen name="Welcome" component={WelcomeScreen} options={modalOptions} />
    <Stack.Screen name="EmailCode" component={EmailCodeScreen} />
  </Stack.Group>
);

export const informationScreens = (
  <Stack.Group>
    <Stack.Screen name="Legal" component={LegalScreen} />
  </Stack.Group>
);
