import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { useOwnProvider } from '../../../hooks/useOwnProvider';
import { ManagedActivityList } from './ManagedActivityList';

export function OwnActivitiesScreen() {
  const navigation = useNavigation();
  const provider = useOwnProvider().data;
  const createActivity = () => navigation.navigate('ActivityEditor');

  return (
    <Screen
      title="Activities"
      subtitle={provider?.name}
      largeTitle
      actions={
        <IconButton icon="plus" label="New activity" variant="primary" onPress={createActivity} />
      }
    >
      <ManagedActivityList onCreate={createActivity} />
    </Screen>
  );
}
