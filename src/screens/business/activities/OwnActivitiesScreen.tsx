import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { ManagedActivityList } from './ManagedActivityList';

export function OwnActivitiesScreen() {
  const navigation = useNavigation();
  const createActivity = () => navigation.navigate('ActivityEditor');

  return (
    <Screen
      title="Activities"
      subtitle="What you offer"
      largeTitle
      actions={
        <IconButton icon="plus" label="New activity" variant="primary" onPress={createActivity} />
      }
    >
      <ManagedActivityList onCreate={createActivity} />
    </Screen>
  );
}
