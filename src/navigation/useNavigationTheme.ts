import { DefaultTheme, type Theme } from '@react-navigation/native';
import * as SystemUI from 'expo-system-ui';
import { useEffect, useMemo } from 'react';

import { useTheme } from '../theme';

/** The navigator's theme. Also colours the native root view, which shows during transitions. */
export function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(colors.background);
  }, [colors]);

  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.card,
        text: colors.text,
        border: colors.divider,
        notification: colors.primary,
      },
    }),
    [scheme, colors],
  );
}
