import { useNavigation } from '@react-navigation/native';

import type { SearchSuggestion } from '../../../api';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { useSearchSuggestion } from '../../../hooks/useSearch';
import { radii, sizes, stateImages } from '../../../theme';
import { getDistanceUnit } from '../../../utils/distance';
import { listRadiusOptionsKm } from '../radius';
import { applySuggestion, formatSuggestion } from '../suggestions';
import type { SearchState } from '../useSearchState';

interface NoResultsProps {
  search: SearchState;
  compact?: boolean;
}

export function NoResults({ search, compact }: NoResultsProps) {
  const { criteria, filters, setFilters, setText, canClear, clearSearch } = search;
  const navigation = useNavigation();
  const unit = getDistanceUnit();
  const suggestionQuery = useSearchSuggestion(criteria, listRadiusOptionsKm(unit));
  const suggestion = suggestionQuery.data?.suggestion;

  function acceptSuggestion(acceptedSuggestion: SearchSuggestion) {
    if (acceptedSuggestion.droppedFilter === 'text') {
      setText('');
    }
    setFilters(applySuggestion(filters, acceptedSuggestion));
  }

  return (
    <EmptyState
      image={stateImages.noResults}
      title="No activities match; widen radius or clear filters"
      message={compact ? undefined : getHint(suggestion, search)}
      compact={compact}
    >
      {suggestionQuery.isLoading && (
        <SkeletonGroup>
          <Skeleton height={compact ? sizes.touchTarget : sizes.control} radius={radii.button} />
        </SkeletonGroup>
      )}
      {suggestion && (
        <Button
          label={formatSuggestion(suggestion, unit)}
          compact={compact}
          onPress={() => acceptSuggestion(suggestion)}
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

function getHint(suggestion: SearchSuggestion | null | undefined, search: SearchState): string {
  if (suggestion?.droppedFilter === 'ages' && (search.filters.childId?.length ?? 0) > 1) {
    return 'Nothing suits every child at once. Remove a name above to look for one of them.';
  }
  if (suggestion !== null) {
    return 'A small change could do it.';
  }
  return search.canClear
    ? 'It will take more than one change.'
    : 'Nothing is listed around here yet.';
}
