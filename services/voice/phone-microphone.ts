import { AudioModule, requestRecordingPermissionsAsync, getRecordingPermissionsAsync } from 'expo-audio';

import { PermissionDeniedError } from '@/lib/user-error';

import { setPlaybackMode } from './phone-audio-session';
import type { Microphone } from './types';

const STREAM_OPTIONS = { sampleRate: 48_000, channels: 1, encoding: 'float32' };

async function requirePermission(): Promise<void> {
  // A request pauses the activity on Android, which reads as leaving the app, so it is made only when needed.
  if ((await getRecordingPermissionsAsync()).granted) return;
  if (!(await requestRecordingPermissionsAsync()).granted) throw new PermissionDeniedError('microphone');
}

export const phoneMicrophone: Microphone = {
  async listen(onChunk) {
    await requirePermission();
    const stream = new AudioModule.AudioStream(STREAM_OPTIONS);
    const subscription = stream.addListener('audioStreamBuffer', ({ data, sampleRate }) =>
      onChunk({ samples: new Float32Array(data), sampleRate }),
    );

    async function stopStream() {
      subscription.remove();
      stream.stop();
      stream.release();
      // On iOS the stream leaves a record-only audio session, in which nothing is audible.
      await setPlaybackMode();
    }

    try {
      await stream.start();
    } catch (error) {
      await stopStream();
      throw error;
    }
    return stopStream;
  },
};
