import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import type { FileStore } from '@/services/core/file-store';

import { THUMBNAIL_MAX_SIDE, THUMBNAIL_QUALITY, type Thumbnails } from './types';

/** expo-video-thumbnails returns the frame at the video's full size, so it is reduced afterwards. */
async function createThumbnail(videoUri: string, atMs: number): Promise<string> {
  const { uri, width, height } = await getThumbnailAsync(videoUri, {
    time: Math.round(atMs),
    quality: THUMBNAIL_QUALITY,
  });
  if (Math.max(width, height) <= THUMBNAIL_MAX_SIDE) return uri;
  const context = ImageManipulator.manipulate(uri);
  try {
    context.resize(width >= height ? { width: THUMBNAIL_MAX_SIDE } : { height: THUMBNAIL_MAX_SIDE });
    const image = await context.renderAsync();
    const saving = image.saveAsync({ format: SaveFormat.JPEG, compress: THUMBNAIL_QUALITY });
    return (await saving.finally(() => image.release())).uri;
  } finally {
    context.release();
    new File(uri).delete();
  }
}

export const createPhoneThumbnails = (files: FileStore): Thumbnails => ({
  create: createThumbnail,
  async save(videoUri, atMs, outputPath) {
    const uri = await createThumbnail(videoUri, atMs);
    await files.importFile(uri, outputPath).finally(() => new File(uri).delete());
  },
});
