import { open } from 'node:fs/promises';

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
/** Two values of a box's 32-bit size field have a meaning of their own. */
const SIZE_TO_END_OF_FILE = 0;
const SIZE_IN_LARGE_HEADER = 1;
/** Bounds the work on one file. Five minutes of video with a fragment per frame stay below it. */
const MAX_BOX_COUNT = 50_000;

/** Returns whether the top-level MP4 boxes end exactly where the file does. mediabunny tolerates a truncated file. */
export async function hasCompleteBoxes(filePath: string): Promise<boolean> {
  const file = await open(filePath);
  try {
    const { size: fileSizeBytes } = await file.stat();
    let offset = 0;
    for (let boxCount = 0; offset < fileSizeBytes && boxCount < MAX_BOX_COUNT; boxCount++) {
      const { buffer: header } = await file.read(Buffer.alloc(LARGE_HEADER_BYTES), { position: offset });
      const sizeField = header.readUInt32BE(0);
      if (sizeField === SIZE_TO_END_OF_FILE) return true;
      const boxSizeBytes =
        sizeField === SIZE_IN_LARGE_HEADER ? Number(header.readBigUInt64BE(HEADER_BYTES)) : sizeField;
      if (boxSizeBytes < HEADER_BYTES) return false;
      offset += boxSizeBytes;
    }
    return offset === fileSizeBytes;
  } finally {
    await file.close();
  }
}
