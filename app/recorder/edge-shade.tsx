import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';

/** Darkens the top and bottom of the picture, so that the status bar and white controls stay legible on any scene. */
export function EdgeShade() {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="edgeShade" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.background} stopOpacity={0.7} />
          <Stop offset="0.24" stopColor={colors.background} stopOpacity={0} />
          <Stop offset="0.64" stopColor={colors.background} stopOpacity={0} />
          <Stop offset="0.88" stopColor={colors.background} stopOpacity={0.68} />
          <Stop offset="1" stopColor={colors.background} stopOpacity={0.88} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#edgeShade)" />
    </Svg>
  );
}
