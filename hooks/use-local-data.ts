import { useMutation, useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Database } from '@/db/database';
import type { Services } from '@/services/services';

import { useErrorReporter } from './use-error-reporter';
import { useServices } from './use-services';

/** The first element of the key of each query that a local mutation refreshes. */
export const LOCAL_QUERY_KEY = 'local';

/**
 * Reads the phone's database synchronously, and again after each local mutation.
 * `queryKey` must name the query and every value that `read` uses. `read` returns null, never undefined, for no row.
 * While `isActive` is false, a refresh waits, so a costly query of a covered screen does not slow every write down.
 */
export function useLocalQuery<Data extends NonNullable<unknown> | null>(
  queryKey: QueryKey,
  read: (database: Database) => Data,
  { isActive = true } = {},
): Data {
  const { database } = useServices();
  const readData = () => read(database);
  const { data } = useQuery({
    queryKey: [LOCAL_QUERY_KEY, ...queryKey],
    queryFn: readData,
    initialData: readData,
    enabled: isActive,
    staleTime: Infinity,
    gcTime: 0,
    throwOnError: true,
  });
  return data as Data;
}

/** Returns a function that reruns every useLocalQuery, for writes that happen outside useLocalMutation. */
export function useLocalRefresh(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(() => queryClient.invalidateQueries({ queryKey: [LOCAL_QUERY_KEY] }), [queryClient]);
}

interface LocalMutationOptions<Result> {
  /** Runs after the queries have been refreshed. */
  onSuccess?(result: Result): void;
  /** The screen shows the mutation's `error` itself, so no toast appears. A denied permission needs handling too. */
  showsErrorInline?: boolean;
}

/** Runs a write, refreshes every useLocalQuery and reports a failure to the user. */
export function useLocalMutation<Input = void, Result = void>(
  write: (services: Services, input: Input) => Result | Promise<Result>,
  { onSuccess, showsErrorInline = false }: LocalMutationOptions<Result> = {},
) {
  const services = useServices();
  const refreshQueries = useLocalRefresh();
  const reportError = useErrorReporter();
  return useMutation({
    async mutationFn(input: Input) {
      try {
        return await write(services, input);
      } finally {
        await refreshQueries();
      }
    },
    onSuccess: (result) => onSuccess?.(result),
    onError: showsErrorInline ? undefined : (error) => reportError(error),
  });
}
