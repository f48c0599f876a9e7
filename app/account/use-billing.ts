import { useMutation, useQuery } from '@tanstack/react-query';

import { useApiMutation, type CallApi } from '@/hooks/use-api';
import { useErrorReporter } from '@/hooks/use-error-reporter';
import { useI18n } from '@/hooks/use-i18n';
import { useServices } from '@/hooks/use-services';
import { useSessionActions } from '@/hooks/use-session';
import { showToast } from '@/hooks/use-toast';
import { UserError } from '@/lib/user-error';
import type { StoreStatus } from '@/services/cloud/types';
import type { SubscriptionPlan } from '@/shared/hosting';

import { useStoreSync } from './use-account-sync';

/** The store's plans and actions. Only the server's answer to a purchase token changes the state that the app shows. */
export function useBilling() {
  const { t } = useI18n();
  const { billing } = useServices();
  const { saveAccount } = useSessionActions();
  const reportError = useErrorReporter();
  const plans = useQuery({ queryKey: ['storePlans'], queryFn: () => billing.getPlans() });
  const storeSync = useStoreSync();

  async function confirmPurchase(callApi: CallApi, { state, purchaseToken }: StoreStatus) {
    if (purchaseToken) saveAccount(await callApi('syncSubscription', { body: { purchaseToken } }));
    if (state === 'none' || state === 'expired') throw new UserError('account.subscription.nothingToRestore');
    showToast({ message: t('account.subscription.purchased') });
  }

  return {
    plans: plans.data,
    storeError: plans.error ?? storeSync.error,
    retryStore: () => Promise.all([plans.refetch(), storeSync.isError && storeSync.refetch()]),
    purchase: useApiMutation(async (callApi, { plan, userId }: { plan: SubscriptionPlan; userId: string }) => {
      // Fails before the payment sheet opens when the server is unreachable or the session has expired.
      await callApi('getAccount', {});
      await confirmPurchase(callApi, await billing.purchase(plan, userId));
    }),
    restore: useApiMutation(async (callApi, userId: string) => confirmPurchase(callApi, await billing.restore(userId))),
    management: useMutation({ mutationFn: () => billing.openManagement(), onError: (error) => reportError(error) }),
  };
}
