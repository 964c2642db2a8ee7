import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type Palette, type Scheme } from '@/theme/theme';

export const SchemeContext = createContext<Scheme>('light');

export function useColors(): Palette {
  return PALETTES[use(SchemeContext)];
}

/** Makes a hook that gives a style sheet in the current theme's colours. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
) {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (scheme: Scheme) => (sheets[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
  return function useStyles(): Styles {
    return sheetFor(use(SchemeContext));
  };
}
