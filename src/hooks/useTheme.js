import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { THEME_COLORS } from '../constants/theme';

/** Holds "light" or "dark". */
export const ColorSchemeContext = createContext('light');

export function useThemeColors() {
  return THEME_COLORS[useContext(ColorSchemeContext)];
}

/** Returns a hook that gives the StyleSheet of `getStyles(colors)` for the current theme. */
export function createThemedStyles(getStyles) {
  const styleSheets = {
    light: StyleSheet.create(getStyles(THEME_COLORS.light)),
    dark: StyleSheet.create(getStyles(THEME_COLORS.dark))
  };
  return function useStyles() {
    return styleSheets[useContext(ColorSchemeContext)];
  };
}
