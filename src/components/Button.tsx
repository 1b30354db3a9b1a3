import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { useIsNarrowForText } from '../hooks/useIsNarrowForText';
import { type ColorName, createStyles, radii, sizes, spacing, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'danger' | 'link';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  compact?: boolean;
  loading?: boolean;
  disabled?: boolean;
  /** For a `label` that is ambiguous out of context, such as "See all". */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const labelColors: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'text',
  tinted: 'onPrimaryTint',
  danger: 'error',
  link: 'primary',
};

/** Caps a full-size label near a compact one at 200%, so that pinned buttons leave room to read. */
const MAX_FONT_SCALE = 1.7;

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  loading,
  disabled,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = labelColors[variant];
  const isNarrow = useIsNarrowForText();
  const showsIcon = !loading && (compact || !isNarrow);

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      style={[
        styles.button,
        compact && styles.compact,
        styles[variant],
        loading && styles.loading,
        style,
      ]}
    >
      {loading && <ActivityIndicator color={colors[labelColor]} />}
      {icon && showsIcon && <Icon name={icon} size={compact ? 18 : 22} color={labelColor} />}
      <Text
        variant={compact ? 'label' : 'body'}
        weight="semibold"
        color={labelColor}
        align="center"
        maxFontSizeMultiplier={compact ? 2 : MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.touchTarget, gap: spacing.xs },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.chipBorder },
  tinted: { backgroundColor: colors.primaryTint },
  danger: { backgroundColor: colors.errorTint },
  link: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, paddingHorizontal: 0 },
  loading: { opacity: 0.85 },
  label: { flexShrink: 1 },
}));
