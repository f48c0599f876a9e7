import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COLORS, type ColorScheme } from '@/constants/design-tokens';
import { ColorSchemeContext } from '@/hooks/use-theme';

const toRgbChannels = (hexColor: string) =>
  [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(' ');

const createVariables = (colorScheme: ColorScheme) =>
  vars(Object.fromEntries(Object.entries(COLORS[colorScheme]).map(([name, color]) => [name, toRgbChannels(color)])));

const VARIABLES = { light: createVariables('light'), dark: createVariables('dark') };

interface ThemeScopeProps {
  colorScheme: ColorScheme;
  className?: string;
  children: ReactNode;
}

/** A view whose descendants use the colours of `colorScheme`, in class names and in useTheme. */
export function ThemeScope({ colorScheme, className, children }: ThemeScopeProps) {
  return (
    <ColorSchemeContext value={colorScheme}>
      <View className={className} style={VARIABLES[colorScheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
