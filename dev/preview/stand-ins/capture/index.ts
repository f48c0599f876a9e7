import { revokeBlobUri } from '@/dev/preview/stand-ins/core/browser-blobs';
import type { Capture, CapturePermission, CaptureServices } from '@/services/capture/types';
import type { CoreServices } from '@/services/core/types';

import { BrowserCameraPreview } from './browser-camera-preview';

const TONES = { tick: { frequency: 880, durationSec: 0.12 }, final: { frequency: 1320, durationSec: 0.35 } };

async function isDenied(permission: CapturePermission): Promise<boolean> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia(
      permission === 'camera' ? { video: true } : { audio: true },
    );
    stream.getTracks().forEach((track) => track.stop());
    return false;
  } catch (error) {
    // The preview reports any other failure, such as a missing camera.
    return error instanceof DOMException && error.name === 'NotAllowedError';
  }
}

function createCapture({ files }: CoreServices): Capture {
  let audioContext: AudioContext | undefined;
  return {
    supportsFocusLock: false,
    async findMissingPermission() {
      if (await isDenied('camera')) return 'camera';
      return (await isDenied('microphone')) ? 'microphone' : null;
    },
    async moveRecording(uri, path) {
      await files.importFile(uri, path);
      revokeBlobUri(uri);
    },
    playCountdownTone(tone) {
      audioContext ??= new AudioContext();
      const oscillator = new OscillatorNode(audioContext, { frequency: TONES[tone].frequency });
      oscillator.connect(new GainNode(audioContext, { gain: 0.3 })).connect(audioContext.destination);
      oscillator.start();
      oscillator.stop(audioContext.currentTime + TONES[tone].durationSec);
    },
  };
}

export function createBrowserCaptureServices(core: CoreServices): CaptureServices {
  return { capture: createCapture(core), CameraPreview: BrowserCameraPreview };
}
