import { colorTokens, type ColorScheme, type ColorTokens } from '@longbed/shared';
import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

export type Theme = {
  scheme: ColorScheme;
  colors: ColorTokens;
  shadows: { floating: string; sheet: string };
};

const themes: Record<ColorScheme, Theme> = {
  dark: {
    scheme: 'dark',
    colors: colorTokens.dark,
    shadows: {
      floating: '0 4px 12px rgba(0, 0, 0, 0.35)',
      sheet: '0 -8px 28px rgba(0, 0, 0, 0.35)',
    },
  },
  light: {
    scheme: 'light',
    colors: colorTokens.light,
    shadows: {
      floating: '0 3px 10px rgba(16, 21, 29, 0.2)',
      sheet: '0 -8px 28px rgba(16, 21, 29, 0.16)',
    },
  },
};

/** Overrides the system setting for its children, as the camera and the photo viewer do. */
export const FixedColorScheme = createContext<ColorScheme | null>(null);

/** Returns the theme that matches the system setting. */
export function useTheme(): Theme {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return themes[use(FixedColorScheme) ?? systemScheme];
}

/** Builds one style sheet per theme and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets = {
    dark: StyleSheet.create(buildStyles(themes.dark)),
    light: StyleSheet.create(buildStyles(themes.light)),
  };
  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
