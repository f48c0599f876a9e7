import sharp from 'sharp';

import { RefusalError } from '@/server/http/refusal-error';
import { PHOTO_LIMITS } from '@/shared/input-limits';

import type { MediaStore, StoredFile } from './media-store';
import type { ReceiveUpload } from './receive-upload';

// Uploads are untrusted, so no decoder beyond these three may see them.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });
// The cache would keep deleted uploads open.
sharp.cache(false);

interface ImageOptions {
  maxSizeBytes: number;
  maxSidePixels: number;
}

async function encodeJpeg(sourcePath: string, maxSidePixels: number): Promise<Buffer> {
  try {
    return await sharp(sourcePath, { limitInputPixels: PHOTO_LIMITS.maxPixelCount })
      .autoOrient()
      .resize(maxSidePixels, maxSidePixels, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: 82, progressive: true })
      .toBuffer();
  } catch {
    throw new RefusalError({ code: 'invalid_image' });
  }
}

/** Receives a JPEG, PNG or WebP picture and stores it as an oriented, resized JPEG without metadata. */
export async function receiveImage(
  mediaStore: MediaStore,
  receiveUpload: ReceiveUpload,
  { maxSizeBytes, maxSidePixels }: ImageOptions,
): Promise<StoredFile> {
  const { file } = await receiveUpload({
    extension: 'upload',
    maxSizeBytes,
    sizeRefusal: { code: 'request_too_large' },
  });
  try {
    return await mediaStore.write(await encodeJpeg(mediaStore.getPath(file.key), maxSidePixels), 'jpg');
  } finally {
    await mediaStore.remove([file.key]);
  }
}
