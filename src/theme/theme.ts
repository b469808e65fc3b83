import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { size, space } from './metrics';
import { type Palette, palettes, type Scheme } from './palettes';

export const SchemeContext = createContext<Scheme>('dark');

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

export function usePalette(): Palette {
  return palettes[useScheme()];
}

/** A hook for styles that depend on the theme. Each theme's sheet is built once. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (palette: Palette) => T,
): () => T {
  const sheets: Partial<Record<Scheme, T>> = {};
  return function useStyles() {
    const scheme = useScheme();
    return (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  };
}

/** The width between a screen's margins. */
export function useContentWidth(): number {
  return Math.max(0, Math.min(useWindowDimensions().width, size.column) - 2 * space.edge);
}
