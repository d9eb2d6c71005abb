import { memoize } from 'es-toolkit';
import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { THEMES, type Theme } from '@/constants/theme';

// In a browser `useColorScheme` asks on every render, and Chromium then leaves a change unannounced.
const useAppearance = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useAppearance.setState({ colorScheme }));

export function useTheme(): Theme {
  return THEMES[useAppearance().colorScheme === 'dark' ? 'dark' : 'light'];
}

/** A style sheet for each theme, and the hook that picks between them. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(describe: (theme: Theme) => T): () => T {
  const sheetOf = memoize((theme: Theme) => StyleSheet.create(describe(theme)));
  return function useStyles(): T {
    return sheetOf(useTheme());
  };
}
