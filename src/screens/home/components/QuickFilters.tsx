import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Chip, ChipRow } from '../../../components/Chip';

const quickFilters = [
  { label: 'Today', filters: { when: 'today' } },
  { label: 'This weekend', filters: { when: 'weekend' } },
  { label: 'Rainy day', filters: { setting: 'indoor' } },
  { label: 'Free', filters: { maxPriceCents: 0 } },
] as const;

export function QuickFilters() {
  const navigation = useNavigation();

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
