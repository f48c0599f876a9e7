import { screen, waitFor } from '@testing-library/react-native';

import { insertProfile, profileHandlers } from '@/dev/fake-server/profile-handlers';
import { insertRoom } from '@/dev/fake-server/room-handlers';
import { UserError } from '@/lib/user-error';
import { RefusalError } from '@/services/cloud/api-errors';
import { signInFakeUser, signInFakeVip, TEST_PASSWORD } from '@/tests/support/fake-account';
import { confirmDialog, createTestServices, pressControl, renderApp, typeText } from '@/tests/support/render-app';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function pickPhotos(photoCount) {
  await services.files.writeBytes('photo.heic', new Uint8Array([1]));
  const file = { uri: services.files.getUri('photo.heic'), name: 'photo.heic', sizeBytes: 1, mimeType: 'image/heic' };
  services.pickers.pickFromGallery.mockResolvedValueOnce(Array(photoCount).fill(file));
  await pressControl('Add photos');
}

describe('the hosted profile', () => {
  test('submits the typed text', async () => {
    const user = signInFakeVip(services);
    await renderApp(services, 'HostedProfile');
    await typeText('Display name', ' Ana Reyes ');
    await typeText('Skills', 'Piano, Judo,');

    await pressControl('Submit');

    expect(await screen.findByText('In review')).toBeOnTheScreen();
    expect(user.profile).toMatchObject({ name: 'Ana Reyes', skills: ['Piano', 'Judo'] });
  });

  test('asks for a missing name', async () => {
    signInFakeVip(services);
    await renderApp(services, 'HostedProfile');

    await pressControl('Submit');

    expect(screen.getByText('Enter the name that your page shows.')).toBeOnTheScreen();
  });

  test('leads from "VIP required" to the plans', async () => {
    signInFakeUser(services);
    const { navigationRef } = await renderApp(services, 'HostedProfile');
    await pressControl('Submit');

    await pressControl('Choose a plan');

    expect(navigationRef.getCurrentRoute().name).toBe('Subscription');
  });

  test('is blocked when the store reports a minor at submission', async () => {
    const user = signInFakeVip(services);
    services.requestAgeSignal.mockResolvedValue('minor');
    await renderApp(services, 'HostedProfile');
    await typeText('Display name', 'Ana Reyes');

    await pressControl('Submit');

    expect(await screen.findAllByText('Your app store’s age range doesn’t allow hosting.')).toHaveLength(2);
    expect(user.profile).toBeUndefined();
  });

  test('keeps the typed text when a submission fails offline', async () => {
    signInFakeVip(services);
    await renderApp(services, 'HostedProfile');
    await typeText('Display name', 'Ana Reyes');
    services.fakeServer.isOnline = false;

    await pressControl('Submit');

    await screen.findAllByText('Offline, try again');
    expect(await screen.findByDisplayValue('Ana Reyes')).toBeOnTheScreen();
  });

  describe('after a submission that failed at the second of 2 photos', () => {
    let uploadPhoto;

    beforeEach(async () => {
      signInFakeVip(services);
      uploadPhoto = jest
        .fn(profileHandlers.uploadProfilePhoto)
        .mockImplementationOnce(profileHandlers.uploadProfilePhoto)
        .mockRejectedValueOnce(new TypeError('Network request failed'));
      services.fakeServer.handlers.uploadProfilePhoto = uploadPhoto;
      await renderApp(services, 'HostedProfile');
      await typeText('Display name', 'Ana Reyes');
      await pickPhotos(2);
      await screen.findByText('Photos · 2 of 10');
      await pressControl('Submit');
      await screen.findByText('Offline, try again');
      uploadPhoto.mockClear();
    });

    test('uploads only the second photo', async () => {
      await pressControl('Submit');

      await screen.findByText('In review');
      expect(uploadPhoto).toHaveBeenCalledTimes(1);
    });

    test('uploads both photos again if the server has evicted the first', async () => {
      services.fakeServer.handlers.submitProfile = jest
        .fn(profileHandlers.submitProfile)
        .mockRejectedValueOnce(new RefusalError({ code: 'invalid_request', fields: ['photoIds'] }));

      await pressControl('Submit');

      await screen.findByText('In review');
      expect(uploadPhoto).toHaveBeenCalledTimes(3);
    });
  });

  test('takes at most 10 photos', async () => {
    signInFakeVip(services);
    await renderApp(services, 'HostedProfile');

    await pickPhotos(11);

    expect(await screen.findByText('Photos · 10 of 10')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add photos' })).toBeNull();
  });

  test('adds the other photos when one is unreadable', async () => {
    signInFakeVip(services);
    services.photos.convertToJpeg.mockRejectedValueOnce(new UserError('common.error.photoUnreadable', { name: 'a' }));
    await renderApp(services, 'HostedProfile');

    await pickPhotos(3);

    expect(await screen.findByText('“a” is not a photo that Sidelight can read.')).toBeOnTheScreen();
    expect(screen.getByText('Photos · 2 of 10')).toBeOnTheScreen();
  });

  test('discards changes after a confirmation', async () => {
    insertProfile(signInFakeVip(services));
    await renderApp(services, 'HostedProfile');
    await typeText('Display name', 'Ana Costa');

    await pressControl('Discard');
    await confirmDialog('Discard');

    expect(await screen.findByDisplayValue('Ana Reyes')).toBeOnTheScreen();
  });

  test('shows the reason of a rejection', async () => {
    insertProfile(signInFakeVip(services), {
      review: 'rejected',
      rejectionReason: 'Blurred',
      closedReason: 'unapproved',
    });

    await renderApp(services, 'HostedProfile');

    expect(await screen.findByText('Blurred')).toBeOnTheScreen();
  });

  test('can be hidden without a subscription', async () => {
    const profile = insertProfile(signInFakeUser(services), { closedReason: 'hosting_lapsed' });
    await renderApp(services, 'HostedProfile');

    await pressControl(/^Hide profile/, 'switch');

    await waitFor(() => expect(profile.hidden).toBe(true));
  });
});

describe('account deletion', () => {
  async function deleteAccount(password) {
    await renderApp(services, 'DeleteAccount');
    await typeText('Password', password);
    await pressControl('Delete account');
    await confirmDialog('Delete');
  }

  test('refuses a wrong password', async () => {
    signInFakeUser(services);

    await deleteAccount('wrong password');

    expect(await screen.findByText('Wrong password.')).toBeOnTheScreen();
  });

  test('removes the session, the PINs and the draft’s photos from the phone', async () => {
    const user = signInFakeVip(services);
    const pinKey = `room-pin.${insertRoom(user).id}`;
    services.secureStore.setItem(pinKey, '{}');
    await services.files.writeBytes(`profiles/${user.account.userId}/photo.jpg`, new Uint8Array([1]));

    await deleteAccount(TEST_PASSWORD);

    await screen.findByText('Your account is deleted');
    await waitFor(async () => expect(await services.files.list('profiles')).toEqual([]));
    expect([services.secureStore.getItem(pinKey), services.secureStore.getItem('session')]).toEqual([
      null,
      '{"session":null}',
    ]);
  });
});
