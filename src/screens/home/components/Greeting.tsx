import { useNavigation } from '@react-navigation/native';
import { View, type ViewStyle } from 'react-native';

import { Icon } from '../../../components/Icon';
import { LargeTitle } from '../../../components/LargeTitle';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useSearchLocation } from '../../../contexts/SearchLocationContext';
import { useGreeting } from '../../../hooks/useGreeting';
import { MIN_WIDTH_FOR_TITLE_ROW, useIsNarrowForText } from '../../../hooks/useIsNarrowForText';
import { createStyles, radii, sizes, spacing } from '../../../theme';
import { formatTripDates, getPlaceName } from '../../../utils/trips';

const TITLE = 'Let’s go play';

export function Greeting() {
  const styles = useStyles();
  const greeting = useGreeting();
  const isNarrow = useIsNarrowForText(MIN_WIDTH_FOR_TITLE_ROW);

  if (!isNarrow) {
    return (
      <LargeTitle overline={greeting} title={TITLE} actions={<LocationChip maxWidth="42%" />} />
    );
  }
  return (
    <View>
      <View style={styles.overline}>
        <Text
          variant="label"
          color="textSecondary"
          maxFontSizeMultiplier={1.5}
          style={styles.greeting}
        >
          {greeting}
        </Text>
        <LocationChip maxWidth="56%" />
      </View>
      <LargeTitle title={TITLE} />
    </View>
  );
}

function LocationChip({ maxWidth }: Pick<ViewStyle, 'maxWidth'>) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { location, trip } = useSearchLocation();
  const dates = trip && formatTripDates(trip);

  return (
    <Touchable
      aria-label={['Change location', location.label, dates].filter(Boolean).join(', ')}
      hitSlop={spacing.xs}
      onPress={() => navigation.navigate('LocationPicker')}
      style={[styles.chip, { maxWidth }]}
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
