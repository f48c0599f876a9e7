import { PermissionDeniedError } from '@/lib/user-error';
import type { Microphone } from '@/services/voice/types';

/** About the 100 ms that the phone delivers at a time. */
const CHUNK_SAMPLE_COUNT = 4096;
/** The phone's stream is unprocessed too. */
const CONSTRAINTS = { audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false } };

async function openStream(): Promise<MediaStream> {
  try {
    return await navigator.mediaDevices.getUserMedia(CONSTRAINTS);
  } catch (error) {
    const isDenied = error instanceof DOMException && error.name === 'NotAllowedError';
    throw isDenied ? new PermissionDeniedError('microphone') : error;
  }
}

export const browserMicrophone: Microphone = {
  async listen(onChunk) {
    const stream = await openStream();
    const context = new AudioContext();
    const processor = context.createScriptProcessor(CHUNK_SAMPLE_COUNT, 1, 1);
    processor.onaudioprocess = ({ inputBuffer }) =>
      onChunk({ samples: inputBuffer.getChannelData(0).slice(), sampleRate: inputBuffer.sampleRate });
    context.createMediaStreamSource(stream).connect(processor).connect(context.destination);
    return async () => {
      processor.onaudioprocess = null;
      for (const track of stream.getTracks()) track.stop();
      await context.close();
    };
  },
};
