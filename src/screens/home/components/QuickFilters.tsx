import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import type { UserProfile } from '../../../api';
import { Chip, ChipRow } from '../../../components/Chip';
import { useSearchLocation } from '../../../contexts/SearchLocationContext';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { formatList } from '../../../utils/text';
import type { SearchFilters } from '../../search/filters';

interface QuickFilter {
  label: string;
  filters: SearchFilters;
}

const MAX_NAME_COUNT = 2;

const dateFilters: QuickFilter[] = [
  { label: 'Today', filters: { when: 'today' } },
  { label: 'This weekend', filters: { when: 'weekend' } },
];
const otherFilters: QuickFilter[] = [
  { label: 'Rainy day', filters: { setting: 'indoor' } },
  { label: 'Free', filters: { maxPriceCents: 0 } },
];

function listFamilyFilters({ children, dueDate }: UserProfile, currentDate: string): QuickFilter[] {
  const familyFilters: QuickFilter[] = [];
  if (dueDate && dueDate >= currentDate) {
    familyFilters.push({ label: 'For pregnancy', filters: { participants: ['pregnancy'] } });
  }
  if (children.length > 0) {
    const names = formatList(children.map(({ nickname }) => nickname));
    familyFilters.push({
      label: `For ${children.length > MAX_NAME_COUNT ? 'all the kids' : names}`,
      filters: { childId: children.map(({ id }) => id) },
    });
  }
  return familyFilters;
}

export function QuickFilters() {
  const navigation = useNavigation();
  const user = useCurrentUser().data;
  const currentDate = useCurrentDate();
  const { trip } = useSearchLocation();
  const isBeforeTrip = trip && trip.fromDate > currentDate;
  const quickFilters = [
    ...(user ? listFamilyFilters(user, currentDate) : []),
    ...(isBeforeTrip ? [] : dateFilters),
    ...otherFilters,
  ];

  return (
    <ChipRow>
      {quickFilters.map(({ label, filters }) => (
        <Chip
          key={label}
          label={label}
          onPress={() => navigation.navigate('Search', { filters })}
          style={styles.chip}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, paddingHorizontal: 11 },
});
