import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useSearchLocation } from '../../../contexts/SearchLocationContext';
import { useChildren } from '../../../hooks/useChildren';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { MIN_WIDTH_FOR_TITLE_ROW, useIsNarrowForText } from '../../../hooks/useIsNarrowForText';
import { createStyles, radii, sizes, spacing } from '../../../theme';
import { formatList } from '../../../utils/text';

const TITLE = 'What can we do today?';

export function TodayShortcut() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { trip } = useSearchLocation();
  const isNarrow = useIsNarrowForText(MIN_WIDTH_FOR_TITLE_ROW);
  const currentDate = useCurrentDate();
  const names = formatList(useChildren().map(({ nickname }) => nickname));

  if (trip && trip.fromDate > currentDate) {
    return null;
  }
  return (
    <Touchable aria-label={TITLE} onPress={() => navigation.navigate('Today')} style={styles.card}>
      {!isNarrow && (
        <View style={styles.icon}>
          <Icon name="weather-sunny" color="onPrimary" />
        </View>
      )}
      <View style={[styles.texts, isNarrow && styles.leadingTexts]}>
        <Text variant="subheading">{TITLE}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {names ? `Starting soon for ${names}` : 'Starting soon or open now'}
        </Text>
      </View>
      <Icon name="chevron-right" size={20} color="onPrimaryTint" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
  icon: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  texts: { flex: 1 },
  leadingTexts: { paddingLeft: spacing.sm },
}));
