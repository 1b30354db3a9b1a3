import { ConversationScreen } from '../screens/messages/ConversationScreen';
import { MessagesScreen } from '../screens/messages/MessagesScreen';
import { NewMessageScreen } from '../screens/messages/NewMessageScreen';
import { PrivacyScreen } from '../screens/messages/PrivacyScreen';
import { SendActivityScreen } from '../screens/messages/SendActivityScreen';
import { Stack } from './Stack';
import { createTabOptions, Tab } from './Tab';
import { modalOptions } from './transitions';

export type MessageParamList = {
  /** With `userId`, the screen finds or starts the conversation with that user. */
  Conversation: { conversationId: string } | { userId: string };
  NewMessage: undefined;
  SendActivity: { activityId: string };
  Privacy: undefined;
};

export const messageScreens = (
  <Stack.Group>
    <Stack.Screen name="Conversation" component={ConversationScreen} />
    <Stack.Screen name="NewMessage" component={NewMessageScreen} options={modalOptions} />
    <Stack.Screen name="SendActivity" component={SendActivityScreen} options={modalOptions} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
  </Stack.Group>
);

/** `useTabScreenOptions` adds the badge. */
export const messagesTab = (
  <Tab.Screen
    name="Messages"
    component={MessagesScreen}
    options={createTabOptions('message', 'message-outline')}
  />
);
