import { copyFile, mkdir, open, readdir, rename, rm, stat, statfs } from 'node:fs/promises';
import { existsSync } from 'node:fs';
import { dirname, join, relative, sep } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileSystem } from '@/services/core/file-store';

/** Returns a FileSystem whose document directory is `rootDirectory`, for command-line drivers and tests. */
export function createNodeFileSystem(rootDirectory: string): FileSystem {
  const resolvePath = (path: string) => join(rootDirectory, path);

  async function prepareDestination(path: string): Promise<string> {
    await mkdir(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  return {
    getUri: (path) => pathToFileURL(resolvePath(path)).href,
    async openReader(uri) {
      const handle = await open(fileURLToPath(uri), 'r');
      return {
        sizeBytes: (await handle.stat()).size,
        async read(offset, length) {
          const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
          return buffer.subarray(0, bytesRead);
        },
        close: () => handle.close(),
      };
    },
    async openOutput(path) {
      const handle = await open(await prepareDestination(path), 'w');
      return {
        write: async (offset, bytes) => void (await handle.write(bytes, 0, bytes.length, offset)),
        close: () => handle.close(),
      };
    },
    copy: async (sourceUri, path) => copyFile(fileURLToPath(sourceUri), await prepareDestination(path)),
    move: async (fromPath, toPath) => rename(resolvePath(fromPath), await prepareDestination(toPath)),
    remove: (path) => rm(resolvePath(path), { recursive: true, force: true }),
    async list(directory) {
      if (!existsSync(resolvePath(directory))) return [];
      const entries = await readdir(resolvePath(directory), { recursive: true, withFileTypes: true });
      const filePaths = entries.filter((entry) => entry.isFile()).map((entry) => join(entry.parentPath, entry.name));
      return Promise.all(
        filePaths.map(async (filePath) => ({
          path: relative(rootDirectory, filePath).replaceAll(sep, '/'),
          sizeBytes: (await stat(filePath)).size,
        })),
      );
    },
    async getFreeBytes() {
      const { bavail, bsize } = await statfs(rootDirectory);
      return bavail * bsize;
    },
  };
}
