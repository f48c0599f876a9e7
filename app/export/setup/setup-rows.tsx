import { getFileLabel } from '@/app/export/file-label';
import { toWrappableName } from '@/lib/file-name/wrappable-name';
import { Thumbnail } from '@/components/thumbnail';
import { Icon, ListRow, RowGroup, Section } from '@/components/ui';
import { useI18n, type I18n } from '@/hooks/use-i18n';
import { findMainClip, getClipsDurationMs, getUntrimmedDurationMs } from '@/lib/export-job/clips';
import { listJoinedCues } from '@/lib/export-job/draft-edits';
import type { SetupFile } from '@/lib/export-job/export-setup';
import { formatTimecode } from '@/shared/format';

import { getFraming } from './framing-sheet';
import type { OpenSheet } from './setup-sheets';
import type { ExportForm } from './use-export-form';

interface RowsProps {
  form: ExportForm;
  onOpenSheet(sheet: OpenSheet): void;
}

function describeSubtitles({ clips, options, setup }: ExportForm, { t, formatFacts }: I18n) {
  const hasCues = listJoinedCues(clips.map((clip) => clip.content)).length > 0;
  const outputs = [
    ...(hasCues && options.burnsInSubtitles ? [t('exporting.subtitles.burntIn')] : []),
    ...(hasCues && options.writesSubtitleFile ? [t('exporting.subtitles.file')] : []),
  ];
  if (outputs.length > 0) return { text: formatFacts(outputs), isMissing: false };
  const isMissing = setup.requirements.subtitlesRequired;
  return { text: t(isMissing ? 'exporting.subtitles.missing' : 'exporting.subtitles.notAsked'), isMissing };
}

function describeFraming({ previewClip, options }: ExportForm, t: I18n['t']): string {
  const [framing = 'fill', ...others] = new Set(
    previewClip && options.ratios.map((ratio) => getFraming(previewClip, ratio)),
  );
  return t(`exporting.framing.${others.length > 0 ? 'mixed' : framing}`);
}

const WARNING_ICON = <Icon name="alert-circle" size={22} color="warning" />;

export function OptionRows({ form, onOpenSheet }: RowsProps) {
  const i18n = useI18n();
  const { t, formatSize, formatFacts } = i18n;
  const { options, job, clips } = form;
  const fitLabel = t(`exporting.fit.${options.sizeTarget.kind}`);
  const fileName = job.videos[0]?.outputs[0]?.fileName ?? job.cover?.fileName;
  const subtitles = describeSubtitles(form, i18n);
  const trimmedLength = formatTimecode(getClipsDurationMs(clips));
  const fullLength = formatTimecode(getUntrimmedDurationMs(clips));
  return (
    <RowGroup>
      <ListRow
        icon="resize-outline"
        title={t('exporting.fit.title')}
        subtitle={formatFacts([fitLabel, job.maxSizeBytes !== null && formatSize(job.maxSizeBytes)])}
        onPress={() => onOpenSheet({ name: 'fit' })}
      />
      <ListRow
        icon="pricetag-outline"
        title={t('exporting.name.title')}
        subtitle={fileName && toWrappableName(fileName)}
        onPress={() => onOpenSheet({ name: 'name' })}
      />
      <ListRow
        icon="cut-outline"
        title={t('exporting.trim.title')}
        subtitle={t('exporting.trim.kept', { trimmedLength, fullLength })}
        onPress={() => onOpenSheet({ name: 'trim' })}
      />
      <ListRow
        icon="chatbox-outline"
        title={t('exporting.subtitles.title')}
        subtitle={subtitles.text}
        trailing={subtitles.isMissing ? WARNING_ICON : undefined}
        onPress={() => onOpenSheet({ name: 'subtitles' })}
      />
      <ListRow
        icon="crop-outline"
        title={t('exporting.framing.title')}
        subtitle={describeFraming(form, t)}
        onPress={() => onOpenSheet({ name: 'framing' })}
      />
      <ListRow
        icon="image-outline"
        title={t('exporting.cover.title')}
        subtitle={job.cover ? formatFacts([job.cover.ratio, formatTimecode(job.cover.atMs)]) : t('exporting.cover.off')}
        onPress={() => onOpenSheet({ name: 'cover' })}
      />
    </RowGroup>
  );
}

export function FileRows({ form: { setup, options }, onOpenSheet }: RowsProps) {
  const { t, formatFacts } = useI18n();

  function describeFile({ id, clips }: SetupFile): string {
    if (clips.length === 0) return t('exporting.files.noTake');
    if (options.skippedFileIds.includes(id)) return t('exporting.files.skipped');
    return formatFacts([clips.map((clip) => clip.take.label).join(' + '), formatTimecode(getClipsDurationMs(clips))]);
  }

  return (
    <Section title={t('exporting.files.title')}>
      <RowGroup>
        {setup.files.map((file) => (
          <ListRow
            key={file.id}
            title={getFileLabel(file, t)}
            subtitle={describeFile(file)}
            leading={
              <Thumbnail
                path={findMainClip(file.clips)?.take.thumbnailPath ?? null}
                className="h-9 w-9 rounded-[10px]"
              />
            }
            trailing={file.clips.length === 0 ? WARNING_ICON : undefined}
            onPress={() => onOpenSheet({ name: 'file', requiredFileId: file.id })}
          />
        ))}
        <ListRow
          icon="add"
          title={t('exporting.files.add')}
          trailing={null}
          onPress={() => onOpenSheet({ name: 'newFile' })}
        />
      </RowGroup>
    </Section>
  );
}
