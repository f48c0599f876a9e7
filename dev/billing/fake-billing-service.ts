import { addDays, addMonths, addYears, subDays } from 'date-fns';

import { CancelledError, UserError } from '@/lib/user-error';
import type { BillingService, StorePlan, StoreStatus } from '@/services/cloud/types';
import type { SubscriptionPlan, SubscriptionState } from '@/shared/hosting';
import type { PurchaseClaims } from '@/shared/purchase-token';

const PLANS: StorePlan[] = [
  { plan: 'monthly', formattedPrice: '$7.99', period: 'month' },
  { plan: 'annual', formattedPrice: '$59.99', period: 'year' },
];
const GRACE_PERIOD_DAYS = 6;

interface Purchase {
  plan: SubscriptionPlan;
  state: SubscriptionState;
  expiresAt: Date | null;
  /** Null until an account first asks for the status. */
  userId: string | null;
}

function computeExpiry(state: SubscriptionState, plan: SubscriptionPlan): Date | null {
  const now = new Date();
  return {
    none: null,
    active: plan === 'annual' ? addYears(now, 1) : addMonths(now, 1),
    grace: addDays(now, GRACE_PERIOD_DAYS),
    expired: subDays(now, 1),
  }[state];
}

interface FakeBillingOptions {
  signToken(claims: PurchaseClaims): Promise<string>;
  openManagement(): Promise<void>;
}

/** A store that holds at most one purchase, in memory. */
export class FakeBillingService implements BillingService {
  isReachable = true;
  /** How the store's payment sheet ends. */
  purchaseOutcome: 'approved' | 'cancelled' | 'declined' = 'approved';

  private storedPurchase: Purchase | null = null;
  private lastIssuedAtMs = 0;

  constructor(private readonly options: FakeBillingOptions) {}

  /** Changes the subscription as the store would outside the app. The app learns of it at its next sync. */
  setState(state: SubscriptionState, plan = this.storedPurchase?.plan ?? 'monthly'): void {
    this.storedPurchase = { plan, state, expiresAt: computeExpiry(state, plan), userId: null };
  }

  async getPlans(): Promise<StorePlan[]> {
    this.assertReachable();
    return PLANS;
  }

  async purchase(plan: SubscriptionPlan, userId: string): Promise<StoreStatus> {
    this.assertReachable();
    if (this.purchaseOutcome === 'cancelled') throw new CancelledError();
    if (this.purchaseOutcome === 'declined') throw new UserError('account.error.purchaseDeclined');
    this.setState('active', plan);
    return this.getStatus(userId);
  }

  restore(userId: string): Promise<StoreStatus> {
    return this.getStatus(userId);
  }

  async getStatus(userId: string): Promise<StoreStatus> {
    this.assertReachable();
    const purchase = this.storedPurchase;
    if (purchase) purchase.userId ??= userId;
    if (purchase?.userId !== userId) return { state: 'none', purchaseToken: null };
    // The server ignores a token that is not newer than the last one.
    this.lastIssuedAtMs = Math.max(Date.now(), this.lastIssuedAtMs + 1);
    const purchaseToken = await this.options.signToken({
      userId,
      plan: purchase.state === 'none' ? null : purchase.plan,
      state: purchase.state,
      issuedAtMs: this.lastIssuedAtMs,
      expiresAtMs: purchase.expiresAt?.getTime() ?? null,
    });
    return { state: purchase.state, purchaseToken };
  }

  openManagement(): Promise<void> {
    return this.options.openManagement();
  }

  private assertReachable(): void {
    if (!this.isReachable) throw new UserError('account.error.storeUnreachable');
  }
}
