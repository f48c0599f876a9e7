import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getAdjustableProps } from '@/components/trim-timeline';
import { IconButton, Text } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { getTrimmedDurationMs } from '@/lib/draft/draft';
import { getLastKeptMs } from '@/lib/export-job/frame-time';
import { clamp } from '@/lib/math';
import { formatTimecode } from '@/shared/format';

import type { Editor } from './use-editor';
import { usePlayheadTime } from './use-playhead-time';

const CLOCK_STEP_MS = 250;

/** The position in the trimmed video. A screen reader adjusts it in place of scrubbing. */
function PlayheadClock({ editor: { content, playheadMs, seekTo } }: { editor: Editor }) {
  const { t } = useI18n();
  const [minMs, maxMs] = [content.trimInMs, getLastKeptMs(content.trimOutMs)];
  const valueMs = clamp(usePlayheadTime(playheadMs, CLOCK_STEP_MS), minMs, maxMs);
  return (
    <View
      {...getAdjustableProps({ label: t('editor.playhead'), valueMs, minMs, maxMs, onChange: seekTo })}
      className="min-h-11 flex-1 flex-row flex-wrap content-center items-center gap-x-1"
    >
      <Text variant="secondary" weight="bold" isTabular maxFontSizeMultiplier={1.4}>
        {formatTimecode(valueMs - minMs)}
      </Text>
      <Text variant="secondary" color="textMuted" isTabular maxFontSizeMultiplier={1.4}>
        / {formatTimecode(getTrimmedDurationMs(content))}
      </Text>
    </View>
  );
}

/** `accessory` is a control to show before Undo. */
export function TransportBar({ editor, accessory }: { editor: Editor; accessory: ReactNode }) {
  const { t } = useI18n();
  const { isPlaying, session } = editor;
  return (
    <View
      className={accessory ? 'flex-row items-center' : '-my-1.5 flex-row items-center'}
      style={{ direction: 'ltr' }}
    >
      <PlayheadClock editor={editor} />
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'common.action.pause' : 'common.action.play')}
        onPress={editor.togglePlayback}
      />
      <View className={accessory ? 'ms-1 flex-row items-center' : 'flex-1 flex-row justify-end'}>
        {accessory}
        <IconButton
          icon="arrow-undo-outline"
          label={t('editor.undo')}
          disabled={!editor.canUndo}
          onPress={session.undo}
        />
        <IconButton
          icon="arrow-redo-outline"
          label={t('editor.redo')}
          disabled={!editor.canRedo}
          onPress={session.redo}
        />
      </View>
    </View>
  );
}
