import { StyleSheet } from 'react-native';

import { type Theme, themes } from './themes';
import { useTheme } from './useTheme';

/** Builds a style sheet once for each color scheme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };

  return function useStyles(): Styles {
    return styleSheets[useTheme().colorScheme];
  };
}
