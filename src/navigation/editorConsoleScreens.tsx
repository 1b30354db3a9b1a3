import { CampaignEditorScreen } from '../screens/editorConsole/curation/CampaignEditorScreen';
import {
  type CurationPreview,
  CurationPreviewScreen,
} from '../screens/editorConsole/curation/CurationPreviewScreen';
import { ListEditorScreen } from '../screens/editorConsole/curation/ListEditorScreen';
import { EditorConsoleScreen } from '../screens/editorConsole/EditorConsoleScreen';
import { AuditLogScreen } from '../screens/editorConsole/tools/AuditLogScreen';
import { DropInPlacesScreen } from '../screens/editorConsole/tools/DropInPlacesScreen';
import { FailedRefundsScreen } from '../screens/editorConsole/tools/FailedRefundsScreen';
import { ProviderVerificationScreen } from '../screens/editorConsole/tools/ProviderVerificationScreen';
import { SuspendedUsersScreen } from '../screens/editorConsole/tools/SuspendedUsersScreen';
import { Stack } from './Stack';
import { modalOptions } from './transitions';

export type EditorConsoleParamList = {
  EditorConsole: undefined;
  ListEditor: { listId: string } | undefined;
  CampaignEditor: { campaignId: string } | undefined;
  CurationPreview: CurationPreview;
  DropInPlaces: undefined;
  ProviderVerification: undefined;
  SuspendedUsers: undefined;
  FailedRefunds: undefined;
  AuditLog: undefined;
};

/** In the stack only while the signed-in user is an editor. */
export const editorConsoleScreens = (
  <Stack.Group>
    <Stack.Screen name="EditorConsole" component={EditorConsoleScreen} />
    <Stack.Screen name="ListEditor" component={ListEditorScreen} options={modalOptions} />
    <Stack.Screen name="CampaignEditor" component={CampaignEditorScreen} options={modalOptions} />
    <Stack.Screen name="CurationPreview" component={CurationPreviewScreen} />
    <Stack.Screen name="DropInPlaces" component={DropInPlacesScreen} />
    <Stack.Screen name="ProviderVerification" component={ProviderVerificationScreen} />
    <Stack.Screen name="SuspendedUsers" component={SuspendedUsersScreen} />
    <Stack.Screen name="FailedRefunds" component={FailedRefundsScreen} />
    <Stack.Screen name="AuditLog" component={AuditLogScreen} />
  </Stack.Group>
);
