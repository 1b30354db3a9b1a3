import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useIsNarrowForText } from '../../../hooks/useIsNarrowForText';
import { useResultCount } from '../../../hooks/useSearch';
import { spacing } from '../../../theme';
import { formatDistance } from '../../../utils/distance';
import { formatResultCount } from '../filterLabels';
import { buildSearchCriteria, type SearchFilters } from '../filters';
import type { SearchState } from '../useSearchState';
import { AmenityFilter, CategoryFilter, CostFilter, SettingFilter } from './ChoiceFilters';
import { DistanceFilter } from './DistanceFilter';
import { WhenFilter } from './WhenFilter';
import { WhoFilter } from './WhoFilter';

interface FilterSheetProps {
  search: SearchState;
  onClose: () => void;
}

/** Edits a draft of the filters, which only the Show button applies. */
export function FilterSheet({ search, onClose }: FilterSheetProps) {
  const [draft, setDraft] = useState(search.filters);
  const isStacked = useIsNarrowForText();
  const debouncedDraft = useDebouncedValue(draft);
  const countQuery = useResultCount(buildSearchCriteria(search.text, debouncedDraft, search.area));
  const fieldProps = {
    filters: draft,
    onChange: (changes: SearchFilters) => setDraft((current) => ({ ...current, ...changes })),
  };

  function changeRadius(radiusKm: number) {
    const isDefault = formatDistance(radiusKm) === formatDistance(search.area.radiusKm);
    fieldProps.onChange({ radiusKm: isDefault ? undefined : radiusKm });
  }

  function applyDraft() {
    search.setFilters(draft);
    onClose();
  }

  const footer = (
    <View style={isStacked ? styles.stackedFooter : styles.footer}>
      <Button label="Clear all" variant="link" onPress={() => setDraft({})} />
      <Button
        label={`Show ${countQuery.data ? formatResultCount(countQuery.data) : 'activities'}`}
        compact={isStacked}
        onPress={applyDraft}
        style={!isStacked && styles.apply}
      />
    </View>
  );

  return (
    <Sheet visible title="Filters" onClose={onClose} footer={footer}>
      <WhenFilter {...fieldProps} />
      <WhoFilter {...fieldProps} />
      <DistanceFilter radiusKm={draft.radiusKm ?? search.area.radiusKm} onChange={changeRadius} />
      <CostFilter {...fieldProps} currency={search.currency} />
      <SettingFilter {...fieldProps} />
      <AmenityFilter {...fieldProps} />
      <CategoryFilter {...fieldProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  stackedFooter: { flexDirection: 'column-reverse' },
  // A fixed share of the row, so that the button keeps its width while the count changes.
  apply: { flexBasis: '70%', flexShrink: 1, paddingHorizontal: spacing.md },
});
