import { QueryClient } from '@tanstack/react-query';

/** Returns a client that neither retries nor queues: a request made offline fails at once, and the user retries it. */
export function createQueryClient(): QueryClient {
  const options = { networkMode: 'always', retry: false } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}
