import { Notice } from '@/components/ui';
import { listAttachments } from '@/db/attachments';
import type { ExportedFile } from '@/db/schema';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalQuery } from '@/hooks/use-local-data';
import { isVideo } from '@/lib/check/submissions';
import { sum } from '@/lib/math';
import { sumSizeBytes } from '@/lib/project/storage-usage';
import { MEGABYTE } from '@/shared/units';

/** Outlook and iCloud Mail take 20 MB of attachments, and Gmail 25 MB. */
const MAX_EMAIL_BYTES = 20 * MEGABYTE;

export const getTotalSizeBytes = (exportedFiles: readonly ExportedFile[]) =>
  sum(exportedFiles.map((file) => file.sizeBytes));

export function EmailHint({ exportedFiles }: { exportedFiles: readonly ExportedFile[] }) {
  const { t } = useI18n();
  // A project's attachments are sent with any of its videos.
  const projectIds = [...new Set(exportedFiles.filter(isVideo).map((file) => file.projectId))];
  const attachmentSizeBytes = useLocalQuery(['attachmentSizeBytes', ...projectIds], (database) =>
    sumSizeBytes(projectIds.flatMap((projectId) => listAttachments(database, projectId))),
  );
  if (getTotalSizeBytes(exportedFiles) + attachmentSizeBytes <= MAX_EMAIL_BYTES) return null;
  return <Notice tone="info" icon="mail-outline" message={t('exporting.history.tooLargeForEmail')} />;
}
