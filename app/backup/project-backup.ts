import { assertKnownSchema, insertProjectSnapshot, readProjectSnapshot } from '@/db/project-snapshot';
import { exportedFiles } from '@/db/schema';
import type { Bytes } from '@/lib/backup/cipher';
import {
  CHUNK_SIZE_BYTES,
  createDecryptingReader,
  createEncryptingWriter,
  getEncryptedSizeBytes,
  type EncryptingWriter,
} from '@/lib/backup/encrypted-stream';
import { createDamagedError, encodeManifest, readManifest, type Manifest } from '@/lib/backup/manifest';
import { createId } from '@/lib/id';
import { getProjectDirectory, getProjectPath } from '@/lib/project/paths';
import { sumSizeBytes } from '@/lib/project/storage-usage';
import { throwIfCancelled } from '@/lib/user-error';
import { assertFreeSpace, isStorageFullError, type FileReader } from '@/services/core/file-store';
import type { Services } from '@/services/services';

type BackupServices = Pick<Services, 'database' | 'files' | 'cipher'>;

export interface WorkOptions {
  password: string;
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

export interface BackupPlan {
  projectId: string;
  manifestBytes: Bytes;
  files: Manifest['files'];
  /** The exact size of the backup file. */
  sizeBytes: number;
}

/** Returns a function that counts processed bytes, reports progress and throws once the work is cancelled. */
function createProgressCounter(totalBytes: number, { signal, onProgress }: WorkOptions) {
  let doneBytes = 0;
  return (sizeBytes: number) => {
    throwIfCancelled(signal);
    doneBytes += sizeBytes;
    onProgress?.(doneBytes / totalBytes);
  };
}

export async function planBackup(
  { database, files }: BackupServices,
  projectId: string,
  includesExports: boolean,
): Promise<BackupPlan> {
  const { tables, entryNames } = readProjectSnapshot(database, projectId, includesExports ? [] : [exportedFiles]);
  const directory = getProjectDirectory(projectId);
  const entries = (await files.list(directory))
    .map(({ path, sizeBytes }) => ({ name: path.slice(directory.length + 1), sizeBytes }))
    .filter(({ name }) => entryNames.has(name));
  const manifestBytes = await encodeManifest({ tables, files: entries });
  return {
    projectId,
    manifestBytes,
    files: entries,
    sizeBytes: getEncryptedSizeBytes(manifestBytes.length + sumSizeBytes(entries)),
  };
}

async function copyFile(reader: FileReader, writer: EncryptingWriter, countBytes: (sizeBytes: number) => void) {
  for (let offset = 0; offset < reader.sizeBytes; offset += CHUNK_SIZE_BYTES) {
    const bytes = await reader.read(offset, CHUNK_SIZE_BYTES);
    await writer.write(bytes);
    countBytes(bytes.length);
  }
}

/** Writes the backup to `outputPath`. A failure or a cancellation leaves no file. */
export async function writeBackup(
  services: BackupServices,
  plan: BackupPlan,
  outputPath: string,
  options: WorkOptions,
): Promise<void> {
  const { files, cipher } = services;
  await assertFreeSpace(files, plan.sizeBytes);
  const countBytes = createProgressCounter(sumSizeBytes(plan.files), options);
  await files.withWriter(outputPath, async (output) => {
    const writer = await createEncryptingWriter(cipher, options.password, output);
    await writer.write(plan.manifestBytes);
    for (const { name, sizeBytes } of plan.files) {
      await files.withReader(files.getUri(getProjectPath(plan.projectId, name)), (reader) => {
        if (reader.sizeBytes !== sizeBytes)
          throw new Error(`The size of ${name} (${sizeBytes}) changed during the backup`);
        return copyFile(reader, writer, countBytes);
      });
    }
    await writer.finish();
    throwIfCancelled(options.signal);
  });
}

async function restoreFiles(
  services: BackupServices,
  source: FileReader,
  projectId: string,
  options: WorkOptions,
): Promise<Manifest> {
  const reader = await createDecryptingReader(services.cipher, options.password, source);
  const manifest = await readManifest(reader);
  assertKnownSchema(manifest.tables);
  await assertFreeSpace(services.files, source.sizeBytes);
  const countBytes = createProgressCounter(sumSizeBytes(manifest.files), options);
  for (const { name, sizeBytes } of manifest.files) {
    await services.files.withWriter(getProjectPath(projectId, name), (output) => {
      const write = (offset: number, bytes: Bytes) => output.write(offset, bytes).then(() => countBytes(bytes.length));
      return reader.copyTo({ write }, sizeBytes);
    });
  }
  reader.finish();
  throwIfCancelled(options.signal);
  return manifest;
}

/** Imports the backup at `uri` as a new project and returns its ID. A failure or a cancellation imports nothing. */
export async function restoreBackup(services: BackupServices, uri: string, options: WorkOptions): Promise<string> {
  const { database, files } = services;
  const projectId = createId();
  try {
    const { tables } = await files.withReader(uri, (source) => restoreFiles(services, source, projectId, options));
    insertTables(database, tables, projectId);
    return projectId;
  } catch (error) {
    await files.remove(getProjectDirectory(projectId));
    throw error;
  }
}

function insertTables(database: BackupServices['database'], tables: Manifest['tables'], projectId: string): void {
  try {
    insertProjectSnapshot(database, tables, projectId);
  } catch (error) {
    throw isStorageFullError(error) ? error : createDamagedError(error);
  }
}
