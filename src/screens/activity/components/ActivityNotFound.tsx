import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { stateImages } from '../../../theme';

export function ActivityNotFound() {
  const navigation = useNavigation();

  return (
    <Screen title="Activity" scrollable>
      <EmptyState
        image={stateImages.noActivities}
        title="This activity is no longer listed"
        message="It may have ended or been taken down."
      >
        <Button label="Find something else" onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}
