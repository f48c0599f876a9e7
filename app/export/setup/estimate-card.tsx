import { View } from 'react-native';

import { exceedsDuration, formatLengthOfLimit } from '@/app/export/length-label';
import { Badge, Card, Notice, ProgressBar, Text } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { getMaxSizeBytes } from '@/lib/check/file-check';
import type { JobEstimate } from '@/lib/export-job/estimate';
import { MEGABYTE } from '@/shared/units';

import type { OpenSheet } from './setup-sheets';
import type { ExportForm } from './use-export-form';

/** Rounds up to a whole megabyte, or to a tenth below 10 MB, so the figure stays an upper bound. */
function roundSizeUp(sizeBytes: number): number {
  const stepBytes = sizeBytes < 10 * MEGABYTE ? MEGABYTE / 10 : MEGABYTE;
  return Math.ceil(sizeBytes / stepBytes) * stepBytes;
}

interface EstimateCardProps {
  form: ExportForm;
  estimate: JobEstimate;
  onOpenSheet(sheet: OpenSheet): void;
}

export function EstimateCard({ form, estimate, onOpenSheet }: EstimateCardProps) {
  const { t, formatSize, formatError } = useI18n();
  if (estimate.kind === 'limitTooSmall') {
    const action = { label: t('exporting.job.changeSettings'), onPress: () => onOpenSheet({ name: 'fit' }) };
    return <Notice tone="danger" message={t('exporting.estimate.limitTooSmall')} action={action} />;
  }
  if (estimate.kind === 'tooLong') {
    const action = { label: t('exporting.trim.title'), onPress: () => onOpenSheet({ name: 'trim' }) };
    return <Notice tone="danger" message={formatError(estimate.error)} action={action} />;
  }

  const { maxSizeBytes, shortSide, durationMs, videoCount } = estimate;
  const briefLimitBytes = getMaxSizeBytes(form.setup.requirements);
  const limitBytes = Math.min(briefLimitBytes ?? Infinity, form.job.maxSizeBytes ?? Infinity);
  const fitsLimit = maxSizeBytes <= limitBytes;
  const size = formatSize(Math.min(roundSizeUp(maxSizeBytes), fitsLimit ? limitBytes : Infinity));
  const limitLabel =
    Number.isFinite(limitBytes) &&
    t(fitsLimit ? 'exporting.estimate.fits' : 'exporting.estimate.mayExceed', { limit: formatSize(limitBytes) });
  const tone = fitsLimit ? 'success' : 'warning';

  return (
    <Card className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="title" isTabular maxFontSizeMultiplier={1.5} className="shrink">
          {t('exporting.estimate.upTo', { size })}
          {videoCount > 1 && (
            <Text
              variant="secondary"
              color="textMuted"
              maxFontSizeMultiplier={1.5}
            >{` ${t('exporting.estimate.each')}`}</Text>
          )}
        </Text>
        {limitLabel && <Badge label={limitLabel} tone={tone} />}
      </View>
      {limitLabel && <ProgressBar label={limitLabel} fraction={maxSizeBytes / limitBytes} color={tone} />}
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text
          variant="secondary"
          color={exceedsDuration(durationMs, form.maxDurationSec) ? 'danger' : 'textMuted'}
          isTabular
          className="shrink"
        >
          {formatLengthOfLimit(durationMs, form.maxDurationSec, t)}
        </Text>
        <Text variant="secondary" color="textMuted" isTabular>{`${shortSide}p`}</Text>
      </View>
    </Card>
  );
}
