import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useIsNarrowForText } from '../hooks/useIsNarrowForText';
import { radii, sizes, spacing, type Tone, toneColors, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface StatusPillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function StatusPill({ label, tone = 'neutral', icon, style }: StatusPillProps) {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowForText();
  const { foreground, background } = toneColors[tone];

  // The outer row keeps the pill at its content's width in a column, and centred in a row.
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.pill, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} size={14} color={foreground} />}
        <Text
          variant="caption"
          weight="semibold"
          color={foreground}
          numberOfLines={isNarrow ? 2 : 1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', flexShrink: 1 },
  pill: {
    minHeight: sizes.statusPill,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
