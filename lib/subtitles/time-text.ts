import type { SubtitleCue } from '@/lib/draft/draft';
import { sum } from '@/lib/math';

import type { TimeRange } from './cue-edits';
import { countCharacters, getReadingTimeMs, MAX_CUE_DURATION_MS } from './cue-limits';
import { clipRanges } from './speech-ranges';
import { splitIntoCueTexts, splitTextAt } from './split-text';

/** A pause counts as the end of a text if it comes within this fraction of the text's expected length. */
const PAUSE_TOLERANCE = 0.5;

export const getSpeechDurationMs = (speech: readonly TimeRange[]) =>
  sum(speech.map(({ startMs, endMs }) => endMs - startMs));

/** Returns the source time after `expectedMs` of speech, moved to a pause near it. Longer pauses are preferred. */
function findBoundaryMs(speech: readonly TimeRange[], expectedMs: number): number {
  let boundaryMs = 0;
  let bestScore = -Infinity;
  let spokenMs = 0;
  for (const [index, { startMs, endMs }] of speech.entries()) {
    const isInside = expectedMs >= spokenMs && expectedMs <= spokenMs + endMs - startMs;
    if (isInside && bestScore === -Infinity) boundaryMs = Math.round(startMs + expectedMs - spokenMs);
    spokenMs += endMs - startMs;
    const next = speech[index + 1];
    const errorMs = Math.abs(spokenMs - expectedMs);
    if (!next || errorMs > expectedMs * PAUSE_TOLERANCE) continue;
    const score = next.startMs - endMs - errorMs;
    if (score > bestScore) [boundaryMs, bestScore] = [endMs, score];
  }
  return boundaryMs;
}

/** Shares `speech` among `texts`, in order and in proportion to their lengths. Returns the speech of each. */
export function distributeSpeech(texts: readonly string[], speech: readonly TimeRange[]): TimeRange[][] {
  let remainingSpeech = [...speech];
  let remainingCount = sum(texts.map(countCharacters));
  return texts.map((text, index) => {
    if (index === texts.length - 1) return remainingSpeech;
    const characterCount = countCharacters(text);
    const expectedMs = (getSpeechDurationMs(remainingSpeech) * characterCount) / Math.max(1, remainingCount);
    const boundaryMs = findBoundaryMs(remainingSpeech, expectedMs);
    const textSpeech = clipRanges(remainingSpeech, { startMs: 0, endMs: boundaryMs });
    remainingSpeech = clipRanges(remainingSpeech, { startMs: boundaryMs, endMs: Infinity });
    remainingCount -= characterCount;
    return textSpeech;
  });
}

function createCues(texts: readonly string[], speech: readonly TimeRange[], lang: string): SubtitleCue[] {
  return distributeSpeech(texts, speech).flatMap((textSpeech, index) => {
    const [text, startMs, endMs] = [texts[index], textSpeech[0]?.startMs, textSpeech.at(-1)?.endMs];
    if (text === undefined || startMs === undefined || endMs === undefined) return [];
    const halves = endMs - startMs > MAX_CUE_DURATION_MS && splitTextAt(text, 0.5);
    if (halves) return createCues(halves, textSpeech, lang);
    return [{ startMs, endMs: Math.min(endMs, startMs + MAX_CUE_DURATION_MS), text, lang }];
  });
}

/** Returns the cues of `text`, which is spoken during `speech`, split to the limits of `lang`. */
export const timeText = (text: string, speech: readonly TimeRange[], lang: string) =>
  createCues(splitIntoCueTexts(text, lang), speech, lang);

/** Keeps each cue on screen until it can be read, as far as the next cue and `durationMs` allow. */
export function extendForReading(cues: readonly SubtitleCue[], durationMs: number): SubtitleCue[] {
  return cues.map((cue, index) => {
    const limitMs = Math.min(cues[index + 1]?.startMs ?? durationMs, cue.startMs + MAX_CUE_DURATION_MS);
    return { ...cue, endMs: Math.max(cue.endMs, Math.min(limitMs, cue.startMs + getReadingTimeMs(cue))) };
  });
}
