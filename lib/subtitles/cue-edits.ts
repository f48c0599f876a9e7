import type { SubtitleCue } from '@/lib/draft/draft';
import { clamp } from '@/lib/math';

import { joinTexts, splitTextAt } from './split-text';

// Each function takes one track, sorted by start time, and returns a new one.

export type TimeRange = Pick<SubtitleCue, 'startMs' | 'endMs'>;
export type CuePart = 'start' | 'end' | 'whole';

/** An edit may go below MIN_CUE_DURATION_MS, which earns a warning, but not below this. */
export const MIN_EDITED_DURATION_MS = 200;
const DEFAULT_DURATION_MS = 2000;

function spliceCues(cues: readonly SubtitleCue[], index: number, deleteCount: number, ...inserted: SubtitleCue[]) {
  return cues.slice(0, index).concat(inserted, cues.slice(index + deleteCount));
}

/** Returns the first range from `atMs` on that no cue covers, or null if there is none before `durationMs`. */
export function findFreeRange(cues: readonly SubtitleCue[], atMs: number, durationMs: number): TimeRange | null {
  let startMs = Math.round(atMs);
  for (const cue of cues) {
    if (Math.min(cue.startMs, durationMs) - startMs >= MIN_EDITED_DURATION_MS) {
      return { startMs, endMs: Math.min(cue.startMs, durationMs) };
    }
    startMs = Math.max(startMs, cue.endMs);
  }
  return durationMs - startMs >= MIN_EDITED_DURATION_MS ? { startMs, endMs: durationMs } : null;
}

/** Returns an empty cue at the start of `freeRange`. */
export function createEmptyCue({ startMs, endMs }: TimeRange, lang: string): SubtitleCue {
  return { startMs, endMs: Math.min(endMs, startMs + DEFAULT_DURATION_MS), text: '', lang };
}

export function insertCue(cues: readonly SubtitleCue[], cue: SubtitleCue): SubtitleCue[] {
  const nextIndex = cues.findIndex((other) => other.startMs > cue.startMs);
  return spliceCues(cues, nextIndex === -1 ? cues.length : nextIndex, 0, cue);
}

export const updateCue = (cues: readonly SubtitleCue[], index: number, changes: Partial<SubtitleCue>) =>
  cues.map((cue, cueIndex) => (cueIndex === index ? { ...cue, ...changes } : cue));

export const deleteCue = (cues: readonly SubtitleCue[], index: number) => spliceCues(cues, index, 1);

export const canSplitCue = (cue: SubtitleCue) =>
  cue.endMs - cue.startMs >= 2 * MIN_EDITED_DURATION_MS && splitTextAt(cue.text, 0.5) !== null;

/** Splits the cue at `atMs`. If that is too near an edge, the time is shared in proportion to the two texts. */
export function splitCue(cues: readonly SubtitleCue[], index: number, atMs: number): SubtitleCue[] {
  const cue = cues[index];
  if (!cue || !canSplitCue(cue)) return [...cues];
  const [minMs, maxMs] = [cue.startMs + MIN_EDITED_DURATION_MS, cue.endMs - MIN_EDITED_DURATION_MS];
  const isInside = atMs >= minMs && atMs <= maxMs;
  const durationMs = cue.endMs - cue.startMs;
  const [firstText = '', secondText = ''] =
    splitTextAt(cue.text, isInside ? (atMs - cue.startMs) / durationMs : 0.5) ?? [];
  const proportionalMs = cue.startMs + (durationMs * firstText.length) / (firstText.length + secondText.length);
  const splitMs = Math.round(isInside ? atMs : clamp(proportionalMs, minMs, maxMs));
  const first = { ...cue, endMs: splitMs, text: firstText };
  return spliceCues(cues, index, 1, first, { ...cue, startMs: splitMs, text: secondText });
}

export function mergeWithNextCue(cues: readonly SubtitleCue[], index: number): SubtitleCue[] {
  const [cue, next] = [cues[index], cues[index + 1]];
  if (!cue || !next) return [...cues];
  const merged = { ...cue, endMs: Math.max(cue.endMs, next.endMs), text: joinTexts(cue.text, next.text) };
  return spliceCues(cues, index, 2, merged);
}

/** Returns the range in which the cue may move. An imported cue keeps the overlap that it already has. */
export function getCueBounds(cues: readonly SubtitleCue[], index: number, durationMs: number): TimeRange {
  const { startMs = 0, endMs = durationMs } = cues[index] ?? {};
  return {
    startMs: Math.min(startMs, cues[index - 1]?.endMs ?? 0),
    endMs: Math.max(endMs, Math.min(durationMs, cues[index + 1]?.startMs ?? durationMs)),
  };
}

/** Moves `part` of `range` by `deltaMs`, as far as `bounds` allow. */
export function retimeRange(
  { startMs, endMs }: TimeRange,
  part: CuePart,
  deltaMs: number,
  bounds: TimeRange,
): TimeRange {
  'worklet';
  const slackMs = Math.max(0, endMs - startMs - MIN_EDITED_DURATION_MS);
  const minDeltaMs = part === 'end' ? -slackMs : bounds.startMs - startMs;
  const maxDeltaMs = part === 'start' ? slackMs : bounds.endMs - endMs;
  const shiftMs = clamp(Math.round(deltaMs), minDeltaMs, maxDeltaMs);
  return { startMs: part === 'end' ? startMs : startMs + shiftMs, endMs: part === 'start' ? endMs : endMs + shiftMs };
}
