import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../components/ListRow';

export function RecentlyViewedRow({ subtitle }: { subtitle?: string }) {
  const navigation = useNavigation();

  return (
    <ListRow
      icon="history"
      title="Recently viewed"
      subtitle={subtitle}
      onPress={() => navigation.navigate('RecentlyViewed')}
    />
  );
}
