import { colorTokens, type ColorScheme, type ColorTokens } from '@longbed/shared';
import { createContext, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

type Theme = {
  scheme: ColorScheme;
  colors: ColorTokens;
  shadows: { floating: string; sheet: string; footerEdge: string };
};

const themes: Record<ColorScheme, Theme> = {
  dark: {
    scheme: 'dark',
    colors: colorTokens.dark,
    shadows: {
      floating: '0 4px 12px rgba(0, 0, 0, 0.35)',
      sheet: '0 -8px 28px rgba(0, 0, 0, 0.35)',
      footerEdge: `0 -1px 0 ${colorTokens.dark.borderStrong}`,
    },
  },
  light: {
    scheme: 'light',
    colors: colorTokens.light,
    shadows: {
      floating: '0 3px 10px rgba(16, 21, 29, 0.2)',
      sheet: '0 -8px 28px rgba(16, 21, 29, 0.16)',
      footerEdge: `0 -1px 0 ${colorTokens.light.borderStrong}`,
    },
  },
};

/** Sets the scheme of its children. The app's root passes the system setting; the camera and the viewer pass dark. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useSystemColorScheme(): ColorScheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useTheme(): Theme {
  return themes[use(ColorSchemeContext)];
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
