import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/types';
import { stateImages } from '../../theme';
import { RecipientList } from './components/RecipientList';

export function NewMessageScreen({ navigation }: RootScreenProps<'NewMessage'>) {
  return (
    <Screen title="New message" backButton="close" scrollable>
      <RecipientList
        emptyState={
          <EmptyState
            image={stateImages.noMessages}
            title="No one to message yet"
            message="Invite friends and family to a plan, and they’ll show up here."
          >
            <Button label="Start a plan" onPress={() => navigation.replace('PlanEditor')} />
          </EmptyState>
        }
        onChoose={(userId) => navigation.replace('Conversation', { userId })}
      />
    </Screen>
  );
}
