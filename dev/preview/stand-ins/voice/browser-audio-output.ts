import type { AudioOutput } from '@/services/voice/types';

export function createBrowserAudioOutput(): AudioOutput {
  let audio: HTMLAudioElement | undefined;
  return {
    // A browser has no audio session.
    activate: async () => {},
    subscribeToInterruptions: () => () => {},
    play: (uri) =>
      new Promise((resolve, reject) => {
        audio?.pause();
        audio = new Audio(uri);
        // The pause event also fires at the end of the file.
        audio.onpause = () => resolve();
        audio.play().catch(reject);
      }),
    stop: () => audio?.pause(),
  };
}
