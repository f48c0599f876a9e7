export const AGE_SIGNALS = ['none', 'adult', 'minor', 'unknown'] as const;
export type AgeSignal = (typeof AGE_SIGNALS)[number];

export const SUBSCRIPTION_PLANS = ['monthly', 'annual'] as const;
export type SubscriptionPlan = (typeof SUBSCRIPTION_PLANS)[number];

export const SUBSCRIPTION_STATES = ['none', 'active', 'grace', 'expired'] as const;
export type SubscriptionState = (typeof SUBSCRIPTION_STATES)[number];

/** The reasons why an account may not host, in the order in which they are reported. */
export const HOSTING_BLOCKERS = ['age_restricted', 'email_unverified', 'vip_required', 'declaration_required'] as const;
export type HostingBlocker = (typeof HOSTING_BLOCKERS)[number];

interface SubscriptionTerm {
  state: SubscriptionState;
  /** The end of access, including any grace period. */
  expiresAt: Date | string | null;
}

export interface HostingAccount {
  emailVerified: boolean;
  declared18: boolean;
  ageSignal: AgeSignal;
  subscription: SubscriptionTerm;
}

export const grantsVip = (state: SubscriptionState) => state === 'active' || state === 'grace';

/** Returns the state at `now`: a subscription lapses at `expiresAt` whether or not the store has reported it. */
export function getSubscriptionState({ state, expiresAt }: SubscriptionTerm, now = new Date()): SubscriptionState {
  const hasLapsed = expiresAt === null || new Date(expiresAt) <= now;
  return grantsVip(state) && hasLapsed ? 'expired' : state;
}

/** Returns the hosting conditions that `account` fails at `now`. An account may host when there are none. */
export function getHostingBlockers(account: HostingAccount, now = new Date()): HostingBlocker[] {
  const isBlocked: Record<HostingBlocker, boolean> = {
    age_restricted: account.ageSignal === 'minor',
    email_unverified: !account.emailVerified,
    vip_required: !grantsVip(getSubscriptionState(account.subscription, now)),
    declaration_required: !account.declared18,
  };
  return HOSTING_BLOCKERS.filter((blocker) => isBlocked[blocker]);
}
