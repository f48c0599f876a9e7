import { View } from 'react-native';

import { RatioThumbnail } from '@/app/export/ratio-thumbnail';
import { toWrappableName } from '@/lib/file-name/wrappable-name';
import { Icon, ProgressBar, Text } from '@/components/ui';
import type { ExportedFile } from '@/db/schema';
import { useI18n, type I18n } from '@/hooks/use-i18n';
import type { FileProgress } from '@/lib/export-job/job-progress';
import { ASPECT_RATIOS } from '@/shared/ratio';
import { MINUTE_MS, SECOND_MS } from '@/shared/units';

function formatRemainingTime(remainingMs: number, t: I18n['t']): string {
  if (remainingMs >= MINUTE_MS) return t('common.timeLeft.minutes', { count: Math.round(remainingMs / MINUTE_MS) });
  return t('exporting.job.secondsLeft', { count: Math.max(1, Math.round(remainingMs / SECOND_MS)) });
}

interface JobFileRowProps {
  file: FileProgress;
  finishedFile: ExportedFile | undefined;
  isRunning: boolean;
}

export function JobFileRow({ file, finishedFile, isRunning }: JobFileRowProps) {
  const { t, formatSize, formatFacts } = useI18n();
  const { fileName, ratio, stage, remainingMs } = file;
  const isActive = stage !== 'waiting' && stage !== 'finished';
  const status = isRunning && stage !== 'finished' ? t(`exporting.job.stage.${stage}`) : t('exporting.job.notExported');
  const shape = file.isCover ? t('exporting.cover.title') : ratio;
  const finishedPath = file.isCover ? finishedFile?.path : finishedFile?.thumbnailPath;
  return (
    <View className="flex-row items-center gap-3 p-3">
      <RatioThumbnail path={finishedPath ?? file.clip?.take.thumbnailPath ?? null} aspectRatio={ASPECT_RATIOS[ratio]} />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text weight="semibold" isTabular className="shrink">
            {formatFacts([shape, finishedFile ? formatSize(finishedFile.sizeBytes) : status])}
          </Text>
          {isActive && remainingMs !== null && (
            <Text variant="secondary" color="textMuted" isTabular className="shrink">
              {formatRemainingTime(remainingMs, t)}
            </Text>
          )}
        </View>
        {isActive && <ProgressBar label={fileName} fraction={file.fraction} />}
        <Text variant="secondary" color="textMuted" className="max-w-full self-start">
          {toWrappableName(fileName)}
        </Text>
      </View>
      {finishedFile && <Icon name="checkmark-circle" size={24} color="success" />}
    </View>
  );
}
