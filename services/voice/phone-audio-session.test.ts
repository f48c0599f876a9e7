import { EventEmitter } from 'node:events';

import { requireNativeModule } from 'expo';
import { createAudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import { subscribeToInterruptions } from './phone-audio-session';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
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

function setUpIosModule() {
  const emitter = new EventEmitter();
  jest.mocked(requireNativeModule).mockReturnValue({
    addListener(eventName, listener) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
  });
  return emitter;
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
  setUpIosModule();

  subscribeToInterruptions(jest.fn());

  expect(player.play).not.toHaveBeenCalled();
});

test('reports an interruption of the audio session on iOS', () => {
  setUpPhone('ios');
  const emitter = setUpIosModule();
  const onInterruption = jest.fn();
  subscribeToInterruptions(onInterruption);

  emitter.emit('onInterruption');

  expect(onInterruption).toHaveBeenCalledTimes(1);
});

test('reports nothing on iOS after unsubscribing', () => {
  setUpPhone('ios');
  const emitter = setUpIosModule();
  const onInterruption = jest.fn();
  subscribeToInterruptions(onInterruption)();

  emitter.emit('onInterruption');

  expect(onInterruption).not.toHaveBeenCalled();
});
