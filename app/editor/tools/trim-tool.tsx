import { View } from 'react-native';

import type { Editor } from '@/app/editor/use-editor';
import { TrimSteppers, useTrimEdges, type AdjustableTime } from '@/components/trim-timeline';
import { Chip } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { snapToFrame } from '@/lib/export-job/frame-time';

export function TrimTool({ editor: { trimProps, playheadMs } }: { editor: Editor }) {
  const { t } = useI18n();
  const { start, end } = useTrimEdges(trimProps);

  /** A playhead at the opposite edge is ignored, since clamping it would trim away the whole take. */
  function moveToPlayhead({ minMs, maxMs, onChange }: AdjustableTime) {
    const atMs = Math.min(snapToFrame(playheadMs.get(), trimProps.frameDurationMs), trimProps.durationMs);
    if (atMs >= minMs && atMs <= maxMs) onChange(atMs);
  }

  return (
    <>
      <TrimSteppers {...trimProps} />
      <View className="flex-row flex-wrap justify-around gap-x-2" style={{ direction: 'ltr' }}>
        <Chip icon="play-skip-back-outline" label={t('editor.trim.startHere')} onPress={() => moveToPlayhead(start)} />
        <Chip icon="play-skip-forward-outline" label={t('editor.trim.endHere')} onPress={() => moveToPlayhead(end)} />
      </View>
    </>
  );
}
