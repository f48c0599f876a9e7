import { createId } from '@/lib/id';
import { RefusalError } from '@/services/cloud/api-errors';
import type { Account } from '@/shared/api/account';
import type { Session } from '@/shared/api/auth';
import { CODE_LENGTH } from '@/shared/cloud-limits';
import { getHostingBlockers } from '@/shared/hosting';
import { purchaseClaimsSchema } from '@/shared/purchase-token';

import type { FakeHandlers, FakeState, FakeUser } from './types';

const createCode = () => String(Math.floor(Math.random() * 10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

export const findUser = (state: FakeState, email: string) => state.users.find((user) => user.account.email === email);

export function insertUser(state: FakeState, values: Partial<Account> & { email: string }, password: string): FakeUser {
  const account: Account = {
    userId: createId(),
    emailVerified: false,
    declared18: false,
    ageSignal: 'none',
    subscription: { plan: null, state: 'none', expiresAt: null },
    ...values,
  };
  const user: FakeUser = { account, password, code: null, rooms: [], notesByVideoId: new Map() };
  state.users.push(user);
  return user;
}

export function createSession(state: FakeState, user: FakeUser): Session {
  const token = createId();
  state.usersByToken.set(token, user);
  return { token, account: user.account };
}

export function assertCanHost({ account }: FakeUser): void {
  const [code] = getHostingBlockers(account);
  if (code) throw new RefusalError({ code });
}

function redeemCode(state: FakeState, { email, code }: { email: string; code: string }): FakeUser {
  const user = findUser(state, email);
  if (user?.code !== code) throw new RefusalError({ code: 'invalid_code' });
  user.code = null;
  user.account.emailVerified = true;
  return user;
}

export const accountHandlers: FakeHandlers = {
  signUp({ state, body: { email, password } }) {
    const user = findUser(state, email) ?? insertUser(state, { email }, password);
    if (!user.account.emailVerified) Object.assign(user, { password, code: createCode() });
    return {};
  },
  verifyEmail: ({ state, body }) => createSession(state, redeemCode(state, body)),
  logIn({ state, body }) {
    const user = findUser(state, body.email);
    if (user?.password !== body.password) throw new RefusalError({ code: 'invalid_credentials' });
    if (!user.account.emailVerified) throw new RefusalError({ code: 'email_unverified' });
    return createSession(state, user);
  },
  requestRecovery({ state, body }) {
    const user = findUser(state, body.email);
    if (user) user.code = createCode();
    return {};
  },
  resetPassword({ state, body }) {
    const user = redeemCode(state, body);
    user.password = body.password;
    return createSession(state, user);
  },
  logOut({ state, token }) {
    state.usersByToken.delete(token);
    return {};
  },
  getAccount: ({ user }) => user.account,
  updateAccount: ({ user, body }) => Object.assign(user.account, body),
  /** Reads the token's claims without verifying its signature. */
  syncSubscription({ user, body }) {
    const [, payload = ''] = body.purchaseToken.split('.');
    const claims = purchaseClaimsSchema.parse(JSON.parse(Buffer.from(payload, 'base64url').toString()));
    if (claims.userId !== user.account.userId) throw new RefusalError({ code: 'invalid_purchase_token' });
    const expiresAt = claims.expiresAtMs === null ? null : new Date(claims.expiresAtMs).toISOString();
    user.account.subscription = { plan: claims.plan, state: claims.state, expiresAt };
    return user.account;
  },
};
