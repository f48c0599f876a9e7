import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { UserError } from '@/lib/user-error';
import { PHOTO_LIMITS } from '@/shared/input-limits';
import { MEGABYTE } from '@/shared/units';

import type { PhotoConverter } from './types';

const createTooLargeError = (name: string) =>
  new UserError('common.error.photoTooLarge', {
    name,
    maxMegabytes: PHOTO_LIMITS.maxSizeBytes / MEGABYTE,
    maxMegapixels: PHOTO_LIMITS.maxPixelCount / 1_000_000,
  });

export const photoConverter: PhotoConverter = {
  async convertToJpeg({ uri, name, sizeBytes }, { maxSide, quality }) {
    if (sizeBytes > PHOTO_LIMITS.maxSizeBytes) throw createTooLargeError(name);
    const context = ImageManipulator.manipulate(uri);
    try {
      const original = await context.renderAsync().catch((cause: unknown) => {
        throw new UserError('common.error.photoUnreadable', { name }, { cause });
      });
      const { width, height } = original;
      original.release();
      if (width * height > PHOTO_LIMITS.maxPixelCount) throw createTooLargeError(name);
      if (Math.max(width, height) > maxSide) context.resize(width >= height ? { width: maxSide } : { height: maxSide });
      const image = await context.renderAsync();
      return await image.saveAsync({ format: SaveFormat.JPEG, compress: quality }).finally(() => image.release());
    } finally {
      context.release();
    }
  },
};
