import type { IconName } from '@/components/ui';
import type { ChecklistItem } from '@/db/schema';
import type { I18n } from '@/hooks/use-i18n';
import { getDeadlineInstant } from '@/lib/requirements/deadline';
import type { Deadline } from '@/lib/requirements/requirements';
import { formatSeconds } from '@/lib/review/derived-checklist';
import { formatUtcOffset, isInOtherTimeZone, toWallClockDate } from '@/lib/review/field-input';
import type { ReviewField, ReviewValues } from '@/lib/review/review-values';
import { MEGABYTE } from '@/shared/units';

export const FIELD_ICONS: Record<ReviewField, IconName> = {
  title: 'film-outline',
  role: 'person-outline',
  deadline: 'calendar-outline',
  framing: 'scan-outline',
  maxFileMB: 'document-outline',
  ratios: 'phone-landscape-outline',
  maxDurationSec: 'timer-outline',
  minDurationSec: 'hourglass-outline',
  subtitlesRequired: 'chatbox-ellipses-outline',
  fileNameRule: 'pricetag-outline',
  requiredFiles: 'documents-outline',
  submitTo: 'paper-plane-outline',
};

/** Returns '' for a field without a value. */
export function formatFieldValue(field: ReviewField, values: ReviewValues, i18n: I18n): string {
  const { t } = i18n;
  switch (field) {
    case 'deadline':
      return values.deadline ? i18n.formatDeadline(values.deadline) : '';
    case 'framing':
      return values.framing ? t(`common.framing.${values.framing}`) : '';
    case 'maxFileMB':
      return values.maxFileMB ? i18n.formatSize(values.maxFileMB * MEGABYTE) : '';
    case 'ratios':
      return values.ratios.join(', ');
    case 'maxDurationSec':
    case 'minDurationSec':
      return values[field] ? formatSeconds(values[field]) : '';
    case 'subtitlesRequired':
      return values.subtitlesRequired ? t('brief.edit.required') : '';
    case 'requiredFiles':
      return values.requiredFiles.map(({ kind, label }) => label || t(`common.takeKind.${kind}`)).join(', ');
    default:
      return values[field] ?? '';
  }
}

/** Returns the brief's time beside the user's, or null where the two are the same. */
export function formatTimeZoneNote(deadline: Deadline | null, i18n: I18n, zoneName?: string | null): string | null {
  if (!deadline || deadline.utcOffsetMinutes === null || !isInOtherTimeZone(deadline)) return null;
  const [briefDate, localDate] = [toWallClockDate(deadline), getDeadlineInstant(deadline)];
  const format = briefDate.getDate() === localDate.getDate() ? i18n.formatTime : i18n.formatDateTime;
  return i18n.t('brief.deadline.localTime', {
    briefTime: format(briefDate),
    zone: zoneName ?? formatUtcOffset(deadline.utcOffsetMinutes),
    localTime: format(localDate),
  });
}

/** Returns the item's text. A derived item is worded from `values`, so it follows the app's language. */
export function formatChecklistItem({ kind, label }: ChecklistItem, values: ReviewValues, i18n: I18n): string {
  const { t } = i18n;
  const formatValue = (field: ReviewField) => formatFieldValue(field, values, i18n);
  switch (kind) {
    case 'duration': {
      const [min, max] = [formatValue('minDurationSec'), formatValue('maxDurationSec')];
      if (min && max) return t('brief.checklist.durationRange', { min, max });
      return max ? t('brief.checklist.maxDuration', { max }) : t('brief.checklist.minDuration', { min });
    }
    case 'size':
      return t('brief.checklist.size', { size: formatValue('maxFileMB') });
    case 'ratio':
      return t('brief.checklist.ratio', { ratios: formatValue('ratios') });
    case 'subtitle':
      return t('brief.field.subtitlesRequired');
    case 'custom':
      return label;
  }
}
