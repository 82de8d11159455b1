import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from '@/constants';
import { memoizeByIdentity } from '@/domain/selectors';

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };

/** A screen that is always dark wraps itself in `<ThemeContext value={DARK_THEME}>`. */
export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const getStyles = memoizeByIdentity((colors: ThemeColors) =>
    StyleSheet.create(defineStyles(colors)),
  );
  return function useStyles() {
    return getStyles(useTheme().colors);
  };
}
