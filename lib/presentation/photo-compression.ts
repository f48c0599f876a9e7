export interface JpegEncoding {
  maxSide: number;
  quality: number;
}

/** A presentation has at most ten photos, and this leaves a 5 MB PDF room for its fonts. */
export const MAX_PHOTO_SIZE_BYTES = 440_000;

const BEST_ENCODING = { maxSide: 2000, quality: 0.8 };
const SMALLER_ENCODINGS = [
  { maxSide: 1600, quality: 0.75 },
  { maxSide: 1300, quality: 0.65 },
  { maxSide: 900, quality: 0.55 },
];

/** Calls `encode` with ever smaller encodings until its result fits MAX_PHOTO_SIZE_BYTES, and returns the last result. */
export async function compressPhoto<Result extends { sizeBytes: number }>(
  encode: (encoding: JpegEncoding) => Promise<Result>,
): Promise<Result> {
  let result = await encode(BEST_ENCODING);
  for (const encoding of SMALLER_ENCODINGS) {
    if (result.sizeBytes <= MAX_PHOTO_SIZE_BYTES) break;
    result = await encode(encoding);
  }
  return result;
}
