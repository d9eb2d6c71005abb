import { StyleSheet, useColorScheme } from 'react-native';
import { THEMES, type Theme } from '@/constants/theme';

export function useTheme(): Theme {
  return THEMES[useColorScheme() === 'dark' ? 'dark' : 'light'];
}

/** A style sheet for each theme, and the hook that picks between them. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(describe: (theme: Theme) => T): () => T {
  const sheets = {
    light: StyleSheet.create(describe(THEMES.light)),
    dark: StyleSheet.create(describe(THEMES.dark)),
  };
  return function useStyles(): T {
    return sheets[useTheme().scheme];
  };
}
