import { Button, Deferred, Header, Screen, Section, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useI18n, type I18n } from '@/hooks/use-i18n';
import { estimateJob } from '@/lib/export-job/estimate';
import type { ExportJob } from '@/lib/export-job/export-job';
import { isNamingIncomplete } from '@/lib/file-name/export-names';

import { CoverFramePicker } from './cover-frame-picker';
import { EstimateCard } from './estimate-card';
import { RatioPicker } from './ratio-picker';
import { SetupNotices } from './setup-notices';
import { FileRows, OptionRows } from './setup-rows';
import { SetupSheet, type OpenSheet } from './setup-sheets';
import type { ExportForm } from './use-export-form';
import { usePreviewTracking } from './use-preview-tracking';

function getStartLabel({ videos, cover }: ExportJob, t: I18n['t']): string {
  const count = videos.flatMap((task) => task.outputs).length;
  if (count === 0) return t(cover ? 'exporting.start.cover' : 'exporting.title');
  return t(cover ? 'exporting.start.videosAndCover' : 'exporting.start.videos', { count });
}

interface SetupViewProps {
  form: ExportForm;
  openSheet: OpenSheet | null;
  onOpenSheetChange(sheet: OpenSheet | null): void;
  onStart(): void;
}

/** The Export screen before a job starts. */
export function SetupView({ form, openSheet, onOpenSheetChange, onStart }: SetupViewProps) {
  const { options, job, previewClip } = form;
  const { t } = useI18n();
  const estimate = estimateJob(job);
  const croppedRatios = job.cover ? [...options.ratios, job.cover.ratio] : options.ratios;
  const isTracking = usePreviewTracking(previewClip, croppedRatios);
  const needsName = isNamingIncomplete(form.naming) && form.includedFiles.some((file) => file.customName === null);
  useAnnouncement(isTracking ? t('exporting.job.stage.tracking') : undefined);

  const startButton = (
    <Button
      label={getStartLabel(job, t)}
      disabled={estimate ? estimate.kind !== 'fits' : !job.cover}
      onPress={needsName ? () => onOpenSheetChange({ name: 'nameThenExport' }) : onStart}
    />
  );
  const trackingStatus = isTracking && (
    <Text variant="secondary" color="accentText" className="shrink">
      {t('exporting.job.stage.tracking')}
    </Text>
  );

  return (
    <Screen header={<Header title={t('exporting.title')} />} footer={startButton}>
      <SetupNotices form={form} />
      <Deferred>
        {previewClip && (
          <>
            <Section title={t('exporting.versions')} trailing={trackingStatus}>
              <RatioPicker form={form} clip={previewClip} />
            </Section>
            {options.hasCover && (
              <Section title={t('exporting.cover.frame')}>
                <CoverFramePicker form={form} clip={previewClip} />
              </Section>
            )}
            {estimate && <EstimateCard form={form} estimate={estimate} onOpenSheet={onOpenSheetChange} />}
          </>
        )}
        <FileRows form={form} onOpenSheet={onOpenSheetChange} />
        {previewClip && <OptionRows form={form} onOpenSheet={onOpenSheetChange} />}
      </Deferred>
      {openSheet && <SetupSheet form={form} sheet={openSheet} onChange={onOpenSheetChange} onStart={onStart} />}
    </Screen>
  );
}
