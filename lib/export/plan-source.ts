import { SECOND_MS } from '@/shared/units';

import type { Size } from './crop';
import type { VideoSource } from './plan';

/** Describes the file of `take`, which is at `uri`. */
export function toVideoSource(take: Size & { durationSec: number; sizeBytes: number }, uri: string): VideoSource {
  const { width, height, sizeBytes } = take;
  return { uri, width, height, sizeBytes, durationMs: Math.round(take.durationSec * SECOND_MS) };
}
