import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';
import type { Framing } from '@/shared/framing';

/** How much of the figure, which is 100 units tall, each framing shows from the top of the head. */
const VISIBLE_HEIGHTS: Record<Framing, number> = {
  closeUp: 22,
  mediumCloseUp: 32,
  medium: 50,
  threeQuarter: 76,
  fullBody: 106,
};
const HEADROOM_FRACTION = 0.1;
const BODY_PATH =
  'M-3 14h6v5c9 1 13 3 14 10l2 27h-5l-3-24v22l-2 46h-7L0 60l-2 40h-7l-2-46V32l-3 24h-5l2-27c1-7 5-9 14-10z';

/** A figure, cropped as `framing` crops the performer. */
export function FramingIllustration({ framing, isSelected }: { framing: Framing; isSelected: boolean }) {
  const { colors } = useTheme();
  const size = VISIBLE_HEIGHTS[framing] * (1 + HEADROOM_FRACTION);
  const top = -VISIBLE_HEIGHTS[framing] * HEADROOM_FRACTION;
  const fill = isSelected ? colors.accent : colors.textMuted;
  return (
    <View aria-hidden className="h-11 w-16 overflow-hidden rounded-lg bg-surfaceMuted">
      <Svg width="100%" height="100%" viewBox={`${-size / 2} ${top} ${size} ${size}`}>
        <Circle cy={8} r={8} fill={fill} />
        <Path d={BODY_PATH} fill={fill} />
      </Svg>
    </View>
  );
}
