import { clamp } from '@/lib/math';

export interface Playback {
  lineIndex: number;
  isPlaying: boolean;
  /** Grows with each cue, so that cueing the current line again restarts it. */
  cueCount: number;
}

export const INITIAL_PLAYBACK: Playback = { lineIndex: 0, isPlaying: false, cueCount: 0 };

/** A shorter turn means that the user skipped the line, and says nothing about how long it takes. */
export const MIN_SPOKEN_DURATION_MS = 400;

export const limitLineIndex = (lineIndex: number, lineCount: number) => clamp(lineIndex, 0, Math.max(0, lineCount - 1));

export function cueLine(playback: Playback, lineIndex: number, isPlaying = playback.isPlaying): Playback {
  return { lineIndex, isPlaying, cueCount: playback.cueCount + 1 };
}

/** After the last line, the scene returns to the first and plays on only if `isLooping`. */
export function cueNextLine(playback: Playback, lineCount: number, isLooping: boolean): Playback {
  const nextIndex = playback.lineIndex + 1;
  return nextIndex < lineCount ? cueLine(playback, nextIndex) : cueLine(playback, 0, playback.isPlaying && isLooping);
}

export function cuePreviousLine(playback: Playback, lineCount: number): Playback {
  return cueLine(playback, Math.max(0, limitLineIndex(playback.lineIndex, lineCount) - 1));
}
