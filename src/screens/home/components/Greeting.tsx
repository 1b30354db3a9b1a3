import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { LargeTitle } from '../../../components/LargeTitle';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useSearchLocation } from '../../../contexts/SearchLocationContext';
import { useGreeting } from '../../../hooks/useGreeting';
import { createStyles, radii, sizes, spacing } from '../../../theme';
import { formatTripDates, getPlaceName } from '../../../utils/trips';

const TITLE = 'Let’s go play';
/** In points at the default text size. Below it, the title would wrap beside the chip. */
const MIN_SINGLE_ROW_WIDTH = 360;

export function Greeting() {
  const styles = useStyles();
  const greeting = useGreeting();
  const { width, fontScale } = useWindowDimensions();

  if (width / fontScale >= MIN_SINGLE_ROW_WIDTH) {
    return <LargeTitle overline={greeting} title={TITLE} actions={<LocationChip />} />;
  }
  return (
    <View>
      <View style={styles.overline}>
        <Text variant="label" color="textSecondary" style={styles.greeting}>
          {greeting}
        </Text>
        <LocationChip />
      </View>
      <LargeTitle title={TITLE} />
    </View>
  );
}

function LocationChip() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { location, trip } = useSearchLocation();
  const dates = trip && formatTripDates(trip);

  return (
    <Touchable
      aria-label={['Change location', location.label, dates].filter(Boolean).join(', ')}
      hitSlop={spacing.xs}
      onPress={() => navigation.navigate('LocationPicker')}
      style={styles.chip}
    >
      <Icon name="map-marker-outline" size={18} color="primary" />
      <View style={styles.label}>
        <Text variant="label" weight="medium" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {getPlaceName(location)}
        </Text>
        {dates ? (
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {dates}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-down" size={16} color="textMuted" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  greeting: { flex: 1 },
  chip: {
    minHeight: sizes.chip,
    maxWidth: '42%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: colors.chipBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1 },
}));
