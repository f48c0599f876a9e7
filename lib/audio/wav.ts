import { clamp } from '@/lib/math';

const HEADER_SIZE_BYTES = 44;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 0x7fff;

/** Encodes mono `samples` from -1 to 1, multiplied by `gain`, as a 16-bit PCM WAV file. */
export function encodeWav(samples: Float32Array, sampleRate: number, gain = 1): Uint8Array<ArrayBuffer> {
  const dataSizeBytes = samples.length * BYTES_PER_SAMPLE;
  const bytes = new Uint8Array(HEADER_SIZE_BYTES + dataSizeBytes);
  const view = new DataView(bytes.buffer);
  const encoder = new TextEncoder();
  bytes.set(encoder.encode('RIFF'), 0);
  view.setUint32(4, bytes.length - 8, true);
  bytes.set(encoder.encode('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // Size of the format chunk
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  bytes.set(encoder.encode('data'), 36);
  view.setUint32(40, dataSizeBytes, true);
  for (let index = 0; index < samples.length; index++) {
    const value = Math.round(clamp((samples[index] ?? 0) * gain, -1, 1) * MAX_SAMPLE_VALUE);
    view.setInt16(HEADER_SIZE_BYTES + index * BYTES_PER_SAMPLE, value, true);
  }
  return bytes;
}
