import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles, radii, spacing } from '../theme';
import { Text } from './Text';

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

const MAX_DISPLAYED_COUNT = 99;

export function CountBadge({ count, style }: CountBadgeProps) {
  const styles = useStyles();

  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <Text variant="caption" weight="semibold" color="onPrimary" maxFontSizeMultiplier={1.3}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
