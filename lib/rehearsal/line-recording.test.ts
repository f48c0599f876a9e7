import { BufferSource, Input, WAVE } from 'mediabunny';

import { encodeLineRecording } from './line-recording';

/** Returns chunks of 100 ms at 8 kHz. */
const createChunks = (chunkCount, amplitude) =>
  Array.from({ length: chunkCount }, () => new Float32Array(800).fill(amplitude));

test('keeps the voice and 200 ms on each side of it', async () => {
  const wav = encodeLineRecording([...createChunks(10, 0), ...createChunks(5, 0.1), ...createChunks(10, 0)], 8000);

  const input = new Input({ source: new BufferSource(wav), formats: [WAVE] });
  expect(await input.computeDuration()).toBeCloseTo(0.9);
});

test('raises a quiet voice to a peak of -3 dB', () => {
  const wav = encodeLineRecording(createChunks(1, 0.01), 8000);

  expect(new DataView(wav.buffer).getInt16(44, true)).toBe(23_197);
});

test.each([0, 10])('rejects %i chunks of silence', (chunkCount) => {
  expect(() => encodeLineRecording(createChunks(chunkCount, 0), 8000)).toThrow('rehearsal.recording.silent');
});
