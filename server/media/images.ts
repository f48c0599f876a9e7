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

export interface StoredImage extends StoredFile {
  width: number;
  height: number;
}

async function encodeJpeg(sourcePath: string, maxSidePixels: number) {
  try {
    return await sharp(sourcePath, { limitInputPixels: PHOTO_LIMITS.maxPixelCount })
      .autoOrient()
      .resize(maxSidePixels, maxSidePixels, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: 82, progressive: true })
      .toBuffer({ resolveWithObject: true });
  } catch {
    throw new RefusalError({ code: 'invalid_image' });
  }
}

/** Receives a JPEG, PNG or WebP picture and stores it as an oriented, resized JPEG without metadata. */
export async function receiveImage(
  mediaStore: MediaStore,
  receiveUpload: ReceiveUpload,
  { maxSizeBytes, maxSidePixels }: ImageOptions,
): Promise<StoredImage> {
  const { file } = await receiveUpload({
    extension: 'upload',
    maxSizeBytes,
    sizeRefusal: { code: 'request_too_large' },
  });
  try {
    const { data, info } = await encodeJpeg(mediaStore.getPath(file.key), maxSidePixels);
    return { ...(await mediaStore.write(data, 'jpg')), width: info.width, height: info.height };
  } finally {
    await mediaStore.remove([file.key]);
  }
}
