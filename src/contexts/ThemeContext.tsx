import { createContext, type PropsWithChildren, useContext, useEffect, useMemo } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { z } from 'zod';

import { usePersistedState } from '../hooks/usePersistedState';
import { type Theme, themes } from '../theme/themes';

const themePreferenceSchema = z.enum(['system', 'light', 'dark']);

export type ThemePreference = z.infer<typeof themePreferenceSchema>;

interface ThemeContextValue extends Theme {
  preference: ThemePreference;
  setPreference: (preference: ThemePreference) => void;
  isPreferenceLoaded: boolean;
}

const ThemeContext = createContext<ThemeContextValue | null>(null);

export function ThemeProvider({ children }: PropsWithChildren) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [preference, setPreference, isPreferenceLoaded] = usePersistedState<ThemePreference>(
    'themePreference',
    themePreferenceSchema,
    'system',
  );
  const scheme = preference === 'system' ? systemScheme : preference;
  const value = useMemo(
    () => ({ ...themes[scheme], preference, setPreference, isPreferenceLoaded }),
    [scheme, preference, setPreference, isPreferenceLoaded],
  );

  // The system's pickers, share sheet and navigation bar follow this, and not the app's colours.
  useEffect(() => {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  return <ThemeContext value={value}>{children}</ThemeContext>;
}

export function useTheme(): ThemeContextValue {
  const value = useContext(ThemeContext);
  if (!value) {
    throw new Error('useTheme requires a ThemeProvider ancestor');
  }
  return value;
}
