import { generateKeyPairSync } from 'node:crypto';

import { eq, sql } from 'drizzle-orm';

import { signPurchaseToken } from '@/dev/billing/sign-purchase-token';
import { emailCodes, sessions } from '@/server/db/schema';
import type { PurchaseClaims } from '@/shared/purchase-token';
import { DAY_MS } from '@/shared/units';
import { createEmail, startTestServer, type TestServer } from '@/tests/support/server';
import { createAddressHeader, type TestAccount } from '@/tests/support/server/client';

const password = 'first password';
const otherPassword = 'second password';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function signUp(email = createEmail(), signUpPassword = password) {
  await server.call('signUp', { body: { email, password: signUpPassword } });
  return { email, password: signUpPassword, code: await server.readCode(email) };
}

async function requestRecovery({ email }: TestAccount) {
  await server.call('requestRecovery', { body: { email } });
  return { email, password: otherPassword, code: await server.readCode(email) };
}

const getWrongCode = (code: string) => (code === '000000' ? '000001' : '000000');

describe('sign-up', () => {
  test('the mailed code and the password start a verified session', async () => {
    const { body: session } = await server.call('verifyEmail', { body: await signUp() });

    expect((await server.call('getAccount', { account: session })).body.emailVerified).toBe(true);
  });

  test('the code alone does not verify', async () => {
    const { body } = await server.call('verifyEmail', { body: { ...(await signUp()), password: otherPassword } });

    expect(body.error).toEqual({ code: 'invalid_code' });
  });

  test('signing up again replaces the password', async () => {
    const { email } = await signUp();
    await server.call('verifyEmail', { body: await signUp(email, otherPassword) });

    expect((await server.call('logIn', { body: { email, password } })).body.error).toEqual({
      code: 'invalid_credentials',
    });
  });

  test('signing up again ends the sessions of an unverified account', async () => {
    const account = await server.createAccount({ isVerified: false });

    await signUp(account.email);

    expect((await server.call('getAccount', { account })).status).toBe(401);
  });

  test("signing up with a verified email keeps that account's password", async () => {
    const account = await server.createAccount();

    await server.call('signUp', { body: { email: account.email, password } });

    expect((await server.readMail(account.email)).subject).toBe('You already have a Sidelight account');
    expect((await server.call('logIn', { body: account })).status).toBe(200);
  });

  test.each([
    ['1234567', 400],
    ['12345678', 200],
  ])('the password %s gets status %i', async (candidate, expectedStatus) => {
    expect((await server.call('signUp', { body: { email: createEmail(), password: candidate } })).status).toBe(
      expectedStatus,
    );
  });

  test('no response reveals whether an email is registered', async () => {
    const collectResponses = async (email: string) => [
      await server.call('logIn', { body: { email, password } }),
      await server.call('requestRecovery', { body: { email } }),
      await server.call('resetPassword', { body: { email, password, code: '000000' } }),
      await server.call('signUp', { body: { email, password } }),
      await server.call('logIn', { body: { email, password } }),
      await server.call('verifyEmail', { body: { email, password, code: '000000' } }),
    ];

    expect(await collectResponses((await server.createAccount()).email)).toEqual(await collectResponses(createEmail()));
  });
});

describe('codes', () => {
  test('a code works once, even concurrently', async () => {
    const body = await requestRecovery(await server.createAccount());

    const responses = await Promise.all([1, 2, 3].map(() => server.call('resetPassword', { body })));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 403, 403]);
  });

  test.each([
    [4, 200],
    [5, 403],
  ])('after %i wrong codes the right one gets status %i', async (failureCount, expectedStatus) => {
    const body = await signUp();
    for (let index = 0; index < failureCount; index++) {
      await server.call('verifyEmail', { body: { ...body, code: getWrongCode(body.code) } });
    }

    expect((await server.call('verifyEmail', { body })).status).toBe(expectedStatus);
  });

  test('an expired code is refused', async () => {
    const body = await signUp();
    await server.database.update(emailCodes).set({ expiresAt: new Date() });

    expect((await server.call('verifyEmail', { body })).body.error).toEqual({ code: 'invalid_code' });
  });

  test('neither the database nor the log holds a password, code or token', async () => {
    const account = await server.createAccount();
    const { code } = await requestRecovery(account);

    const { rows } = await server.database.execute(sql`SELECT database_to_xml(true, false, '')::text`);

    const secretPattern = new RegExp(`${account.password}|${account.token}|(?<![\\w.-])${code}(?![\\w-])`);
    expect(JSON.stringify(rows) + server.mainProcess.readLog()).not.toMatch(secretPattern);
  });
});

describe('sessions', () => {
  test('login ignores letter case and surrounding spaces in the email', async () => {
    const account = await server.createAccount();

    const { body } = await server.call('logIn', { body: { ...account, email: ` ${account.email.toUpperCase()} ` } });

    expect(body.account.userId).toBe(account.userId);
  });

  test('logout ends the session', async () => {
    const account = await server.createAccount();

    await server.call('logOut', { account });

    expect((await server.call('getAccount', { account })).body.error).toEqual({ code: 'unauthenticated' });
  });

  test('an expired session is refused', async () => {
    const account = await server.createAccount();
    await server.database.update(sessions).set({ expiresAt: new Date() }).where(eq(sessions.userId, account.userId));

    expect((await server.call('getAccount', { account })).status).toBe(401);
  });

  test('recovery ends the other sessions', async () => {
    const account = await server.createAccount();

    const { body: session } = await server.call('resetPassword', { body: await requestRecovery(account) });

    expect((await server.call('getAccount', { account })).status).toBe(401);
    expect((await server.call('getAccount', { account: session })).status).toBe(200);
  });
});

describe('rate limits', () => {
  test('the sixth mail to one email in an hour is refused', async () => {
    const body = { email: createEmail() };

    const responses = await Promise.all(Array.from({ length: 6 }, () => server.call('requestRecovery', { body })));

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
  });

  test('ten wrong passwords block the login', async () => {
    const account = await server.createAccount();
    await Promise.all(Array.from({ length: 10 }, () => server.call('logIn', { body: { ...account, password } })));

    expect((await server.call('logIn', { body: account })).body.error?.code).toBe('rate_limited');
  });

  test('the 61st request from one address is refused', async () => {
    const headers = createAddressHeader();

    const responses = await Promise.all(
      Array.from({ length: 61 }, () => server.call('requestRecovery', { headers, body: { email: createEmail() } })),
    );

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
  });
});

describe('subscription sync', () => {
  const createClaims = ({ userId }: TestAccount, changes?: Partial<PurchaseClaims>): PurchaseClaims => ({
    userId,
    plan: 'monthly',
    state: 'active',
    issuedAtMs: 1000,
    expiresAtMs: Date.now() + DAY_MS,
    ...changes,
  });
  const syncToken = (account: TestAccount, purchaseToken: string) =>
    server.call('syncSubscription', { account, body: { purchaseToken } });
  const getState = async (account: TestAccount) =>
    (await server.call('getAccount', { account })).body.subscription.state;

  test("the store's token sets the subscription", async () => {
    const account = await server.createAccount({ isVip: false });

    const { body } = await syncToken(account, await signPurchaseToken(createClaims(account)));

    expect(body.subscription).toMatchObject({ plan: 'monthly', state: 'active' });
  });

  test('a token signed with another key changes nothing', async () => {
    const account = await server.createAccount({ isVip: false });
    const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const token = await signPurchaseToken(
      createClaims(account),
      String(privateKey.export({ type: 'pkcs8', format: 'pem' })),
    );

    expect((await syncToken(account, token)).body.error).toEqual({ code: 'invalid_purchase_token' });
    expect(await getState(account)).toBe('none');
  });

  test("another user's token changes nothing", async () => {
    const account = await server.createAccount({ isVip: false });

    await syncToken(account, await signPurchaseToken(createClaims(await server.createAccount())));

    expect(await getState(account)).toBe('none');
  });

  test('a replayed token changes nothing', async () => {
    const account = await server.createAccount({ isVip: false });
    const activeToken = await signPurchaseToken(createClaims(account));
    await syncToken(account, activeToken);
    await syncToken(account, await signPurchaseToken(createClaims(account, { state: 'expired', issuedAtMs: 2000 })));

    await syncToken(account, activeToken);

    expect(await getState(account)).toBe('expired');
  });
});

test('a phone without an age signal does not lift a minor signal', async () => {
  const account = await server.createAccount();
  await server.call('updateAccount', { account, body: { ageSignal: 'minor' } });

  const { body } = await server.call('updateAccount', { account, body: { ageSignal: 'none' } });

  expect(body.ageSignal).toBe('minor');
});
