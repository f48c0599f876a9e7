import { downloadFile } from '@/dev/preview/stand-ins/core/browser-blobs';
import type { CoreServices } from '@/services/core/types';
import type { OutgoingFile, SharingServices } from '@/services/sharing/types';

/** The browser's downloads stand in for the share sheet, the gallery and a directory. */
export function createBrowserSharingServices({ files }: CoreServices): SharingServices {
  async function downloadFiles(outgoingFiles: OutgoingFile[]): Promise<void> {
    for (const { path, name } of outgoingFiles) downloadFile(files.getUri(path), name);
  }
  return { sharing: { shareFiles: downloadFiles, saveToGallery: downloadFiles, saveToDirectory: downloadFiles } };
}
