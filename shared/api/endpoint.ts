import { z } from 'zod';

/** One JSON route. The server's handlers and the app's client both take their types from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** An Express path. Every `:parameter` is a UUID. */
  path: string;
  /** `account` requires a bearer session token. */
  access: 'public' | 'account';
  /** The JSON body or, with `fileField`, the text fields of the multipart body. */
  body?: z.ZodType;
  /** The name of the multipart field that carries the file of an upload. */
  fileField?: string;
  /** The body of the 200 response. */
  response: z.ZodType;
}

type ParameterNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParameterNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type EndpointParams<E extends Endpoint> = Record<ParameterNames<E['path']>, string>;
/** The body that a client sends. */
export type EndpointBody<E extends Endpoint> = E extends { body: z.ZodType } ? z.input<E['body']> : undefined;
/** The body after validation and normalisation. */
export type EndpointParsedBody<E extends Endpoint> = E extends { body: z.ZodType } ? z.output<E['body']> : undefined;
export type EndpointResponse<E extends Endpoint> = z.output<E['response']>;

export const emptyResponseSchema = z.object({});
export const timestampSchema = z.iso.datetime();

/** Returns a schema for trimmed text of at most `maxLength` characters. PostgreSQL cannot store U+0000. */
export const createTextSchema = (maxLength: number) =>
  z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !text.includes('\0'));

/** Returns the path of `endpoint` with each `:parameter` replaced from `params`. */
export function buildPath<E extends Endpoint>(endpoint: E, params: EndpointParams<E>): string {
  return endpoint.path.replace(/:(\w+)/g, (_, name: keyof EndpointParams<E>) => encodeURIComponent(params[name]));
}
