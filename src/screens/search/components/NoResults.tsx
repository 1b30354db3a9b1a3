import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { stateImages } from '../../../theme';
import { getDistanceUnit } from '../../../utils/distance';
import { getWiderRadius } from '../radius';
import type { SearchState } from '../useSearchState';

interface NoResultsProps {
  search: SearchState;
  compact?: boolean;
}

export function NoResults({ search, compact }: NoResultsProps) {
  const { filters, setFilters, area, canClear, clearSearch } = search;
  const navigation = useNavigation();
  const unit = getDistanceUnit();
  const widerRadius = getWiderRadius(filters.radiusKm ?? area.radiusKm, unit);
  const hint = widerRadius ? 'Try looking a little farther away.' : 'That’s as far as we can look.';

  return (
    <EmptyState
      image={stateImages.noResults}
      title="No activities match; widen radius or clear filters"
      message={compact ? undefined : hint}
      compact={compact}
    >
      {widerRadius !== undefined && (
        <Button
          label={`Widen to ${widerRadius} ${unit.symbol === 'mi' ? 'miles' : 'km'}`}
          compact={compact}
          onPress={() => setFilters({ ...filters, radiusKm: widerRadius * unit.kilometres })}
        />
      )}
      <Button
        label={canClear ? 'Clear filters' : 'Change location'}
        variant="secondary"
        compact={compact}
        onPress={canClear ? clearSearch : () => navigation.navigate('LocationPicker')}
      />
    </EmptyState>
  );
}
