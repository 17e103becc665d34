import { StyleSheet } from 'react-native';

import { themes, useTheme, type Theme } from './themes';

/** Builds one StyleSheet per theme and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(defineStyles(themes.light)),
    dark: StyleSheet.create(defineStyles(themes.dark)),
    hero: StyleSheet.create(defineStyles(themes.hero)),
  };
  return function useStyles() {
    return styleSheets[useTheme().name];
  };
}
