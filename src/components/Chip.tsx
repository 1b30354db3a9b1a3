import type { PropsWithChildren } from 'react';
import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles, radii, sizes, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  disabled?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const TOUCH_MARGIN = (sizes.touchTarget - sizes.chip) / 2;

export function Chip({
  label,
  onPress,
  selected,
  disabled,
  icon,
  trailingIcon,
  accessibilityLabel = label,
  style,
}: ChipProps) {
  const styles = useStyles();
  const contentColor = selected ? 'onPrimaryTint' : 'text';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={selected}
      disabled={disabled}
      hitSlop={TOUCH_MARGIN}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={18} color={contentColor} />}
      <Text
        variant="label"
        weight="medium"
        color={contentColor}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={contentColor} />}
    </Touchable>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: PropsWithChildren) {
  const styles = useStyles();

  return <View style={styles.group}>{children}</View>;
}

/** Chips on one line that scrolls from edge to edge; its parent must have the screen gutter. */
export function ChipRow({ children }: PropsWithChildren) {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    minHeight: sizes.chip,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.chipBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  row: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.gutter,
    marginVertical: -TOUCH_MARGIN,
  },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: TOUCH_MARGIN },
}));
