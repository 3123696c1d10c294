import { StyleSheet } from 'react-native';
import { useTheme } from './ThemeProvider';
import { THEMES, type Theme } from './tokens';

/** Returns a hook that gives the style sheet of the current theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(THEMES.light)),
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
  };
  return function useStyles(): Styles {
    return stylesByScheme[useTheme().colorScheme];
  };
}
