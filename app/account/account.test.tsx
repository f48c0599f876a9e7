import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { findUser } from '@/dev/fake-server/account-handlers';
import { insertRoom } from '@/dev/fake-server/room-handlers';
import { insertFakeUser, signInFakeUser, signInFakeVip, TEST_PASSWORD } from '@/tests/support/fake-account';
import { createTestServices, pressControl, renderApp, typeText } from '@/tests/support/render-app';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

const readMailedCode = () => findUser(services.fakeServer.state, 'ana@example.com').code;

async function submitCredentials(buttonName, email = 'ana@example.com', password = TEST_PASSWORD) {
  await typeText('Email', email);
  await typeText('Password', password);
  await pressControl(buttonName);
}

async function pasteCode(getCode) {
  const input = await screen.findByLabelText('Code');
  await act(async () => fireEvent.changeText(input, getCode()));
}

describe('signing in', () => {
  test('a pasted code finishes a sign-up', async () => {
    await renderApp(services, 'Account');
    await pressControl('Create account', 'radio');
    await submitCredentials('Create account', ' Ana@Example.com ');

    await pasteCode(readMailedCode);

    expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  });

  test('an unverified account continues to its code', async () => {
    insertFakeUser(services, { emailVerified: false });
    await renderApp(services, 'SignIn');

    await submitCredentials('Sign in');

    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  });

  test('a wrong password shows the refusal', async () => {
    insertFakeUser(services);
    await renderApp(services, 'SignIn');

    await submitCredentials('Sign in', 'ana@example.com', 'another password');

    expect(await screen.findByText('Wrong email or password.')).toBeOnTheScreen();
  });

  test('recovery sets a new password', async () => {
    const user = insertFakeUser(services);
    await renderApp(services, 'Account');
    await pressControl('Forgot your password?');
    await typeText('Email', 'ana@example.com');
    await pressControl('Send code');

    await pasteCode(readMailedCode);
    await typeText('New password', 'a new password');
    await pressControl('Save and sign in');

    await screen.findByRole('button', { name: 'Sign out' });
    expect(user.password).toBe('a new password');
  });

  test('an expired session leads to sign-in and back to the screen', async () => {
    signInFakeVip(services);
    services.fakeServer.state.usersByToken.clear();
    await renderApp(services, 'Storage');
    await screen.findByText('Your session has expired. Sign in again.');

    await submitCredentials('Sign in');

    expect(await screen.findByText('300 MB left of 300 MB')).toBeOnTheScreen();
  });

  test('the next account sees no room of the previous one', async () => {
    insertRoom(signInFakeVip(services), { title: 'Ana’s room' });
    insertFakeUser(services, { email: 'ben@example.com' });
    await renderApp(services, 'Tabs', { screen: 'Share' });
    await screen.findByText('Ana’s room');
    await pressControl('Account');
    await pressControl('Sign out');
    await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)));
    services.fakeServer.handlers.listRooms = () => Promise.reject(new TypeError('Network request failed'));

    await pressControl('Sign in');
    await submitCredentials('Sign in', 'ben@example.com');

    await screen.findByText('Offline, try again');
    expect(screen.queryByText('Ana’s room', { includeHiddenElements: true })).toBeNull();
  });
});

describe('subscription', () => {
  test('changes the plan', async () => {
    const user = signInFakeVip(services);
    await renderApp(services, 'Subscription');

    await pressControl('Annual, $59.99, per year', 'radio');
    await pressControl('Change plan');

    await screen.findByText('VIP is active');
    expect(user.account.subscription).toMatchObject({ plan: 'annual', state: 'active' });
  });

  test('shows the selected price beside the purchase button', async () => {
    signInFakeUser(services);
    await renderApp(services, 'Subscription');

    await pressControl('Annual, $59.99, per year', 'radio');

    expect(screen.getByText('$59.99 per year')).toBeOnTheScreen();
  });

  test('a declined payment changes nothing', async () => {
    const user = signInFakeUser(services);
    services.billing.purchaseOutcome = 'declined';
    await renderApp(services, 'Subscription');
    await screen.findByText('$7.99');

    await pressControl('Subscribe');

    await screen.findByText('The store declined the payment. Nothing has changed.');
    expect(user.account.subscription.state).toBe('none');
  });

  test('restores a purchase', async () => {
    signInFakeUser(services);
    await renderApp(services, 'Subscription');
    await screen.findByText('$7.99');
    services.billing.setState('active');

    await pressControl('Restore purchases');

    expect(await screen.findByText('Active')).toBeOnTheScreen();
  });

  test('shows the last known state while the store and the server are unreachable', async () => {
    signInFakeVip(services);
    services.billing.isReachable = false;
    services.fakeServer.isOnline = false;

    await renderApp(services, 'Subscription');

    await screen.findByText('The store can’t be reached. This is your last known status.');
    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  test('syncs the store’s state at start-up', async () => {
    const user = signInFakeVip(services);
    services.billing.setState('grace');

    await renderApp(services);

    await waitFor(() => expect(user.account.subscription.state).toBe('grace'));
  });

  test('syncs the store’s state on return to the app', async () => {
    signInFakeVip(services);
    jest.mocked(AppState.addEventListener).mockClear();
    await renderApp(services, 'Subscription');
    await screen.findByText('$7.99');
    services.billing.setState('expired');

    const changeListeners = jest.mocked(AppState.addEventListener).mock.calls.filter(([type]) => type === 'change');
    await act(async () => changeListeners.forEach(([, listener]) => listener('active')));

    expect(await screen.findByRole('button', { name: 'Renew VIP' })).toBeOnTheScreen();
  });
});

describe('the account screen', () => {
  test('offers the plans as the step after the declaration', async () => {
    signInFakeUser(services);
    await renderApp(services, 'Account');

    await pressControl('I am 18 or older');
    await pressControl('Confirm');

    expect(await screen.findByRole('button', { name: 'Choose a plan' })).toBeOnTheScreen();
  });

  test('offers no step to an account with the age signal of a minor', async () => {
    signInFakeUser(services, { declared18: true, ageSignal: 'minor' });
    await renderApp(services, 'Account');

    await screen.findByRole('button', { name: 'Sign out' });

    expect(screen.queryByRole('button', { name: 'Choose a plan' })).toBeNull();
  });

  test('shows a subscriber the remaining storage', async () => {
    signInFakeVip(services);
    await renderApp(services, 'Account');

    expect(await screen.findByText('300 MB left of 300 MB')).toBeOnTheScreen();
  });
});

test('a store age signal of a minor blocks hosting despite the declaration', async () => {
  signInFakeUser(services);
  services.requestAgeSignal.mockResolvedValue('minor');
  await renderApp(services, 'Account');

  await pressControl(/^Being 18 or older/);
  await pressControl('Confirm');

  expect(await screen.findByText('Your app store’s age range doesn’t allow hosting.')).toBeOnTheScreen();
});
