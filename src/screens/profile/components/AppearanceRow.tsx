import { useState } from 'react';

import { ListRow } from '../../../components/ListRow';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../theme';

const options = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppearanceRow() {
  const { preference, setPreference } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="weather-night"
        title="Appearance"
        value={options.find(({ value }) => value === preference)?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title="Appearance" onClose={() => setIsOpen(false)}>
        <SegmentedControl
          label="Appearance"
          options={options}
          value={preference}
          onChange={setPreference}
        />
        <Text variant="label" color="textSecondary">
          System follows your phone’s light or dark setting.
        </Text>
      </Sheet>
    </>
  );
}
