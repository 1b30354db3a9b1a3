import { StyleSheet } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { type Theme, themes } from './themes';

/** Builds one StyleSheet per colour scheme and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };

  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
