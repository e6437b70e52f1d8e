import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { memoizeByReference } from '../domain/memoize';
import { lightColors, type Colors } from './colors';

export * from './colors';
export * from './metrics';

export const ColorsContext = createContext(lightColors);

export function useColors(): Colors {
  return useContext(ColorsContext);
}

/** Returns a hook for a style sheet that depends on the colour scheme. Each scheme's sheet is built once. */
export function createThemedStyles<TStyles extends StyleSheet.NamedStyles<TStyles>>(
  build: (colors: Colors) => TStyles,
): () => TStyles {
  const getStyles = memoizeByReference((colors: Colors) => StyleSheet.create(build(colors)));
  return function useStyles() {
    return getStyles(useColors());
  };
}
