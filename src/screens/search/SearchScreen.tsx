import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RootScreenProps } from '../../navigation/types';
import { createStyles } from '../../theme';
import { FilterSheet } from './components/FilterSheet';
import { ResultsList } from './components/ResultsList';
import { ResultsMap } from './components/ResultsMap';
import { SearchHeader } from './components/SearchHeader';
import { useSearchState } from './useSearchState';

export type SearchView = 'list' | 'map';

export function SearchScreen({ route: { params = {} } }: RootScreenProps<'Search'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const search = useSearchState(params.filters);
  const [view, setView] = useState(params.view ?? 'list');
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(params.openFilters ?? false);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <SearchHeader
        search={search}
        autoFocus={!params.filters && !params.view && !params.openFilters}
        onPressFilters={() => setIsFilterSheetOpen(true)}
      />
      {view === 'list' ? (
        <ResultsList search={search} onShowMap={() => setView('map')} />
      ) : (
        <ResultsMap search={search} onShowList={() => setView('list')} />
      )}
      {isFilterSheetOpen && (
        <FilterSheet search={search} onClose={() => setIsFilterSheetOpen(false)} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
