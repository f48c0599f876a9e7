import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { Thumbnail } from '@/components/thumbnail';
import { Button, Notice, RowGroup, SegmentedControl, Sheet, SwitchRow } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { useServices } from '@/hooks/use-services';
import type { CoverTask } from '@/lib/export-job/export-job';
import { createId } from '@/lib/id';
import { TEMPORARY_DIRECTORY } from '@/lib/project/paths';
import { ASPECT_RATIOS, RATIOS } from '@/shared/ratio';

import { CoverFramePicker } from './cover-frame-picker';
import type { FormSheetProps } from './use-export-form';

const PREVIEW_HEIGHT = 200;
const RATIO_OPTIONS = RATIOS.map((ratio) => ({ value: ratio, label: ratio }));

/** Shows the engine's own rendering, because a thumbnail snaps to a key frame on Android. */
function CoverPreview({ cover: { clip, atMs, ratio, name, role } }: { cover: CoverTask }) {
  const { formatError } = useI18n();
  const { files, mediaEngine } = useServices();
  const request = { uri: files.getUri(clip.take.filePath), crop: clip.content.crop[ratio], atMs, ratio, name, role };
  const { data, error } = useQuery({
    queryKey: ['coverPreview', request],
    queryFn: ({ signal }) =>
      mediaEngine.renderCover({ ...request, outputPath: `${TEMPORARY_DIRECTORY}/${createId()}.jpg` }, { signal }),
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
  if (error) return <Notice tone="danger" message={formatError(error)} />;
  const aspectRatio = data ? data.width / data.height : ASPECT_RATIOS[ratio];
  return (
    <View className="items-center">
      <Thumbnail
        path={data?.path ?? null}
        fallbackIcon="image-outline"
        className="max-w-full rounded-card"
        style={{ width: PREVIEW_HEIGHT * aspectRatio, aspectRatio }}
      />
    </View>
  );
}

export function CoverSheet({ form, onClose, onEditName }: FormSheetProps & { onEditName(): void }) {
  const { options, naming, job, changeOptions } = form;
  const { t, formatFacts } = useI18n();

  function setCoverShowsName(coverShowsName: boolean) {
    changeOptions({ coverShowsName });
    if (coverShowsName && naming.performerName === '') onEditName();
  }

  return (
    <Sheet title={t('exporting.cover.title')} onClose={onClose}>
      {job.cover && (
        <>
          <CoverPreview cover={job.cover} />
          <CoverFramePicker form={form} clip={job.cover.clip} hasStepper />
          <SegmentedControl
            label={t('exporting.check.line.ratio')}
            options={RATIO_OPTIONS}
            value={options.coverRatio}
            onChange={(coverRatio) => changeOptions({ coverRatio })}
          />
        </>
      )}
      <RowGroup>
        {options.hasCover && (
          <SwitchRow
            title={t('exporting.cover.showName')}
            subtitle={formatFacts([naming.performerName, naming.role])}
            value={options.coverShowsName}
            onChange={setCoverShowsName}
          />
        )}
        <SwitchRow
          title={t('exporting.cover.include')}
          value={options.hasCover}
          onChange={(hasCover) => changeOptions({ hasCover })}
        />
      </RowGroup>
      <Button label={t('common.action.done')} onPress={onClose} />
    </Sheet>
  );
}
