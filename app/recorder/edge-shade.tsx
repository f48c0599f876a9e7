import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';
import type { Orientation } from '@/lib/recorder/guide';

/** The shade's opacity at each offset along the window's long side. */
const STOPS: Record<Orientation, [offset: number, opacity: number][]> = {
  portrait: [
    [0, 0.7],
    [0.24, 0],
    [0.64, 0],
    [0.88, 0.68],
    [1, 0.88],
  ],
  landscape: [
    [0.08, 1],
    [0.15, 0.62],
    [0.3, 0],
    [0.7, 0],
    [0.85, 0.62],
    [0.92, 1],
  ],
};

/** Darkens both ends of the picture, so that the status bar and white controls stay legible on any scene. */
export function EdgeShade({ orientation }: { orientation: Orientation }) {
  const { colors } = useTheme();
  const end = orientation === 'portrait' ? { x2: 0, y2: 1 } : { x2: 1, y2: 0 };
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="edgeShade" x1={0} y1={0} {...end}>
          {STOPS[orientation].map(([offset, opacity]) => (
            <Stop key={offset} offset={offset} stopColor={colors.background} stopOpacity={opacity} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#edgeShade)" />
    </Svg>
  );
}
