import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { type ColorName, useTheme } from '../theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Omit when adjacent text says the same; the icon is then hidden from screen readers. */
  label?: string;
}

export function Icon({ name, size = 24, color = 'text', label }: IconProps) {
  const { colors } = useTheme();

  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={colors[color]}
      role="img"
      aria-label={label}
      aria-hidden={!label}
    />
  );
}
