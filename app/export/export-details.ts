import type { ExportedFile } from '@/db/schema';
import type { I18n } from '@/hooks/use-i18n';
import { isVideo } from '@/lib/check/submissions';
import { formatTimecode } from '@/shared/format';

export const getPicturePath = (file: ExportedFile) => (isVideo(file) ? file.thumbnailPath : file.path);

/** Returns the ratio, length and size, such as "16:9 · 1:48 · 84.2 MB". */
export function formatExportDetails(file: ExportedFile, { t, formatSize, formatFacts }: I18n): string {
  const shape = isVideo(file) ? [file.ratio, formatTimecode(file.durationMs)] : [t('exporting.cover.title')];
  return formatFacts([...shape, formatSize(file.sizeBytes), file.subtitlePath && 'SRT']);
}
