import { FramePicker, FrameStepper, useFrameDuration } from '@/components/trim-timeline';
import { useI18n } from '@/hooks/use-i18n';
import { useServices } from '@/hooks/use-services';
import type { Clip } from '@/lib/export-job/clips';
import { getCoverTimeMs } from '@/lib/export-job/export-job';
import { getLastKeptMs } from '@/lib/export-job/frame-time';

import type { ExportForm } from './use-export-form';

export function CoverFramePicker({ form, clip, hasStepper }: { form: ExportForm; clip: Clip; hasStepper?: boolean }) {
  const { t } = useI18n();
  const uri = useServices().files.getUri(clip.take.filePath);
  const time = {
    label: t('exporting.cover.frame'),
    frameDurationMs: useFrameDuration(uri),
    valueMs: getCoverTimeMs(clip.content, form.options.coverAtMs),
    minMs: clip.content.trimInMs,
    maxMs: getLastKeptMs(clip.content.trimOutMs),
    onChange: (coverAtMs: number) => form.changeOptions({ coverAtMs, hasCover: true }),
  };
  return (
    <>
      <FramePicker uri={uri} {...time} />
      {hasStepper && <FrameStepper {...time} />}
    </>
  );
}
