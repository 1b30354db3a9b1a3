import { StyleSheet, View } from 'react-native';

import { BackButton } from '../../../components/BackButton';
import { Chip, ChipRow } from '../../../components/Chip';
import { Notice } from '../../../components/Notice';
import { SearchBar } from '../../../components/SearchBar';
import { MAX_SEARCH_TEXT_LENGTH } from '../../../hooks/useSearch';
import { spacing } from '../../../theme';
import { isSearchTextTooLong } from '../filters';
import type { SearchState } from '../useSearchState';
import { SearchInput } from './SearchInput';

interface SearchHeaderProps {
  search: SearchState;
  autoFocus: boolean;
  onPressFilters: () => void;
}

export function SearchHeader({ search, autoFocus, onPressFilters }: SearchHeaderProps) {
  const { text, setText, activeFilters, setFilters, summary } = search;

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <BackButton />
        <SearchBar
          filterCount={activeFilters.length}
          onPressFilters={onPressFilters}
          style={styles.searchBar}
        >
          <SearchInput text={text} caption={summary} autoFocus={autoFocus} onChange={setText} />
        </SearchBar>
      </View>
      {activeFilters.length > 0 && (
        <ChipRow>
          {activeFilters.map(({ key, label, remainingFilters }) => (
            <Chip
              key={key}
              selected
              label={label}
              accessibilityLabel={`Remove filter: ${label}`}
              trailingIcon="close"
              onPress={() => setFilters(remainingFilters)}
            />
          ))}
        </ChipRow>
      )}
      {isSearchTextTooLong(text) && (
        <Notice
          tone="warning"
          message={`Only the first ${MAX_SEARCH_TEXT_LENGTH} characters are searched.`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  searchBar: { flex: 1 },
});
