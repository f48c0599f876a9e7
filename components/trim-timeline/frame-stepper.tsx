import { View } from 'react-native';

import { IconButton, Text } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { formatPreciseTimecode, snapToFrame } from '@/lib/export-job/frame-time';
import { clamp } from '@/lib/math';

import type { AdjustableTime } from './adjustable-time';
import { useTrimEdges, type TrimProps } from './trim-timeline';

interface FrameStepperProps extends AdjustableTime {
  frameDurationMs: number;
  /** The buttons' labels, for a step that is not a video frame. */
  stepLabels?: { earlier: string; later: string };
}

/** Shows a time between buttons that move it by one frame. */
export function FrameStepper(props: FrameStepperProps) {
  const { label, valueMs, minMs, maxMs, frameDurationMs, stepLabels, onChange } = props;
  const { t } = useI18n();
  const stepFrames = (frameCount: number) =>
    onChange(clamp(snapToFrame(valueMs + frameCount * frameDurationMs, frameDurationMs), minMs, maxMs));
  return (
    <View className="grow flex-row items-center rounded-card bg-surfaceMuted" style={{ direction: 'ltr' }}>
      <IconButton
        icon="remove"
        label={stepLabels?.earlier ?? t('exporting.trim.frameEarlier', { label })}
        disabled={valueMs <= minMs}
        onPress={() => stepFrames(-1)}
      />
      {/* The text overlaps the buttons' padding, so that two steppers share a row at 320 points. */}
      <View accessible pointerEvents="none" className="-mx-2 shrink grow items-center py-1.5">
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text weight="semibold" isTabular>
          {formatPreciseTimecode(valueMs)}
        </Text>
      </View>
      <IconButton
        icon="add"
        label={stepLabels?.later ?? t('exporting.trim.frameLater', { label })}
        disabled={valueMs >= maxMs}
        onPress={() => stepFrames(1)}
      />
    </View>
  );
}

/** The frame steppers of both ends of a trim. */
export function TrimSteppers(props: TrimProps) {
  const { start, end } = useTrimEdges(props);
  return (
    <View className="flex-row flex-wrap gap-2" style={{ direction: 'ltr' }}>
      <FrameStepper {...start} frameDurationMs={props.frameDurationMs} />
      <FrameStepper {...end} frameDurationMs={props.frameDurationMs} />
    </View>
  );
}
