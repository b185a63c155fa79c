import { createContext, use } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

import { darkColors, lightColors, type Colors } from '@/constants/theme';

export const ColorSchemeContext = createContext<'light' | 'dark'>('light');

export function useColorSchemeName(): 'light' | 'dark' {
  return use(ColorSchemeContext);
}

export function useColors(): Colors {
  return useColorSchemeName() === 'dark' ? darkColors : lightColors;
}

/** Builds a style sheet once for each theme, and returns the hook that picks between them. */
export function createThemedStyles<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(createStyles: (colors: Colors) => Styles): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(createStyles(lightColors)),
    dark: StyleSheet.create(createStyles(darkColors)),
  };
  return function useStyles() {
    return styleSheets[useColorSchemeName()];
  };
}
