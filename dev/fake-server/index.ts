import { suggestIdeas } from '@/server/dna/service';
import { RefusalError } from '@/services/cloud/api-errors';
import type { HttpRequest, HttpResponse, HttpTransport, JsonRequest, MultipartRequest } from '@/services/cloud/types';
import type { FileStore } from '@/services/core/file-store';
import { ENDPOINTS, type EndpointName } from '@/shared/api';
import type { Endpoint } from '@/shared/api/endpoint';
import { REFUSAL_STATUSES, refusalResponseSchema } from '@/shared/api/refusals';

import { accountHandlers } from './account-handlers';
import { profileHandlers } from './profile-handlers';
import { roomHandlers } from './room-handlers';
import type { FakeHandlers, FakeState } from './types';

export const FAKE_SERVER_URL = 'https://sidelight.test';

const HANDLERS: FakeHandlers = {
  ...accountHandlers,
  ...roomHandlers,
  ...profileHandlers,
  suggestIdeas: ({ body }) => suggestIdeas(body, 'en'),
};

function matchEndpoint(method: string, url: string) {
  for (const [name, endpoint] of Object.entries<Endpoint>(ENDPOINTS)) {
    const pattern = new RegExp(`^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
    const match = endpoint.method === method && pattern.exec(url.slice(FAKE_SERVER_URL.length));
    if (match) return { name: name as EndpointName, endpoint, params: { ...match.groups } };
  }
  throw new Error(`The contract has no endpoint for ${method} ${url}`);
}

/** An in-process server for screen tests. It parses every request and every response with the contract's schemas. */
export class FakeServer implements HttpTransport {
  readonly state: FakeState = { users: [], usersByToken: new Map() };
  /** Assigning a handler overrides that endpoint for this server. */
  readonly handlers = { ...HANDLERS };
  isOnline = true;
  /** True holds each upload halfway until it is cancelled. */
  stallsUploads = false;

  constructor(private readonly files: FileStore) {}

  async sendJson(request: JsonRequest): Promise<HttpResponse> {
    return this.handleRequest(request.method, request, request.body && JSON.parse(request.body));
  }

  async sendMultipart(request: MultipartRequest): Promise<HttpResponse> {
    const sizeBytes = await this.files.getSizeBytes(request.file.uri);
    request.onProgress(0.5);
    if (this.stallsUploads) await new Promise((_, reject) => request.signal.addEventListener('abort', reject));
    return this.handleRequest('POST', request, request.fields, { ...request.file, sizeBytes });
  }

  private async handleRequest(method: string, { url, headers }: HttpRequest, rawBody: unknown, file?: object) {
    if (!this.isOnline) throw new TypeError('Network request failed');
    const { name, endpoint, params } = matchEndpoint(method, url);
    const handler = this.handlers[name] as ((request: object) => unknown) | undefined;
    if (!handler) throw new Error(`The fake server has no handler for ${name}`);
    const token = headers.Authorization?.replace('Bearer ', '') ?? '';
    const user = this.state.usersByToken.get(token);
    try {
      if (endpoint.access === 'account' && !user) throw new RefusalError({ code: 'unauthenticated' });
      const body = endpoint.body?.safeParse(rawBody);
      if (body?.error) {
        throw new RefusalError({
          code: 'invalid_request',
          fields: body.error.issues.map(({ path }) => path.join('.')),
        });
      }
      const response = await handler({ state: this.state, params, body: body?.data, token, user, file });
      return { status: 200, body: JSON.stringify(endpoint.response.parse(response)) };
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      const body = JSON.stringify(refusalResponseSchema.parse({ error: error.refusal }));
      return { status: REFUSAL_STATUSES[error.refusal.code], body };
    }
  }
}
