import { type Colors, darkColors, lightColors } from './colors';

export type ColorScheme = 'light' | 'dark';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  /** The `boxShadow` of cards and round buttons. */
  shadow: string;
}

export const themes: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: lightColors, shadow: '0 4px 12px rgba(79, 70, 229, 0.1)' },
  dark: { scheme: 'dark', colors: darkColors, shadow: '0 4px 12px rgba(2, 6, 23, 0.35)' },
};
