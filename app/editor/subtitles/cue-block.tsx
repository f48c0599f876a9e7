import { useEffect } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createHorizontalPan } from '@/components/trim-timeline';
import { Icon, mergeClassNames, Text, Touchable } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import type { SubtitleCue } from '@/lib/draft/draft';
import { retimeRange, type CuePart, type TimeRange } from '@/lib/subtitles/cue-edits';
import { getCueWarning } from '@/lib/subtitles/cue-limits';

export const CUE_HEIGHT = 44;
/** A drag that starts this near an edge of the current cue moves only that edge. */
const EDGE_WIDTH = 28;
/** A narrower cue has room for its warning icon but not for a legible character beside it. */
const MIN_WIDTH_FOR_ICON_AND_TEXT = 72;

interface CueBlockProps {
  cue: SubtitleCue;
  isCurrent: boolean;
  bounds: TimeRange;
  pointsPerMs: number;
  onPress(): void;
  onRetime(range: TimeRange): void;
}

/** One cue on the lane. The current one can be dragged, by an edge or as a whole, without a React render. */
export function CueBlock({ cue, isCurrent, bounds, pointsPerMs, onPress, onRetime }: CueBlockProps) {
  const { t } = useI18n();
  const { startMs, endMs } = cue;
  const warning = getCueWarning(cue);
  const range = useSharedValue<TimeRange>({ startMs, endMs });
  const draggedPart = useSharedValue<CuePart>('whole');
  /** A drag that ends over the cue can also count as a press. */
  const hasDragged = useSharedValue(false);
  useEffect(() => range.set({ startMs, endMs }), [range, startMs, endMs]);

  const pan = createHorizontalPan()
    .enabled(isCurrent)
    .onBegin(({ x }) => {
      'worklet';
      const width = (endMs - startMs) * pointsPerMs;
      const edgeWidth = Math.min(EDGE_WIDTH, width / 3);
      draggedPart.set(x < edgeWidth ? 'start' : x > width - edgeWidth ? 'end' : 'whole');
    })
    .onUpdate(({ translationX }) => {
      'worklet';
      hasDragged.set(true);
      range.set(retimeRange({ startMs, endMs }, draggedPart.get(), translationX / pointsPerMs, bounds));
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(onRetime, range.get());
    });
  const style = useAnimatedStyle(() => ({
    left: range.get().startMs * pointsPerMs,
    width: (range.get().endMs - range.get().startMs) * pointsPerMs,
  }));
  const showsText = !warning || (endMs - startMs) * pointsPerMs >= MIN_WIDTH_FOR_ICON_AND_TEXT;
  const grip = isCurrent && <View className="h-4 w-[3px] rounded-full bg-info" />;

  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={[{ position: 'absolute', height: CUE_HEIGHT, zIndex: Number(isCurrent) }, style]}>
        <Touchable
          label={warning ? `${cue.text}, ${t(`editor.cue.warning.${warning}`)}` : cue.text}
          className={mergeClassNames(
            'mx-px flex-1 flex-row items-center gap-1.5 overflow-hidden rounded-[10px] border-2 px-1.5',
            isCurrent ? 'border-info bg-info/25' : 'border-transparent bg-surfaceMuted',
          )}
          onTouchStart={() => hasDragged.set(false)}
          onPointerDown={() => hasDragged.set(false)}
          onPress={() => hasDragged.get() || onPress()}
        >
          {grip}
          {warning && <Icon name="warning" size={14} color="warning" />}
          <Text variant="secondary" weight="medium" numberOfLines={1} maxFontSizeMultiplier={1.5} className="flex-1">
            {showsText && cue.text}
          </Text>
          {grip}
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}
