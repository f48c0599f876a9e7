import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { ApiRequest, ApiResponse } from '@/services/cloud/api-client';
import { isRefusal, RefusalError } from '@/services/cloud/api-errors';
import type { EndpointName } from '@/shared/api';

import { useErrorReporter } from './use-error-reporter';
import { useI18n } from './use-i18n';
import { useServices } from './use-services';
import { ACCOUNT_QUERY_KEY, useAccount, useSessionActions, useSessionState } from './use-session';

/** The prefix of the queries that read the server. */
export const API_QUERY_KEY = [ACCOUNT_QUERY_KEY, 'api'];

export type CallApi = <Name extends EndpointName>(name: Name, request: ApiRequest<Name>) => Promise<ApiResponse<Name>>;

/** Returns a function that calls an endpoint of shared/api with the session token. A rejected token ends the session. */
export function useApiCall(): CallApi {
  const { api } = useServices();
  const { language } = useI18n();
  const token = useSessionState().session?.token ?? null;
  const { expireSession } = useSessionActions();
  return useCallback(
    async (name, request) => {
      try {
        return await api.call(name, request, { token, language });
      } catch (error) {
        if (token && isRefusal(error, 'unauthenticated')) expireSession(token);
        throw error;
      }
    },
    [api, token, language, expireSession],
  );
}

/** Reads an endpoint while signed in: whenever the screen gains focus, and after each API mutation. */
export function useApiQuery<Name extends EndpointName>(name: Name, request: ApiRequest<Name>) {
  const callApi = useApiCall();
  const userId = useAccount()?.userId;
  return useQuery({
    queryKey: [...API_QUERY_KEY, userId, name, request],
    queryFn: ({ signal }) => callApi(name, { ...request, signal }),
    enabled: userId !== undefined,
    subscribed: useIsFocused(),
  });
}

/** Returns a function that reruns the account query and every useApiQuery on the screen. */
export function useApiRefresh(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(() => queryClient.invalidateQueries({ queryKey: API_QUERY_KEY }), [queryClient]);
}

interface ApiMutationOptions<Input, Result> {
  /** Runs before the queries are refreshed, so it may leave a screen whose data was deleted. */
  onSuccess?(result: Result, input: Input): void;
  /** The screen shows the mutation's `error` itself, so no toast appears. */
  showsErrorInline?: boolean;
}

/** Runs requests, reports a failure to the user, and stays pending until the queries show the result. */
export function useApiMutation<Input = void, Result = unknown>(
  send: (callApi: CallApi, input: Input) => Promise<Result>,
  { onSuccess, showsErrorInline = false }: ApiMutationOptions<Input, Result> = {},
) {
  const callApi = useApiCall();
  const refreshQueries = useApiRefresh();
  const reportError = useErrorReporter();
  return useMutation({
    mutationFn: (input: Input) => send(callApi, input),
    async onSuccess(result, input) {
      onSuccess?.(result, input);
      await refreshQueries();
    },
    onError(error) {
      // A refusal often means that the screen is out of date, for example after the subscription has lapsed.
      if (error instanceof RefusalError) void refreshQueries();
      if (!showsErrorInline) reportError(error);
    },
  });
}
