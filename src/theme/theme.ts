import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { darkPalette, lightPalette, type Palette } from './palette';

export interface Theme {
  scheme: 'dark' | 'light';
  colors: Palette;
}

export const themes: Record<Theme['scheme'], Theme> = {
  dark: { scheme: 'dark', colors: darkPalette },
  light: { scheme: 'light', colors: lightPalette },
};

export const ThemeContext = createContext(themes.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds one style sheet per colour scheme and returns a hook that selects the active one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Palette) => Styles,
): () => Styles {
  const stylesByScheme = {
    dark: StyleSheet.create(defineStyles(darkPalette)),
    light: StyleSheet.create(defineStyles(lightPalette)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
