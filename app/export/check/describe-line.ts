import { exceedsDuration, formatLength } from '@/app/export/length-label';
import type { I18n } from '@/hooks/use-i18n';
import type { CheckLine } from '@/lib/check/check-types';
import { getMaxSizeBytes } from '@/lib/check/file-check';
import { getDeadlineInstant } from '@/lib/requirements/deadline';
import type { Requirements } from '@/lib/requirements/requirements';
import { formatTimecode } from '@/shared/format';
import { MEGABYTE, SECOND_MS } from '@/shared/units';

type LineOf<Kind> = Extract<CheckLine, { kind: Kind }>;

const SIZE_STEP_BYTES = MEGABYTE / 10;

function describeDuration({ durationMs, status }: LineOf<'duration'>, requirements: Requirements, { t }: I18n): string {
  if (durationMs === null) return t('exporting.files.noTake');
  const { maxDurationSec, minDurationSec } = requirements;
  const value = formatLength(durationMs, maxDurationSec);
  const showsMinimum = (status === 'warn' || maxDurationSec === null) && !exceedsDuration(durationMs, maxDurationSec);
  if (minDurationSec !== null && showsMinimum) {
    return t('exporting.check.withMinimum', { value, limit: formatTimecode(minDurationSec * SECOND_MS) });
  }
  if (maxDurationSec === null) return t('exporting.check.withoutLimit', { value });
  return t('exporting.check.withLimit', { value, limit: formatTimecode(maxDurationSec * SECOND_MS) });
}

function describeSize({ sizeBytes, status }: LineOf<'size'>, requirements: Requirements, i18n: I18n): string {
  const { t, formatSize } = i18n;
  // A size over the limit is rounded up, so that it never reads as equal to the limit.
  const formatValue = (bytes: number) =>
    formatSize(status === 'fail' ? Math.ceil(bytes / SIZE_STEP_BYTES) * SIZE_STEP_BYTES : bytes);
  const value = sizeBytes === null ? t('exporting.check.notExported') : formatValue(sizeBytes);
  const limitBytes = getMaxSizeBytes(requirements);
  if (limitBytes === null) return t('exporting.check.withoutLimit', { value });
  return t('exporting.check.withLimit', { value, limit: formatSize(limitBytes) });
}

function describeRatio({ exportedRatios, status }: LineOf<'ratio'>, requirements: Requirements, { t }: I18n): string {
  const value =
    exportedRatios.length > 0
      ? t('exporting.check.exported', { ratios: exportedRatios.join(', ') })
      : t('exporting.check.notExported');
  if (status === 'pass' || requirements.ratios.length === 0) return value;
  return t('exporting.check.withRequested', { value, requested: requirements.ratios.join(', ') });
}

/** Returns the measured value and the limit of `line`, as the user reads them. */
export function describeLine(line: CheckLine, requirements: Requirements, now: Date, i18n: I18n): string {
  const { t } = i18n;
  const { deadline } = requirements;
  switch (line.kind) {
    case 'duration':
      return describeDuration(line, requirements, i18n);
    case 'size':
      return describeSize(line, requirements, i18n);
    case 'ratio':
      return describeRatio(line, requirements, i18n);
    case 'subtitles':
      if (line.subtitles !== 'none') return t(`exporting.subtitles.${line.subtitles}`);
      return t(line.status === 'pass' ? 'exporting.subtitles.notAsked' : 'exporting.subtitles.missing');
    case 'deadline':
      if (!deadline) return t('projects.noDeadline');
      return i18n.formatFacts([i18n.formatTimeLeft(getDeadlineInstant(deadline), now), i18n.formatDeadline(deadline)]);
    case 'item':
      if (line.isMeasured) return t('exporting.check.itemMeasured');
      return t(line.item.done ? 'exporting.check.itemTicked' : 'exporting.check.itemOpen');
  }
}
