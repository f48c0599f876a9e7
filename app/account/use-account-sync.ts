import { skipToken, useQuery } from '@tanstack/react-query';

import { API_QUERY_KEY, useApiCall, useApiRefresh } from '@/hooks/use-api';
import { useServices } from '@/hooks/use-services';
import { ACCOUNT_QUERY_KEY, useAccount, useSessionActions } from '@/hooks/use-session';

/** Keeps the stored account equal to the server's. It reruns with every other API query. */
export function useAccountQuery() {
  const callApi = useApiCall();
  const { saveAccount } = useSessionActions();
  const userId = useAccount()?.userId;
  return useQuery({
    queryKey: [...API_QUERY_KEY, userId, 'storedAccount'],
    enabled: userId !== undefined,
    async queryFn({ signal }) {
      const account = await callApi('getAccount', { signal });
      saveAccount(account);
      return account;
    },
  });
}

/** Sends the store's current purchase token to the server. */
export function useStoreSync() {
  const { billing } = useServices();
  const callApi = useApiCall();
  const refreshQueries = useApiRefresh();
  const userId = useAccount()?.userId;

  async function syncPurchase(buyerId: string) {
    const { state, purchaseToken } = await billing.getStatus(buyerId);
    if (purchaseToken) {
      await callApi('syncSubscription', { body: { purchaseToken } });
      await refreshQueries();
    }
    return state;
  }

  return useQuery({
    queryKey: [ACCOUNT_QUERY_KEY, 'storeSync', userId],
    queryFn: userId === undefined ? skipToken : () => syncPurchase(userId),
  });
}
