import { CancelledError, throwIfCancelled, UserError } from '@/lib/user-error';
import { ENDPOINTS, type EndpointName, type Endpoints } from '@/shared/api';
import {
  buildPath,
  type Endpoint,
  type EndpointBody,
  type EndpointParams,
  type EndpointResponse,
} from '@/shared/api/endpoint';
import { refusalResponseSchema } from '@/shared/api/refusals';
import { SECOND_MS } from '@/shared/units';

import { OfflineError, RefusalError } from './api-errors';
import type { HttpRequest, HttpResponse, HttpTransport, UploadFile } from './types';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
/** Counted from the last progress event, so that a slow upload continues and a stalled one fails. */
const UPLOAD_STALL_TIMEOUT_MS = 45 * SECOND_MS;

type ParamsPart<E extends Endpoint> = E['path'] extends `${string}:${string}` ? { params: EndpointParams<E> } : unknown;
type BodyPart<E extends Endpoint> = EndpointBody<E> extends undefined ? unknown : { body: EndpointBody<E> };
type FilePart<E> = E extends { fileField: string }
  ? { file: UploadFile; onProgress?(fraction: number): void }
  : unknown;

/** The `params`, `body` and `file` that the endpoint `Name` requires. */
export type ApiRequest<Name extends EndpointName> = { signal?: AbortSignal } & ParamsPart<Endpoints[Name]> &
  BodyPart<Endpoints[Name]> &
  FilePart<Endpoints[Name]>;

export type ApiResponse<Name extends EndpointName> = EndpointResponse<Endpoints[Name]>;

interface UntypedRequest {
  params?: Record<string, string>;
  body?: object;
  file?: UploadFile;
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

export interface ApiCaller {
  /** The session token, or null when signed out. */
  token: string | null;
  /** The language of any mail that the request sends. */
  language: string;
}

interface ApiClientOptions {
  /** Null in a build without a server. */
  baseUrl: string | null;
  transport: HttpTransport;
}

function parseResponse(endpoint: Endpoint, { status, body }: HttpResponse): unknown {
  let json: unknown;
  try {
    json = JSON.parse(body);
  } catch (error) {
    // A gateway or a captive portal answered in the server's place.
    throw new OfflineError({ cause: error });
  }
  if (status === 200) return endpoint.response.parse(json);
  throw new RefusalError(refusalResponseSchema.safeParse(json).data?.error ?? { code: 'internal_error' });
}

/** Returns the client of the contract in shared/api. It neither retries nor queues a request. */
export function createApiClient({ baseUrl, transport }: ApiClientOptions) {
  const activeControllers = new Set<AbortController>();

  async function sendRequest(endpoint: Endpoint, request: UntypedRequest, target: Omit<HttpRequest, 'signal'>) {
    const { body, file, signal } = request;
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    let hasTimedOut = false;
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    function restartTimeout(timeoutMs: number) {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => {
        hasTimedOut = true;
        abortRequest();
      }, timeoutMs);
    }

    throwIfCancelled(signal);
    signal?.addEventListener('abort', abortRequest);
    activeControllers.add(controller);
    restartTimeout(file ? UPLOAD_STALL_TIMEOUT_MS : REQUEST_TIMEOUT_MS);
    try {
      if (file && endpoint.fileField) {
        return await transport.sendMultipart({
          ...target,
          signal: controller.signal,
          fields: Object.fromEntries(Object.entries(body ?? {}).map(([name, value]) => [name, String(value)])),
          fileField: endpoint.fileField,
          file,
          onProgress(fraction) {
            restartTimeout(UPLOAD_STALL_TIMEOUT_MS);
            request.onProgress?.(fraction);
          },
        });
      }
      return await transport.sendJson({
        url: target.url,
        method: endpoint.method,
        headers: body ? { ...target.headers, 'Content-Type': 'application/json' } : target.headers,
        body: body && JSON.stringify(body),
        signal: controller.signal,
      });
    } catch (error) {
      throw controller.signal.aborted && !hasTimedOut ? new CancelledError() : new OfflineError({ cause: error });
    } finally {
      clearTimeout(timeoutId);
      signal?.removeEventListener('abort', abortRequest);
      activeControllers.delete(controller);
    }
  }

  return {
    /** Rejects with RefusalError, OfflineError or, once `request.signal` aborts, CancelledError. */
    async call<Name extends EndpointName>(name: Name, request: ApiRequest<Name>, { token, language }: ApiCaller) {
      if (baseUrl === null) throw new UserError('account.error.noServer');
      const endpoint: Endpoint = ENDPOINTS[name];
      const untypedRequest: UntypedRequest = request;
      const response = await sendRequest(endpoint, untypedRequest, {
        url: baseUrl + buildPath(endpoint, untypedRequest.params ?? {}),
        headers: { 'Accept-Language': language, ...(token && { Authorization: `Bearer ${token}` }) },
      });
      return parseResponse(endpoint, response) as ApiResponse<Name>;
    },
    /** Cancels every request in flight, including uploads. */
    cancelRequests: () => activeControllers.forEach((controller) => controller.abort()),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;

/** Returns `url` without a trailing slash, or null unless it is an HTTPS address. */
export const parseApiUrl = (url: string | undefined) => (url?.startsWith('https://') ? url.replace(/\/+$/, '') : null);
