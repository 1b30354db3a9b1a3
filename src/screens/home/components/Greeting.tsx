import { useNavigation } from '@react-navigation/native';

import { Icon } from '../../../components/Icon';
import { LargeTitle } from '../../../components/LargeTitle';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useSearchLocation } from '../../../contexts/SearchLocationContext';
import { useGreeting } from '../../../hooks/useGreeting';
import { createStyles, radii, sizes, spacing } from '../../../theme';

export function Greeting() {
  const greeting = useGreeting();

  return <LargeTitle overline={greeting} title="Let’s go play" actions={<LocationChip />} />;
}

function LocationChip() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { label } = useSearchLocation().location;
  const [placeName] = label.split(',');

  return (
    <Touchable
      aria-label={`Change location, ${label}`}
      hitSlop={spacing.xs}
      onPress={() => navigation.navigate('LocationPicker')}
      style={styles.chip}
    >
      <Icon name="map-marker-outline" size={18} color="primary" />
      <Text
        variant="label"
        weight="medium"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {placeName}
      </Text>
      <Icon name="chevron-down" size={16} color="textMuted" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    minHeight: sizes.chip,
    maxWidth: '42%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.chipBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1 },
}));
