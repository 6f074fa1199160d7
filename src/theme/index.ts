import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { lightPalette, type Palette } from './palette';

export * from './metrics';
export * from './palette';

export const PaletteContext = createContext(lightPalette);

export const usePalette = () => useContext(PaletteContext);

/** Returns a hook that gives the style sheet for the current palette, built once for each. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (palette: Palette) => T) {
  const sheets = new Map<Palette, T>();
  return function useStyles(): T {
    const palette = usePalette();
    const sheet = sheets.get(palette) ?? StyleSheet.create(build(palette));
    sheets.set(palette, sheet);
    return sheet;
  };
}
