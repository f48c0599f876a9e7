import { Router, type Request } from 'express';

import { authenticateSession } from '@/server/auth/sessions';
import type { ServerContext } from '@/server/context';
import type { UserRow } from '@/server/db/schema';
import type { RateLimit } from '@/server/security/rate-limiter';
import type { Endpoint, EndpointParams, EndpointParsedBody, EndpointResponse } from '@/shared/api/endpoint';

import { parseInput } from './refusal-error';
import { getBearerToken, getClientAddress, getIdParameter } from './request';

interface HandlerInput<E extends Endpoint> {
  request: Request;
  params: EndpointParams<E>;
  /** An upload's handler reads its body with `receiveUpload`, after its own checks. */
  body: E extends { fileField: string } ? undefined : EndpointParsedBody<E>;
  user: E['access'] extends 'account' ? UserRow : undefined;
}

/** The handler of an endpoint with an empty response returns nothing. */
type HandlerResult<E extends Endpoint> = EndpointResponse<E> extends Record<string, never> ? void : EndpointResponse<E>;

interface Handler<E extends Endpoint> {
  /** Counted per account or, on a public endpoint, per client address. */
  rateLimit?: RateLimit;
  handle(input: HandlerInput<E>): Promise<HandlerResult<E>> | HandlerResult<E>;
}

/** Returns a router that serves every one of `endpoints`: it authenticates, rate-limits, parses, then calls the handler. */
export function createApiRouter<Endpoints extends Record<string, Endpoint>>(
  context: ServerContext,
  endpoints: Endpoints,
  handlers: { [Name in keyof Endpoints]: Handler<Endpoints[Name]> },
): Router {
  const router = Router();

  function registerEndpoint<E extends Endpoint>(endpoint: E, { rateLimit, handle }: Handler<E>) {
    const method = endpoint.method.toLowerCase() as Lowercase<Endpoint['method']>;
    router[method](endpoint.path, async (request, response) => {
      const user =
        endpoint.access === 'account' ? await authenticateSession(context, getBearerToken(request)) : undefined;
      if (rateLimit) await context.rateLimiter.consume(rateLimit, user?.id ?? getClientAddress(request));
      const params = Object.fromEntries(
        Object.keys(request.params).map((name) => [name, getIdParameter(request, name)]),
      );
      const body = endpoint.body && !endpoint.fileField ? parseInput(endpoint.body, request.body) : undefined;
      const result = await handle({ request, params, body, user } as HandlerInput<E>);
      // Parsing strips every field that the contract does not name.
      response.json(endpoint.response.parse(result ?? {}));
    });
  }

  for (const name in endpoints) registerEndpoint(endpoints[name], handlers[name]);
  return router;
}
