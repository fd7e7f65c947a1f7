import { createContext, useContext } from 'react';
import { THEMES, type Theme } from './theme';

export const ThemeContext = createContext(THEMES.light);

/** Returns the colours and shadows of the active colour scheme. */
export function useTheme(): Theme {
  return useContext(ThemeContext);
}
