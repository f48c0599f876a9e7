import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';
import { FIGURE_PATH, getFigureViewBox } from '@/lib/framing-figure';
import type { Framing } from '@/shared/framing';

/** A figure, cropped as `framing` crops the performer. */
export function FramingIllustration({ framing, isSelected }: { framing: Framing; isSelected: boolean }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="h-11 w-16 overflow-hidden rounded-lg bg-surfaceMuted">
      <Svg width="100%" height="100%" viewBox={getFigureViewBox(framing)}>
        <Path d={FIGURE_PATH} fill={isSelected ? colors.accent : colors.textMuted} />
      </Svg>
    </View>
  );
}
