import { createStore, del, entries, set } from 'idb-keyval';

import type { FileSystem } from '@/services/core/file-store';

import { createBlobUri, getBlob } from './browser-blobs';

const MISSING_FILE_URI = 'data:,';

/** Returns `blob` with `bytes` written at `offset`. Blobs share their parts, so no earlier byte is copied. */
function writeIntoBlob(blob: Blob, offset: number, bytes: Uint8Array<ArrayBuffer>): Blob {
  const padding = new Uint8Array(Math.max(0, offset - blob.size));
  return new Blob([blob.slice(0, offset), padding, bytes, blob.slice(offset + bytes.length)]);
}

/** Returns a FileSystem that keeps each file as a blob in IndexedDB, so that files survive a reload. */
export async function createBrowserFileSystem(): Promise<FileSystem> {
  const store = createStore('sidelight-files', 'files');
  const blobsByPath = new Map(await entries<string, Blob>(store));
  const urisByBlob = new WeakMap<Blob, string>();
  const listEntries = (path: string) =>
    [...blobsByPath].filter(([filePath]) => filePath === path || filePath.startsWith(`${path}/`));

  async function saveBlob(path: string, blob: Blob): Promise<void> {
    await set(path, blob, store);
    blobsByPath.set(path, blob);
  }

  async function remove(path: string): Promise<void> {
    for (const [filePath] of listEntries(path)) {
      blobsByPath.delete(filePath);
      await del(filePath, store);
    }
  }

  return {
    getUri(path) {
      const blob = blobsByPath.get(path);
      if (!blob) return MISSING_FILE_URI;
      const uri = urisByBlob.get(blob) ?? createBlobUri(blob);
      urisByBlob.set(blob, uri);
      return uri;
    },
    async openReader(uri) {
      if (uri === MISSING_FILE_URI) throw new Error('The file does not exist');
      const blob = await getBlob(uri);
      return {
        sizeBytes: blob.size,
        read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
        close: async () => {},
      };
    },
    async openOutput(path) {
      let blob = new Blob();
      return {
        async write(offset, bytes) {
          blob = writeIntoBlob(blob, offset, bytes);
        },
        close: async () => void blobsByPath.set(path, blob),
      };
    },
    copy: async (sourceUri, path) => void blobsByPath.set(path, await getBlob(sourceUri)),
    // FileStore ends every write with a move, so only a move needs to reach IndexedDB.
    async move(fromPath, toPath) {
      const blob = blobsByPath.get(fromPath);
      if (!blob) throw new Error(`No file exists at fromPath (${fromPath})`);
      await saveBlob(toPath, blob);
      await remove(fromPath);
    },
    remove,
    list: async (directory) => listEntries(directory).map(([path, blob]) => ({ path, sizeBytes: blob.size })),
    async getFreeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
