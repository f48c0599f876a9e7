import { useState } from 'react';
import { View } from 'react-native';

import { exceedsDuration, formatLengthOfLimit } from '@/app/export/length-label';
import { SizedVideoView } from '@/components/sized-video-view';
import { TrimSteppers, TrimTimeline, useFrameDuration, useTrimPlayer } from '@/components/trim-timeline';
import { Badge, Button, Chip, ChipRow, IconButton, Sheet } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { useServices } from '@/hooks/use-services';
import { findMainClip, getClipsDurationMs, getUntrimmedDurationMs, type Clip } from '@/lib/export-job/clips';
import type { TrimRange } from '@/lib/export-job/draft-edits';
import { getTrimLimitSec } from '@/lib/export-job/estimate';
import { SECOND_MS } from '@/shared/units';

import type { ExportForm, FormSheetProps } from './use-export-form';

const MAX_WINDOW_HEIGHT_FRACTION = 0.32;

function ClipTrimmer({ form, clip }: { form: ExportForm; clip: Clip }) {
  const { t } = useI18n();
  const { take, content } = clip;
  const uri = useServices().files.getUri(take.filePath);
  // The draft is saved asynchronously, so quick nudges build on this copy.
  const [range, setRange] = useState<TrimRange>({ trimInMs: content.trimInMs, trimOutMs: content.trimOutMs });
  const { player, playheadMs, isPlaying, seekTo, togglePlayback } = useTrimPlayer(uri, range);
  const trimProps = {
    range,
    durationMs: Math.round(take.durationSec * SECOND_MS),
    frameDurationMs: useFrameDuration(uri),
    onSeek: seekTo,
    onRangeChange(newRange: TrimRange) {
      setRange(newRange);
      form.editDrafts({ clips: [clip], edit: (savedContent) => ({ ...savedContent, ...newRange }) });
    },
  };
  const fileClips = form.includedFiles.find((file) => file.clips.some(({ id }) => id === clip.id))?.clips ?? [clip];
  const fileDurationMs = getClipsDurationMs(fileClips);
  const maxDurationSec = getTrimLimitSec(getUntrimmedDurationMs(fileClips), form.maxDurationSec, form.job.maxSizeBytes);

  return (
    <>
      <SizedVideoView
        player={player}
        nativeControls={false}
        aspectRatio={take.width / take.height}
        maxWindowHeightFraction={MAX_WINDOW_HEIGHT_FRACTION}
        className="rounded-card"
      />
      <View className="flex-row items-center justify-between gap-3" style={{ direction: 'ltr' }}>
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          variant="primary"
          label={t(isPlaying ? 'common.action.pause' : 'common.action.play')}
          onPress={togglePlayback}
        />
        <Badge
          icon="time-outline"
          label={formatLengthOfLimit(fileDurationMs, maxDurationSec, t)}
          tone={exceedsDuration(fileDurationMs, maxDurationSec) ? 'danger' : 'neutral'}
          className="shrink"
        />
      </View>
      <TrimTimeline uri={uri} playheadMs={playheadMs} {...trimProps} />
      <TrimSteppers {...trimProps} />
    </>
  );
}

/** Trims the clips of the export, starting with the main one of `initialClips`. Each change is saved to its draft. */
export function TrimSheet({ form, initialClips, onClose }: FormSheetProps & { initialClips: Clip[] }) {
  const { t } = useI18n();
  const [clipId, setClipId] = useState(findMainClip(initialClips)?.id);
  const clip = form.clips.find(({ id }) => id === clipId) ?? form.previewClip;
  return (
    <Sheet title={t('exporting.trim.title')} onClose={onClose}>
      {form.clips.length > 1 && (
        <ChipRow>
          {form.clips.map(({ id, take }) => (
            <Chip key={id} role="radio" label={take.label} isSelected={id === clip?.id} onPress={() => setClipId(id)} />
          ))}
        </ChipRow>
      )}
      {clip && <ClipTrimmer key={clip.id} form={form} clip={clip} />}
      <Button label={t('common.action.done')} onPress={onClose} />
    </Sheet>
  );
}
