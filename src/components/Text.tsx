import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  type ColorName,
  fontFamilies,
  type TextVariant,
  type TextWeight,
  typography,
  useTheme,
} from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** An Inter weight, for the `body`, `label` and `caption` variants. */
  weight?: TextWeight;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  // Unlike View, the native Text does not convert `aria-live`.
  const liveRegion = textProps['aria-live'] === 'off' ? 'none' : textProps['aria-live'];

  return (
    <NativeText
      accessibilityLiveRegion={liveRegion}
      maxFontSizeMultiplier={2}
      style={[
        typography[variant],
        weight && { fontFamily: fontFamilies[weight] },
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
