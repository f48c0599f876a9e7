export interface TimedLine {
  text: string;
  /** How long the line took in the latest rehearsal. */
  spokenDurationMs: number | null;
}

/** About 150 English words a minute. */
const LETTER_DURATION_MS = 70;
/** A Chinese, Japanese or Korean character is a whole syllable. */
const SYLLABLE_DURATION_MS = 200;
const SYLLABLE_PATTERN = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/g;
const BREATH_DURATION_MS = 900;

/** Returns the time that saying `text` takes, without the breath before it. */
export function estimateVoicedDurationMs(text: string): number {
  const syllableCount = text.match(SYLLABLE_PATTERN)?.length ?? 0;
  return syllableCount * SYLLABLE_DURATION_MS + (text.length - syllableCount) * LETTER_DURATION_MS;
}

export const estimateSpeechDurationMs = (text: string) => BREATH_DURATION_MS + estimateVoicedDurationMs(text);

/** Returns how long the reader waits for the user's `line`. `pauseScale` is the user's adjustment. */
export function getPauseMs(line: TimedLine, pauseScale: number): number {
  return Math.round((line.spokenDurationMs ?? estimateSpeechDurationMs(line.text)) * pauseScale);
}
