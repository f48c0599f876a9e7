import type { I18n } from '@/hooks/use-i18n';
import { formatTimecode } from '@/shared/format';
import { SECOND_MS } from '@/shared/units';

export const exceedsDuration = (durationMs: number, maxDurationSec: number | null) =>
  durationMs > (maxDurationSec ?? Infinity) * SECOND_MS;

/** Formats `durationMs`. A length over the limit is rounded up, so that it never reads as equal to the limit. */
export function formatLength(durationMs: number, maxDurationSec: number | null): string {
  const roundedUpMs = Math.ceil(durationMs / SECOND_MS) * SECOND_MS;
  return formatTimecode(exceedsDuration(durationMs, maxDurationSec) ? roundedUpMs : durationMs);
}

export function formatLengthOfLimit(durationMs: number, maxDurationSec: number | null, t: I18n['t']): string {
  const length = formatLength(durationMs, maxDurationSec);
  if (maxDurationSec === null) return length;
  return t('exporting.estimate.lengthOfLimit', { length, limit: formatTimecode(maxDurationSec * SECOND_MS) });
}
