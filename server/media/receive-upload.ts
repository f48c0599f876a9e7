import busboy from 'busboy';
import type { Request } from 'express';

import { authenticateSession } from '@/server/auth/sessions';
import type { ServerContext } from '@/server/context';
import { RefusalError } from '@/server/http/refusal-error';
import { getBearerToken } from '@/server/http/request';
import type { Refusal } from '@/shared/api/refusals';
import { SECOND_MS } from '@/shared/units';

import type { MediaExtension, StoredFile } from './media-store';

export interface UploadOptions {
  extension: MediaExtension;
  maxSizeBytes: number;
  /** Thrown as soon as the file exceeds `maxSizeBytes`. */
  sizeRefusal: Refusal;
}

export interface Upload {
  file: StoredFile;
  fields: Record<string, string>;
}

/** Streams an upload into the media store. A service calls it once its own checks have passed. */
export type ReceiveUpload = (options: UploadOptions) => Promise<Upload>;

const FIELD_LIMITS = { files: 1, fields: 8, fieldSize: 4096 };
/** The allowance for boundaries, part headers and text fields. */
const MAX_OVERHEAD_BYTES = 100_000;
const SESSION_CHECK_INTERVAL_MS = 2 * SECOND_MS;

/** Uses busboy directly, because multer reads a refused request to its end. */
export function createUploadReceiver(context: ServerContext, request: Request, fileField: string): ReceiveUpload {
  const { mediaStore } = context;
  const invalidRequestError = new RefusalError({ code: 'invalid_request', fields: [fileField] });

  function createParser(maxSizeBytes: number) {
    try {
      // busboy reports a file that reaches `fileSize`, and the limit is inclusive.
      return busboy({ headers: request.headers, limits: { ...FIELD_LIMITS, fileSize: maxSizeBytes + 1 } });
    } catch {
      throw invalidRequestError;
    }
  }

  return async ({ extension, maxSizeBytes, sizeRefusal }) => {
    const parser = createParser(maxSizeBytes);
    const fields = new Map<string, string>();
    let pendingFile: Promise<StoredFile> | undefined;
    let sessionTimer: NodeJS.Timeout | undefined;

    const parsing = new Promise<void>((resolve, reject) => {
      // Any process can delete the account meanwhile, and a stalled upload would then keep its partial file.
      const checkSession = () => authenticateSession(context, getBearerToken(request)).catch(reject);
      sessionTimer = setInterval(checkSession, SESSION_CHECK_INTERVAL_MS);
      let receivedBytes = 0;
      request.on('data', (chunk: Buffer) => {
        receivedBytes += chunk.length;
        if (receivedBytes > maxSizeBytes + MAX_OVERHEAD_BYTES) reject(new RefusalError(sizeRefusal));
      });
      request.on('error', () => reject(invalidRequestError));
      if (request.destroyed) reject(invalidRequestError);
      parser.on('error', () => reject(invalidRequestError));
      parser.on('finish', resolve);
      parser.on('field', (name, value) => fields.set(name, value));
      parser.on('file', (name, stream) => {
        stream.on('limit', () => reject(new RefusalError(sizeRefusal)));
        pendingFile = mediaStore.write(stream, extension);
        pendingFile.catch(reject);
        if (name !== fileField) reject(invalidRequestError);
      });
      request.pipe(parser);
    });

    try {
      await parsing;
      if (!pendingFile) throw invalidRequestError;
      return { file: await pendingFile, fields: Object.fromEntries(fields) };
    } catch (error) {
      request.unpipe(parser);
      parser.destroy();
      // The file can be complete even though the request failed after it.
      const file = await pendingFile?.catch(() => null);
      if (file) await mediaStore.remove([file.key]);
      throw error;
    } finally {
      clearInterval(sessionTimer);
    }
  };
}
