import { createContext, useContext } from 'react';

import { COLORS, type ColorScheme } from '@/constants/design-tokens';

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** Returns the nearest ThemeScope's colours, for props that take a colour and no class name. */
export function useTheme() {
  const colorScheme = useContext(ColorSchemeContext);
  return { colorScheme, colors: COLORS[colorScheme] };
}
