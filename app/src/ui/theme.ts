import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { useDeviceIsDark } from './device-scheme';
import { type Colors, palettes } from './tokens';

export type Scheme = keyof typeof palettes;

export interface Theme {
  scheme: Scheme;
  colors: Colors;
}

const themes: Record<Scheme, Theme> = {
  light: { scheme: 'light', colors: palettes.light },
  dark: { scheme: 'dark', colors: palettes.dark },
};

/** Overrides the device's choice for a part of the screen, such as the photo viewer. */
export const FixedScheme = createContext<Scheme | null>(null);

export function useTheme(): Theme {
  const device = useDeviceIsDark() ? 'dark' : 'light';
  return themes[use(FixedScheme) ?? device];
}

/** Makes a hook that gives the styles for the current theme. Each theme's are built once. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(themes.light)),
    dark: StyleSheet.create(build(themes.dark)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
