import type { SubtitleCue } from '@/lib/draft/draft';
import { toSafeBaseName } from '@/lib/file-name/safe-file-name';
import { createId } from '@/lib/id';
import { TEMPORARY_DIRECTORY } from '@/lib/project/paths';
import {
  assertSubtitleFileSize,
  formatSubtitleFile,
  parseSubtitleFile,
  SUBTITLE_MIME_TYPES,
  type SubtitleFormat,
} from '@/lib/subtitles/subtitle-file';
import type { Services } from '@/services/services';

/** Returns the cues of the file that the user picks, or null if they pick none. */
export async function pickSubtitleCues({ pickers, files }: Services, lang: string): Promise<SubtitleCue[] | null> {
  // Neither system has a dependable MIME type for SRT.
  const [file] = await pickers.pickDocuments({ mimeTypes: ['*/*'] });
  if (!file) return null;
  try {
    assertSubtitleFileSize(file.sizeBytes);
    return parseSubtitleFile(await files.readBytes(file.uri), lang);
  } finally {
    pickers.discard(file);
  }
}

export async function shareSubtitleFile(
  { files, sharing }: Services,
  cues: readonly SubtitleCue[],
  baseName: string,
  format: SubtitleFormat,
): Promise<void> {
  const path = `${TEMPORARY_DIRECTORY}/${createId()}.${format}`;
  const name = `${toSafeBaseName(baseName)}.${format}`;
  try {
    await files.writeBytes(path, formatSubtitleFile(cues, format));
    await sharing.shareFiles([{ path, name, mimeType: SUBTITLE_MIME_TYPES[format] }]);
  } finally {
    await files.remove(path);
  }
}
