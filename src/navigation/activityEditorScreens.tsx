import { ActivityEditorScreen } from '../screens/activityEditor/ActivityEditorScreen';
import type { EditorStep } from '../screens/activityEditor/form/steps';
import { Stack } from './Stack';
import { modalOptions } from './transitions';

export type ActivityEditorParamList = {
  /** Without `activityId` it creates an activity, by default for the user's own provider. */
  ActivityEditor: { activityId?: string; step?: EditorStep; providerId?: string } | undefined;
};

export const activityEditorScreens = (
  <Stack.Group screenOptions={modalOptions}>
    <Stack.Screen
      name="ActivityEditor"
      component={ActivityEditorScreen}
      getId={({ params }) => params?.activityId}
    />
  </Stack.Group>
);
