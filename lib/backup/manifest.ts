import JSZip from 'jszip';
import { z } from 'zod';

import { UserError } from '@/lib/user-error';
import { MEGABYTE } from '@/shared/units';

import type { Bytes } from './cipher';
import type { DecryptingReader } from './encrypted-stream';

const MANIFEST_FILE_NAME = 'manifest.json';
const LENGTH_SIZE_BYTES = 4;
const MAX_MANIFEST_SIZE_BYTES = 64 * MEGABYTE;

/** A path inside a project's directory. With no dot segment, backslash, percent escape or control character, it cannot leave it. */
export const entryNameSchema = z
  .string()
  .refine((name) => name.split('/').every((segment) => /^(?!\.+$)[^\\%\x00-\x1f]+$/.test(segment)));

const rowSchema = z.record(z.string(), z.union([z.string(), z.number(), z.null()]));
export type StoredRow = z.infer<typeof rowSchema>;

const manifestSchema = z.object({
  /** The project's rows by table name, with the values that SQLite stores and entry names in place of paths. */
  tables: z.record(z.string(), z.array(rowSchema)),
  /** The files, in the order in which their bytes follow the manifest. */
  files: z.array(z.object({ name: entryNameSchema, sizeBytes: z.int().min(0) })),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const createDamagedError = (cause?: unknown) => new UserError('backup.error.damaged', {}, { cause });

/** Returns `manifest` as a ZIP archive preceded by its length. */
export async function encodeManifest(manifest: Manifest): Promise<Bytes> {
  const json = new TextEncoder().encode(JSON.stringify(manifestSchema.parse(manifest)));
  const archive = await new JSZip().file(MANIFEST_FILE_NAME, json).generateAsync({ type: 'uint8array' });
  if (archive.length > MAX_MANIFEST_SIZE_BYTES) {
    throw new RangeError(`The manifest (${archive.length} bytes) exceeds MAX_MANIFEST_SIZE_BYTES`);
  }
  const bytes = new Uint8Array(LENGTH_SIZE_BYTES + archive.length);
  new DataView(bytes.buffer).setUint32(0, archive.length);
  bytes.set(archive, LENGTH_SIZE_BYTES);
  return bytes;
}

export async function readManifest(reader: DecryptingReader): Promise<Manifest> {
  const archiveSizeBytes = new DataView((await reader.read(LENGTH_SIZE_BYTES)).buffer).getUint32(0);
  if (archiveSizeBytes > MAX_MANIFEST_SIZE_BYTES) throw createDamagedError();
  const archive = await reader.read(archiveSizeBytes);
  try {
    const json = await (await JSZip.loadAsync(archive)).file(MANIFEST_FILE_NAME)?.async('uint8array');
    return manifestSchema.parse(JSON.parse(new TextDecoder().decode(json)));
  } catch (cause) {
    throw createDamagedError(cause);
  }
}
