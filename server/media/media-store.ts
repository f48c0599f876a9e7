import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { opendir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import type { Response } from 'express';
import type { Logger } from 'pino';

export type MediaExtension = 'mp4' | 'jpg' | 'upload';

export interface StoredFile {
  key: string;
  sizeBytes: number;
}

export interface MediaStore {
  getPath(key: string): string;
  /** Writes `content` durably under a new key. A failure leaves no file. */
  write(content: Readable | Buffer, extension: MediaExtension): Promise<StoredFile>;
  /** Never rejects: a file that cannot be removed is left to the periodic clean-up. */
  remove(keys: (string | null)[]): Promise<void>;
  /** Runs `operation`, which records `file` in the database, and removes the file if it fails. */
  removeOnFailure<Result>(file: StoredFile, operation: () => Promise<Result>): Promise<Result>;
  /** Yields the keys of the files, partial ones included, that were last written before `time`. */
  listKeysBefore(time: Date): AsyncIterable<string>;
  /** Sends the file, with support for range requests. */
  send(response: Response, key: string): void;
}

/** Matches only names that the store creates, so that clean-up spares anything else in the directory. */
const KEY_PATTERN = /^[0-9a-f-]{36}\.(mp4|jpg|upload)(\.partial)?$/;

export function createMediaStore(directory: string, logger: Logger): MediaStore {
  const getPath = (key: string) => path.join(directory, key);

  async function remove(keys: (string | null)[]) {
    const removals = keys.filter((key) => key !== null).map((key) => rm(getPath(key), { force: true }));
    for (const result of await Promise.allSettled(removals)) {
      if (result.status === 'rejected') logger.error({ error: result.reason }, 'Media file removal failed');
    }
  }

  return {
    getPath,
    remove,
    async write(content, extension) {
      const key = `${randomUUID()}.${extension}`;
      const partialKey = `${key}.partial`;
      const output = createWriteStream(getPath(partialKey), { flags: 'wx', flush: true });
      // A failed pipeline can reject before `output` has created its file.
      const outputClosed = new Promise<void>((resolve) => output.once('close', resolve));
      try {
        await pipeline(content instanceof Readable ? content : Readable.from(content), output);
        await rename(getPath(partialKey), getPath(key));
        return { key, sizeBytes: output.bytesWritten };
      } catch (error) {
        await outputClosed;
        await remove([partialKey]);
        throw error;
      }
    },
    async removeOnFailure(file, operation) {
      try {
        return await operation();
      } catch (error) {
        await remove([file.key]);
        throw error;
      }
    },
    async *listKeysBefore(time) {
      for await (const { name } of await opendir(directory)) {
        // Another process can remove a file between the listing and `stat`.
        const stats = KEY_PATTERN.test(name) ? await stat(getPath(name)).catch(() => null) : null;
        if (stats && stats.mtime < time) yield name;
      }
    },
    send: (response, key) => response.sendFile(key, { root: directory, cacheControl: false }),
  };
}
