import type { ErrorRequestHandler, Request } from 'express';
import type { Logger } from 'pino';

import { sendErrorPage } from '@/server/pages/error-page';
import { REFUSAL_STATUSES, type Refusal } from '@/shared/api/refusals';
import { ROOM_VIDEO_LIMITS } from '@/shared/cloud-limits';
import { MEGABYTE, SECOND_MS } from '@/shared/units';

import { RefusalError } from './refusal-error';

const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT', 'EFBIG'];
const RANGE_NOT_SATISFIABLE = 416;
const LINGER_MS = 2 * SECOND_MS;

function getRefusal(error: unknown): Refusal {
  if (error instanceof RefusalError) return error.refusal;
  // Express and its body parsers set `status`, and system calls set `code`.
  const { status = 500, code = '' }: { status?: number; code?: string } = Object(error);
  if (DISK_FULL_CODES.includes(code)) return { code: 'storage_unavailable' };
  if (status === 404) return { code: 'not_found' };
  if (status === 413) return { code: 'request_too_large' };
  return status < 500 ? { code: 'invalid_request', fields: [] } : { code: 'internal_error' };
}

/**
 * Phones read a response only once they have sent the whole request. So the rest of a refused body is discarded while
 * it can still be of a legal size. Past that, the server stops reading and closes the connection.
 */
function discardBody(request: Request, status: number) {
  const isOversized = status === REFUSAL_STATUSES.request_too_large;
  let allowedBytes = MEGABYTE + (isOversized ? 0 : ROOM_VIDEO_LIMITS.maxSizeBytes);
  request.on('data', (chunk: Buffer) => {
    allowedBytes -= chunk.length;
    if (allowedBytes >= 0) return;
    request.pause();
    setTimeout(() => request.socket.destroy(), LINGER_MS).unref();
  });
  request.resume();
}

/** Answers a failure with a page if the client prefers HTML, and otherwise with a JSON refusal. */
export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognises an error handler by its four parameters.
  return (error: unknown, request, response, _next) => {
    // `sendFile` has already set the Content-Range header of this response.
    if (Object(error).status === RANGE_NOT_SATISFIABLE) return void response.status(RANGE_NOT_SATISFIABLE).end();
    const refusal = getRefusal(error);
    const status = REFUSAL_STATUSES[refusal.code];
    if (status >= 500) logger.error({ error }, 'Request failed');
    if (response.headersSent) return void response.destroy();

    // A failed `sendFile` leaves the media file's type behind.
    response.removeHeader('Content-Type');
    if (!request.complete) response.once('finish', () => discardBody(request, status));
    if (refusal.code === 'rate_limited') response.set('Retry-After', String(refusal.retryAfterSec));
    response.status(status);
    if (request.accepts('json', 'html') === 'html') sendErrorPage(response, refusal);
    else response.json({ error: refusal });
  };
}
