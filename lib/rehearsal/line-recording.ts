import { measureLevels } from '@/lib/audio/levels';
import { encodeWav } from '@/lib/audio/wav';
import { sum } from '@/lib/math';
import { UserError } from '@/lib/user-error';

export const MAX_RECORDING_DURATION_MS = 120_000;

/** A recording whose loudest chunk is below this holds no voice. */
const MIN_VOICE_DB = -60;
/** A chunk this far below the loudest one counts as silence. */
const SILENCE_BELOW_LOUDEST_DB = 25;
/** The chunks kept on each side of the voice, which hold soft consonants. */
const PADDING_CHUNK_COUNT = 2;
const TARGET_PEAK_DB = -3;

/** Returns a WAV file of `chunks` without the silence at either end, at an even loudness. */
export function encodeLineRecording(chunks: readonly Float32Array[], sampleRate: number): Uint8Array<ArrayBuffer> {
  const levels = chunks.map(measureLevels);
  const loudestDb = Math.max(...levels.map((level) => level.rmsDb));
  if (loudestDb < MIN_VOICE_DB) throw new UserError('rehearsal.recording.silent');

  const hasVoice = levels.map((level) => level.rmsDb > loudestDb - SILENCE_BELOW_LOUDEST_DB);
  const keptChunks = chunks.slice(
    Math.max(0, hasVoice.indexOf(true) - PADDING_CHUNK_COUNT),
    hasVoice.lastIndexOf(true) + 1 + PADDING_CHUNK_COUNT,
  );
  const samples = new Float32Array(sum(keptChunks.map((chunk) => chunk.length)));
  let offset = 0;
  for (const chunk of keptChunks) {
    samples.set(chunk, offset);
    offset += chunk.length;
  }
  const peakDb = Math.max(...levels.map((level) => level.peakDb));
  return encodeWav(samples, sampleRate, 10 ** ((TARGET_PEAK_DB - peakDb) / 20));
}
