import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { memoizeByReference } from '../domain/memoize';
import { lightColors, type Colors } from './colors';

export * from './colors';
export * from './metrics';

const MAX_REGULAR_FONT_SCALE = 1.4;

export const ColorsContext = createContext(lightColors);

export function useColors(): Colors {
  return useContext(ColorsContext);
}

/** True when the system's text size is too large for text to share a row, or for a header to stay fixed. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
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
