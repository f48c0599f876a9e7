import { createAudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import { subscribeToInterruptions } from './phone-audio-session';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn() }));
jest.mock('@/assets/sounds/silence.wav', () => 1);

/** Follows the library's Kotlin: a player reports `playing: false` while it loads, and again on losing the focus. */
function setUpPhone(platform) {
  const listeners = new Set<(status) => void>();
  const player = {
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitStatus: (playing) => listeners.forEach((listener) => listener({ playing })),
    play: jest.fn(),
    pause: () => player.emitStatus(false),
    remove: jest.fn(),
    release: jest.fn(),
  };
  Platform.OS = platform;
  jest.mocked(createAudioPlayer).mockReturnValue(player as never);
  return player;
}

test('reports the loss of the audio focus on Android', () => {
  const player = setUpPhone('android');
  const onInterruption = jest.fn();
  subscribeToInterruptions(onInterruption);
  player.emitStatus(true);

  player.emitStatus(false);

  expect(onInterruption).toHaveBeenCalledTimes(1);
});

test('reports nothing while the player loads', () => {
  const player = setUpPhone('android');
  const onInterruption = jest.fn();
  subscribeToInterruptions(onInterruption);

  player.emitStatus(false);

  expect(onInterruption).not.toHaveBeenCalled();
});

test('releases the player on unsubscribing', () => {
  const player = setUpPhone('android');

  subscribeToInterruptions(jest.fn())();

  expect(player.release).toHaveBeenCalled();
});

test('plays nothing on iOS', () => {
  const player = setUpPhone('ios');

  subscribeToInterruptions(jest.fn());

  expect(player.play).not.toHaveBeenCalled();
});
