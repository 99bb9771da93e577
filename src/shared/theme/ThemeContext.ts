import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkColors, type Colors } from './colors';

export const ThemeContext = createContext<Colors>(darkColors);

export function useColors(): Colors {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the styles for the current colors, built once for each theme. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const stylesByColors = new WeakMap<Colors, Styles>();
  return function useStyles(): Styles {
    const colors = useColors();
    const styles =
      stylesByColors.get(colors) ?? StyleSheet.create(buildStyles(colors));
    stylesByColors.set(colors, styles);
    return styles;
  };
}
