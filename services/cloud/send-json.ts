import type { HttpResponse, JsonRequest } from './types';

export async function sendJson({ url, ...options }: JsonRequest): Promise<HttpResponse> {
  const response = await fetch(url, options);
  return { status: response.status, body: await response.text() };
}
