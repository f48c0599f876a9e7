import type { ExportedFile } from '@/db/schema';
import { isVideo } from '@/lib/check/submissions';
import { findUnusedFileName, splitFileName } from '@/lib/file-name/safe-file-name';
import { SUBTITLE_MIME_TYPES } from '@/lib/subtitles/subtitle-file';
import type { OutgoingFile } from '@/services/sharing/types';

/** Returns every file that goes out when `exportedFiles` are shared or saved to a directory, each under its own name. */
export function listFilesToSend(
  exportedFiles: readonly ExportedFile[],
  attachments: readonly OutgoingFile[],
): OutgoingFile[] {
  const outgoingFiles: OutgoingFile[] = [];

  function addFile(file: OutgoingFile): string {
    const usedNames = outgoingFiles.map(({ name }) => name);
    const name = findUnusedFileName(file.name, usedNames);
    outgoingFiles.push({ ...file, name });
    return name;
  }

  for (const exportedFile of exportedFiles) {
    const { baseName } = splitFileName(addFile(toOutgoingFile(exportedFile)));
    const { subtitlePath } = exportedFile;
    if (subtitlePath) addFile({ path: subtitlePath, name: `${baseName}.srt`, mimeType: SUBTITLE_MIME_TYPES.srt });
  }
  for (const attachment of attachments) addFile(attachment);
  return outgoingFiles;
}

export function toOutgoingFile(exportedFile: ExportedFile): OutgoingFile {
  const mimeType = isVideo(exportedFile) ? 'video/mp4' : 'image/jpeg';
  return { path: exportedFile.path, name: exportedFile.fileName, mimeType };
}
