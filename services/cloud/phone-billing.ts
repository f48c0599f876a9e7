import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { UserError } from '@/lib/user-error';

import type { BillingService } from './types';

const MANAGEMENT_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

const rejectAsUnavailable = () => Promise.reject(new UserError('account.error.purchasesUnavailable'));

/** The app includes no billing library, so it can sell nothing. VIP that an operator grants comes from the server. */
export const phoneBillingService: BillingService = {
  getPlans: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getStatus: async () => ({ state: 'none', purchaseToken: null }),
  // An in-app browser would not hand the address to the store's app.
  openManagement: async () => void (await openURL(MANAGEMENT_URL)),
};
