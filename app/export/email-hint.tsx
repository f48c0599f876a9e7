import { Notice } from '@/components/ui';
import type { ExportedFile } from '@/db/schema';
import { useI18n } from '@/hooks/use-i18n';
import { sum } from '@/lib/math';
import { MEGABYTE } from '@/shared/units';

/** Outlook and iCloud Mail take 20 MB of attachments, and Gmail 25 MB. */
const MAX_EMAIL_BYTES = 20 * MEGABYTE;

export const getTotalSizeBytes = (exportedFiles: readonly ExportedFile[]) =>
  sum(exportedFiles.map((file) => file.sizeBytes));

export function EmailHint({ exportedFiles }: { exportedFiles: readonly ExportedFile[] }) {
  const { t } = useI18n();
  if (getTotalSizeBytes(exportedFiles) <= MAX_EMAIL_BYTES) return null;
  return <Notice tone="info" icon="mail-outline" message={t('exporting.history.tooLargeForEmail')} />;
}
