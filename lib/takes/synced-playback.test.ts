import { createSyncedPlayback } from './synced-playback';

function createPlayback() {
  const createPlayer = () => ({ currentTime: 0, muted: false, play: jest.fn(), pause: jest.fn() });
  const [shorter, longer] = [createPlayer(), createPlayer()];
  const playback = createSyncedPlayback([
    { player: shorter, durationSec: 5 },
    { player: longer, durationSec: 8 },
  ]);
  return { playback, shorter, longer };
}

test('a seek past the shorter track holds it at its end', () => {
  const { playback, shorter, longer } = createPlayback();

  playback.seek(7);

  expect([shorter.currentTime, longer.currentTime]).toEqual([5, 7]);
});

test('play does not restart a track that has ended', () => {
  const { playback, shorter } = createPlayback();
  playback.seek(7);

  playback.play();

  expect(shorter.play).not.toHaveBeenCalled();
});

test('play at the end starts both tracks from the beginning', () => {
  const { playback, shorter, longer } = createPlayback();
  playback.seek(8);

  playback.play();

  expect([shorter.currentTime, longer.currentTime]).toEqual([0, 0]);
});

test('synchronize moves a drifting track to the longer track', () => {
  const { playback, shorter, longer } = createPlayback();
  shorter.currentTime = 2.5;
  longer.currentTime = 3;

  playback.synchronize();

  expect(shorter.currentTime).toBe(3);
});

test('only the selected track is audible', () => {
  const { playback, shorter, longer } = createPlayback();

  playback.selectAudio(1);

  expect([shorter.muted, longer.muted]).toEqual([true, false]);
});
