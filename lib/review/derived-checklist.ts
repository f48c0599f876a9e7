import type { ChecklistKind, Requirements } from '@/lib/requirements/requirements';
import { formatTimecode } from '@/shared/format';
import { SECOND_MS } from '@/shared/units';

export interface DerivedChecklistItem {
  kind: Exclude<ChecklistKind, 'custom'>;
  /** The value in no particular language. When it changes, the item's tick no longer applies. */
  label: string;
}

export const formatSeconds = (durationSec: number) => formatTimecode(durationSec * SECOND_MS);

function formatDurationRange({ minDurationSec, maxDurationSec }: Requirements): string {
  if (minDurationSec && maxDurationSec) return `${formatSeconds(minDurationSec)}–${formatSeconds(maxDurationSec)}`;
  if (maxDurationSec) return `≤ ${formatSeconds(maxDurationSec)}`;
  return minDurationSec ? `≥ ${formatSeconds(minDurationSec)}` : '';
}

/** Returns the checklist items that `requirements` imply. */
export function listDerivedItems(requirements: Requirements): DerivedChecklistItem[] {
  const { maxFileMB, ratios, subtitlesRequired } = requirements;
  const items: DerivedChecklistItem[] = [
    { kind: 'duration', label: formatDurationRange(requirements) },
    { kind: 'size', label: maxFileMB ? `≤ ${maxFileMB} MB` : '' },
    { kind: 'ratio', label: ratios.join(', ') },
    { kind: 'subtitle', label: subtitlesRequired ? 'CC' : '' },
  ];
  return items.filter(({ label }) => label !== '');
}
