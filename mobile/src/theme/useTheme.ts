import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };

export const ThemeContext = createContext(LIGHT_THEME);

/** Subscribes to the system's appearance. Only the root calls it, and provides `ThemeContext`. */
export function useSystemTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
