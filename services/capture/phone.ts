import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import { Camera } from 'expo-camera';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import finalTone from '@/assets/sounds/countdown-final.wav';
import tickTone from '@/assets/sounds/countdown-tick.wav';
import type { CoreServices } from '@/services/core/types';

import { PhoneCameraPreview } from './phone-camera-preview';
import type { Capture, CaptureServices } from './types';

const PERMISSIONS = [
  { name: 'camera', get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  { name: 'microphone', get: Camera.getMicrophonePermissionsAsync, request: Camera.requestMicrophonePermissionsAsync },
] as const;

const TONES = { tick: tickTone, final: finalTone };

function createCapture({ files }: CoreServices): Capture {
  const tonePlayers: Partial<Record<keyof typeof TONES, AudioPlayer>> = {};
  return {
    supportsFocusLock: Platform.OS === 'ios',

    async findMissingPermission({ shouldPrompt }) {
      for (const { name, get, request } of PERMISSIONS) {
        const isGranted = (await get()).granted || (shouldPrompt && (await request()).granted);
        if (!isGranted) return name;
      }
      return null;
    },

    async moveRecording(uri, path) {
      const destination = new File(files.getUri(path));
      destination.parentDirectory.create({ intermediates: true, idempotent: true });
      await new File(uri).move(destination, { overwrite: true });
    },

    playCountdownTone(tone) {
      // Deactivating the audio session after the tone would cut the camera's sound on iOS.
      const player = (tonePlayers[tone] ??= createAudioPlayer(TONES[tone], { keepAudioSessionActive: true }));
      player.seekTo(0).then(() => player.play(), console.warn);
    },
  };
}

export function createPhoneCaptureServices(core: CoreServices): CaptureServices {
  return { capture: createCapture(core), CameraPreview: PhoneCameraPreview };
}
