import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { THEMES } from './theme';

export const ThemeContext = createContext(THEMES.light);

export function useTheme() {
  return use(ThemeContext);
}

/** Builds a style sheet for each theme, and returns a hook that selects the current one. */
export function createStyleHook(buildStyles) {
  const sheets = {
    light: StyleSheet.create(buildStyles(THEMES.light)),
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
  };
  return function useStyles() {
    return sheets[useTheme().name];
  };
}
