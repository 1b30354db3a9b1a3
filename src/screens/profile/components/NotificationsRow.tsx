import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../../components/ListRow';

export function NotificationsRow() {
  const navigation = useNavigation();

  return (
    <ListRow
      icon="bell-outline"
      title="Notifications"
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
}
