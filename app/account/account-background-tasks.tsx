import { useQueryClient } from '@tanstack/react-query';

import { useAppStateChange } from '@/hooks/use-app-state-change';
import { ACCOUNT_QUERY_KEY } from '@/hooks/use-session';

import { useAccountQuery, useStoreSync } from './use-account-sync';

/** While signed in, syncs the account and its subscription at start-up and on each return to the app. */
export function AccountBackgroundTasks() {
  const queryClient = useQueryClient();
  useAccountQuery();
  useStoreSync();
  useAppStateChange((status) => {
    if (status === 'active') void queryClient.invalidateQueries({ queryKey: [ACCOUNT_QUERY_KEY] });
  });
  return null;
}
