import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { z } from 'zod';

import { readSecureJson } from '@/services/cloud/secure-json';
import type { SecureStore } from '@/services/cloud/types';
import type { Account } from '@/shared/api/account';
import { sessionSchema, type Session } from '@/shared/api/auth';

import { useServices } from './use-services';

export const SESSION_STORE_KEY = 'session';
const SESSION_QUERY_KEY = ['session'];
/** The prefix of every query that holds an account's data. These queries are removed when its session ends. */
export const ACCOUNT_QUERY_KEY = 'account';

const sessionStateSchema = z.object({
  /** The account is the last one that the server sent, which the app shows while offline. */
  session: sessionSchema.nullable(),
  /** Set when the server, not the user, ended the last session. */
  expiredEmail: z.string().optional(),
});
type SessionState = z.infer<typeof sessionStateSchema>;

const readSessionState = (secureStore: SecureStore): SessionState =>
  readSecureJson(secureStore, SESSION_STORE_KEY, sessionStateSchema) ?? { session: null };

export function useSessionState(): SessionState {
  const { secureStore } = useServices();
  const readState = () => readSessionState(secureStore);
  return useQuery({ queryKey: SESSION_QUERY_KEY, queryFn: readState, initialData: readState, staleTime: Infinity })
    .data;
}

/** Returns the signed-in account as the server last sent it, or null when signed out. */
export const useAccount = (): Account | null => useSessionState().session?.account ?? null;

export function useSessionActions() {
  const { secureStore, api } = useServices();
  const queryClient = useQueryClient();
  return useMemo(() => {
    const getSession = () => queryClient.getQueryData<SessionState>(SESSION_QUERY_KEY)?.session ?? null;

    function saveState(state: SessionState) {
      secureStore.setItem(SESSION_STORE_KEY, JSON.stringify(state));
      queryClient.setQueryData(SESSION_QUERY_KEY, state);
    }

    function replaceSession(state: SessionState) {
      api.cancelRequests();
      saveState(state);
      queryClient.removeQueries({ queryKey: [ACCOUNT_QUERY_KEY] });
    }

    return {
      startSession: (session: Session) => replaceSession({ session }),
      /** Forgets the session and its data on this phone. It sends no request. */
      endSession: () => replaceSession({ session: null }),
      /** Ends the session of `token`, which the server has rejected, unless another has replaced it. */
      expireSession(token: string) {
        const session = getSession();
        if (session?.token === token) replaceSession({ session: null, expiredEmail: session.account.email });
      },
      saveAccount(account: Account) {
        const session = getSession();
        if (session?.account.userId === account.userId) saveState({ session: { ...session, account } });
      },
    };
  }, [api, queryClient, secureStore]);
}
