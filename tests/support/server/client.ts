import { randomInt } from 'node:crypto';

import { ENDPOINTS, type EndpointName, type Endpoints } from '@/shared/api';
import { buildPath, type Endpoint, type EndpointResponse } from '@/shared/api/endpoint';
import { refusalResponseSchema, type Refusal } from '@/shared/api/refusals';

export interface TestAccount {
  userId: string;
  email: string;
  password: string;
  token: string;
}

export interface CallOptions {
  account?: { token: string };
  params?: Record<string, string>;
  body?: object;
  file?: Uint8Array;
  headers?: Record<string, string>;
}

/** `body` is typed as both outcomes, so that a test can assert on either without narrowing. */
export interface CallResult<Name extends EndpointName> {
  status: number;
  body: EndpointResponse<Endpoints[Name]> & { error?: Refusal };
}

/** Test servers trust one proxy, so a request with this header does not share a per-address rate limit with others. */
export const createAddressHeader = () => ({
  'X-Forwarded-For': `10.${randomInt(256)}.${randomInt(256)}.${randomInt(256)}`,
});

function createMultipartBody(fileField: string, { file, body = {} }: CallOptions): FormData {
  const form = new FormData();
  if (file) form.append(fileField, new Blob([file as BlobPart], { type: 'video/mp4' }), 'upload.mp4');
  for (const [name, value] of Object.entries(body)) form.append(name, value);
  return form;
}

/** Calls an endpoint of the server at `url`, and checks the response against the contract. */
export async function callEndpoint<Name extends EndpointName>(url: string, name: Name, options: CallOptions = {}) {
  const endpoint: Endpoint = ENDPOINTS[name];
  const response = await fetch(url + buildPath(endpoint, options.params ?? {}), {
    method: endpoint.method,
    headers: {
      ...createAddressHeader(),
      ...(options.account && { Authorization: `Bearer ${options.account.token}` }),
      ...(!endpoint.fileField && { 'Content-Type': 'application/json' }),
      ...options.headers,
    },
    body: endpoint.fileField
      ? createMultipartBody(endpoint.fileField, options)
      : endpoint.body && JSON.stringify(options.body),
  });
  const body = (response.ok ? endpoint.response : refusalResponseSchema).parse(await response.json());
  return { status: response.status, body } as CallResult<Name>;
}
