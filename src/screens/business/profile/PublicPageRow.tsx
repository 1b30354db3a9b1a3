import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../../components/ListRow';

interface PublicPageRowProps {
  providerId: string;
}

export function PublicPageRow({ providerId }: PublicPageRowProps) {
  const navigation = useNavigation();

  return (
    <ListRow
      icon="eye-outline"
      title="View your public page"
      onPress={() => navigation.navigate('Provider', { providerId })}
    />
  );
}
