import { createSession, insertUser } from '@/dev/fake-server/account-handlers';
import { SESSION_STORE_KEY } from '@/hooks/use-session';

export const TEST_PASSWORD = 'rehearse42';

const VIP_VALUES = {
  declared18: true,
  subscription: { plan: 'monthly', state: 'active', expiresAt: '2099-01-01T12:00:00.000Z' },
};

/** Adds a verified account without VIP to the fake server. */
export const insertFakeUser = (services, values = {}) =>
  insertUser(services.fakeServer.state, { email: 'ana@example.com', emailVerified: true, ...values }, TEST_PASSWORD);

/** Adds an account to the fake server and stores its session, so that the app starts signed in. */
export function signInFakeUser(services, values = {}) {
  const user = insertFakeUser(services, values);
  const session = createSession(services.fakeServer.state, user);
  services.secureStore.setItem(SESSION_STORE_KEY, JSON.stringify({ session }));
  return user;
}

export const signInFakeVip = (services, values = {}) => signInFakeUser(services, { ...VIP_VALUES, ...values });
