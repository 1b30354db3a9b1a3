import type { StyleProp, ViewStyle } from 'react-native';

import { type ColorName, createStyles, radii, sizes } from '../theme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonVariant = 'raised' | 'primary' | 'tinted' | 'inset' | 'outlined' | 'plain';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  /** The visible diameter; the touch area stays at least 44 points. */
  size?: number;
  iconColor?: ColorName;
  badgeCount?: number;
  selected?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const iconColors: Record<IconButtonVariant, ColorName> = {
  raised: 'text',
  primary: 'onPrimary',
  tinted: 'primary',
  inset: 'text',
  outlined: 'text',
  plain: 'textSecondary',
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  size = sizes.touchTarget,
  iconColor = iconColors[variant],
  badgeCount = 0,
  selected,
  disabled,
  style,
}: IconButtonProps) {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      aria-selected={selected}
      disabled={disabled}
      hitSlop={Math.max(0, (sizes.touchTarget - size) / 2)}
      onPress={onPress}
      style={[styles.button, styles[variant], { width: size, height: size }, style]}
    >
      <Icon name={icon} size={size > sizes.chip ? 24 : 20} color={iconColor} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  raised: { backgroundColor: colors.card, boxShadow: shadow },
  primary: { backgroundColor: colors.primary },
  tinted: { backgroundColor: colors.primaryTint },
  inset: { backgroundColor: colors.divider },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.chipBorder },
  plain: { backgroundColor: colors.transparent },
  badge: { position: 'absolute', top: -3, right: -3 },
}));
