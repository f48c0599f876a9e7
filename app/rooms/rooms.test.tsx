import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { VideoView } from 'expo-video';

import { insertExport } from '@/db/exports';
import { findProject } from '@/db/projects';
import { insertRoom, insertVideo } from '@/dev/fake-server/room-handlers';
import { signInFakeVip } from '@/tests/support/fake-account';
import { insertTestProject } from '@/tests/support/records';
import { createTestServices, pressControl, renderApp, typeText } from '@/tests/support/render-app';

import { cancelRoomUploads } from './upload-store';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));

let services;
let user;
let room;

beforeEach(async () => {
  services = await createTestServices();
  user = signInFakeVip(services);
  room = insertRoom(user);
});

// An upload outlives its screen, and a stalled one would time out during another test file.
afterEach(() => act(async () => cancelRoomUploads(room.id)));

async function insertVideoExport(values = {}) {
  const project = insertTestProject(services.database, { title: 'Callback' });
  const path = `projects/${project.id}/exports/video.mp4`;
  await services.files.writeBytes(path, new Uint8Array(1000));
  const file = {
    path,
    fileName: 'video.mp4',
    ratio: '16:9',
    sizeBytes: 1000,
    durationMs: 60_000,
    width: 1280,
    height: 720,
  };
  return insertExport(services.database, { projectId: project.id, ...file, ...values });
}

async function openWithSelection(source) {
  const app = await renderApp(services, 'ChooseVideos', { roomId: room.id, exportIds: [source.id] });
  await screen.findByRole('button', { name: 'Upload 1 video' });
  return app;
}

describe('uploads', () => {
  test('an upload marks its project as shared', async () => {
    const source = await insertVideoExport();
    await renderApp(services, 'AddToRoom', { exportIds: [source.id] });

    await pressControl(/^Night Ferry, /);
    await pressControl('Upload 1 video');

    await screen.findByText('“Callback” is in the room');
    expect(findProject(services.database, source.projectId).sharedAt).toEqual(expect.any(Date));
  });

  test('without an open room, Add to a room opens the form of a new one', async () => {
    user.rooms = [];
    const source = await insertVideoExport();

    await renderApp(services, 'AddToRoom', { exportIds: [source.id] });

    expect(await screen.findByLabelText('Room name')).toHaveDisplayValue('Callback');
  });

  test('a double tap starts one upload', async () => {
    services.fakeServer.stallsUploads = true;
    await openWithSelection(await insertVideoExport());
    const button = screen.getByRole('button', { name: 'Upload 1 video' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(await screen.findByText('Videos · 1 of 3')).toBeOnTheScreen();
  });

  test('cancelling an upload frees its slot', async () => {
    services.fakeServer.stallsUploads = true;
    await openWithSelection(await insertVideoExport());
    await pressControl('Upload 1 video');
    await screen.findByRole('progressbar', { name: 'Uploading', value: { now: 50 } });

    await pressControl('Cancel uploading Callback');

    expect(await screen.findByText('Videos · 0 of 3')).toBeOnTheScreen();
  });

  test('an upload made offline waits for a manual retry', async () => {
    const { queryClient } = await openWithSelection(await insertVideoExport());
    services.fakeServer.isOnline = false;
    await pressControl('Upload 1 video');
    await screen.findByText('Upload failed');
    services.fakeServer.isOnline = true;
    await act(() => queryClient.invalidateQueries());
    await waitFor(() => expect(screen.getAllByText('Offline, try again')).toHaveLength(1));
    expect(room.videos).toEqual([]);

    await pressControl('Try again');

    await waitFor(() => expect(room.videos).toHaveLength(1));
  });

  test('an export over 30 MB offers a room-sized copy', async () => {
    const source = await insertVideoExport({ sizeBytes: 84_200_000 });
    const { navigationRef } = await openWithSelection(source);

    await pressControl('Make a room-sized copy');

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Export',
      params: { projectId: source.projectId, roomCopy: { roomId: room.id, ratio: '16:9' } },
    });
  });

  test('an export over five minutes offers a trimmed copy', async () => {
    const { navigationRef } = await openWithSelection(await insertVideoExport({ durationMs: 301_000 }));

    await pressControl('Make a room-sized copy');

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Export', params: { sheet: 'trim' } });
  });

  test('a lapse during an upload shows "VIP required"', async () => {
    await openWithSelection(await insertVideoExport());
    user.account.subscription = { plan: 'monthly', state: 'expired', expiresAt: null };

    await pressControl('Upload 1 video');

    expect(await screen.findByText('VIP required')).toBeOnTheScreen();
  });
});

describe('the PIN field', () => {
  test.each([
    ['converts Arabic-Indic digits', '٤٨٢٩١٣', '482913'],
    ['replaces typed digits with a pasted PIN', '12PIN: 482 913', '482913'],
    ['ignores a seventh digit', '1234567', '123456'],
  ])('%s', async (_title, text, expectedPin) => {
    await renderApp(services, 'NewRoom');
    await typeText('PIN', '12');

    await typeText('PIN', text);

    expect(screen.getByLabelText('PIN')).toHaveDisplayValue(expectedPin);
  });
});

describe('Room Detail', () => {
  test('copies the PIN that a new room was created with', async () => {
    const createRoom = jest.spyOn(services.fakeServer.handlers, 'createRoom');
    await renderApp(services, 'NewRoom');
    await typeText('Room name', 'Callback');
    await typeText('Your name', 'Ana Reyes');
    await pressControl('Create room');

    await pressControl('Copy PIN');

    expect(setStringAsync).toHaveBeenLastCalledWith(createRoom.mock.calls[0][0].body.pin);
  });

  test('does not show a PIN that another phone has replaced', async () => {
    services.secureStore.setItem(`room-pin.${room.id}`, JSON.stringify({ pin: '482913', pinVersion: 1 }));
    room.pinVersion = 2;

    await renderApp(services, 'Room', { roomId: room.id });

    await screen.findByRole('button', { name: 'Set a new PIN' });
    expect(screen.queryByLabelText('PIN 4 8 2 9 1 3')).toBeNull();
  });

  test('a switch returns to its saved value when the change is made offline', async () => {
    await renderApp(services, 'Room', { roomId: room.id });
    await screen.findByText('Allow notes');
    services.fakeServer.isOnline = false;

    await pressControl(/^Allow notes/, 'switch');

    await screen.findByText('Offline, try again');
    await waitFor(() => expect(screen.getByRole('switch', { name: /^Allow notes/ })).not.toBeChecked());
  });

  test('reopens an expired room', async () => {
    room.closedReason = 'expired';
    await renderApp(services, 'Room', { roomId: room.id });

    await pressControl('Reopen room');
    await pressControl('Save');

    expect(await screen.findByRole('button', { name: 'Copy link' })).toBeOnTheScreen();
  });

  test('a reported room says why it is closed', async () => {
    room.closedReason = 'reported';

    await renderApp(services, 'Room', { roomId: room.id });

    expect(await screen.findByText(/hidden until a moderator has reviewed it/)).toBeOnTheScreen();
  });
});

test('removing a video of a revoked room frees its storage without a subscription', async () => {
  user.account.subscription = { plan: 'monthly', state: 'expired', expiresAt: null };
  insertVideo(insertRoom(user, { closedReason: 'revoked' }), { sizeBytes: 28_000_000 });
  await renderApp(services, 'Storage');
  await screen.findByText('272 MB left of 300 MB');

  await pressControl('Remove Scene 1 · 16:9');
  await pressControl('Remove');

  expect(await screen.findByText('300 MB left of 300 MB')).toBeOnTheScreen();
});

test('tapping a note of another video loads that video at the note’s time', async () => {
  const note = { text: 'Lovely', name: null, createdAt: '2027-01-01T12:00:00.000Z' };
  user.notesByVideoId.set(insertVideo(room).id, [{ ...note, id: 'first', atMs: 5000 }]);
  const secondVideo = insertVideo(room, { label: 'Slate' });
  user.notesByVideoId.set(secondVideo.id, [{ ...note, id: 'second', atMs: 42_000 }]);
  await renderApp(services, 'NotesInbox');

  await pressControl('0:42, Anonymous, Lovely');

  const { player } = screen.UNSAFE_getAllByType(VideoView).find((view) => view.props.player).props;
  expect(player).toMatchObject({ source: secondVideo.playbackUrl, currentTime: 42 });
});
