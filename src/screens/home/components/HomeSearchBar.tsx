import { useNavigation } from '@react-navigation/native';

import { SearchBar } from '../../../components/SearchBar';

export function HomeSearchBar() {
  const navigation = useNavigation();

  return (
    <SearchBar
      onPress={() => navigation.navigate('Search')}
      onPressFilters={() => navigation.navigate('Search', { openFilters: true })}
    />
  );
}
