import { View } from 'react-native';

import { ProgressRing } from '@/app/export/progress-ring';
import { Thumbnail } from '@/components/thumbnail';
import { Icon, Text, ThemeScope } from '@/components/ui';
import { useAnnouncement, useProgressAnnouncement } from '@/hooks/use-announcement';
import { useI18n, type I18n } from '@/hooks/use-i18n';
import { getJobFraction } from '@/lib/export-job/job-progress';

import type { JobState } from './use-export-job';

const RING_SIZE = 132;
const RING_COLORS = { running: 'accent', finished: 'success', stopped: 'warning' } as const;
/** A running job never reads as complete. */
const MAX_RUNNING_FRACTION = 0.99;

function describeJob({ status, error, finishedFiles }: JobState, { t, formatError }: I18n) {
  const count = finishedFiles.length;
  switch (status) {
    case 'running':
      return { title: t('exporting.job.running'), message: t('exporting.job.keepOpen') };
    case 'finished':
      return { title: t('exporting.job.finished', { count }), message: t('exporting.job.finishedMessage') };
    case 'stopped': {
      const sentences = [error ? formatError(error) : '', count > 0 ? t('exporting.job.keptFiles') : ''];
      return { title: t('exporting.job.stopped'), message: sentences.join(' ').trim() };
    }
  }
}

/** The job's state, around a frame of the take that it exports. */
export function JobSummary({ state }: { state: JobState }) {
  const i18n = useI18n();
  const { status, error, files } = state;
  const { title, message } = describeJob(state, i18n);
  const isRunning = status === 'running';
  const fraction = Math.min(getJobFraction(files), isRunning ? MAX_RUNNING_FRACTION : 1);
  useProgressAnnouncement(isRunning ? title : undefined, fraction);
  useAnnouncement(isRunning ? undefined : `${title}. ${message}`);
  return (
    <ThemeScope colorScheme="dark" className="grow">
      <View className="grow items-center justify-center gap-2 rounded-sheet bg-featured p-4">
        <View className="items-center">
          <ProgressRing size={RING_SIZE} fraction={fraction} color={RING_COLORS[status]}>
            <Thumbnail path={files[0]?.clip?.take.thumbnailPath ?? null} className="h-[108px] w-[108px] rounded-full" />
          </ProgressRing>
          <View className="-mt-6 min-h-10 min-w-10 items-center justify-center rounded-full bg-featured">
            {isRunning ? (
              <Text variant="headline" weight="bold" isTabular maxFontSizeMultiplier={1.3} className="px-3">
                {i18n.formatPercent(fraction)}
              </Text>
            ) : (
              <Icon
                name={status === 'finished' ? 'checkmark-circle' : 'alert-circle'}
                size={36}
                color={RING_COLORS[status]}
              />
            )}
          </View>
        </View>
        <View role={error ? 'alert' : undefined} className="gap-1 self-stretch">
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.5} className="text-center">
            {title}
          </Text>
          <Text variant="secondary" color="textMuted" className="text-center">
            {message}
          </Text>
        </View>
      </View>
    </ThemeScope>
  );
}
