import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/Icon';
import { SearchBar } from '../../../components/SearchBar';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../theme';

const LABEL = 'Search activities';

/** Looks like a search field, and opens Search. */
export function HomeSearchBar() {
  const navigation = useNavigation();

  return (
    <SearchBar onPressFilters={() => navigation.navigate('Search', { openFilters: true })}>
      <Touchable
        aria-label={LABEL}
        onPress={() => navigation.navigate('Search')}
        style={styles.field}
      >
        <Icon name="magnify" />
        <Text color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.label}>
          {LABEL}
        </Text>
      </Touchable>
    </SearchBar>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: { flex: 1 },
});
