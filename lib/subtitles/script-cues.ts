import type { SubtitleCue } from '@/lib/draft/draft';
import { sum } from '@/lib/math';
import type { CueTime } from '@/lib/recorder/cue-runner';
import { estimateVoicedDurationMs } from '@/lib/recorder/line-timing';

import type { TimeRange } from './cue-edits';
import { getReadingTimeMs } from './cue-limits';
import { clipRanges } from './speech-ranges';
import { distributeSpeech, extendForReading, getSpeechDurationMs, timeText } from './time-text';

export interface SpokenLine {
  id: string;
  text: string;
  isMine: boolean;
}

export interface ScriptTiming {
  lines: readonly SpokenLine[];
  /** Empty when the take was recorded without the reader. */
  cueTimes: readonly CueTime[];
  speech: readonly TimeRange[];
  durationMs: number;
  lang: string;
}

/** Shorter speech at the edge of a line's window is the tail of a neighbouring line. */
const MAX_SPILL_MS = 300;
/** Speech shorter than this fraction of the lines' estimated duration is too short to hold them all. */
const MIN_COMPLETE_FRACTION = 0.6;

function timeCuedLines({ lines, cueTimes, speech, durationMs, lang }: ScriptTiming): SubtitleCue[] {
  const linesById = new Map(lines.map((line) => [line.id, line]));
  return cueTimes.flatMap(({ scriptLineId, atMs }, index) => {
    const line = linesById.get(scriptLineId);
    const window = { startMs: atMs, endMs: Math.min(durationMs, cueTimes[index + 1]?.atMs ?? durationMs) };
    if (!line?.isMine) return [];
    const lineSpeech = clipRanges(speech, window).filter(({ startMs, endMs }) => {
      const isAtEdge = startMs === window.startMs || endMs === window.endMs;
      return !isAtEdge || endMs - startMs > MAX_SPILL_MS;
    });
    return timeText(line.text, lineSpeech, lang);
  });
}

/** Returns `lines`, or only the opening ones that fit in `speechMs` if the take stopped early. */
function selectPerformedLines(lines: readonly SpokenLine[], speechMs: number): readonly SpokenLine[] {
  const durationsMs = lines.map(({ text }) => estimateVoicedDurationMs(text));
  if (speechMs >= sum(durationsMs) * MIN_COMPLETE_FRACTION) return lines;
  let elapsedMs = 0;
  const lineCount = durationsMs.findIndex((durationMs) => {
    const midpointMs = elapsedMs + durationMs / 2;
    elapsedMs += durationMs;
    return midpointMs > speechMs;
  });
  return lineCount === -1 ? lines : lines.slice(0, Math.max(1, lineCount));
}

/** The other roles may have been read aloud or left out: the script whose length is nearer to the speech's decides. */
function timeUncuedLines({ lines, speech, lang }: ScriptTiming): SubtitleCue[] {
  const speechMs = getSpeechDurationMs(speech);
  const getMismatch = (candidates: readonly SpokenLine[]) =>
    Math.abs(Math.log(sum(candidates.map(({ text }) => getReadingTimeMs({ text, lang }))) / speechMs));
  const myLines = lines.filter((line) => line.isMine);
  const spokenLines = getMismatch(lines) < getMismatch(myLines) ? lines : selectPerformedLines(myLines, speechMs);
  const speechByLine = distributeSpeech(
    spokenLines.map((line) => line.text),
    speech,
  );
  return spokenLines.flatMap((line, index) =>
    line.isMine ? timeText(line.text, speechByLine[index] ?? [], lang) : [],
  );
}

/** Returns cues for the user's lines. A line during which nothing was said gets none. */
export function createScriptCues(timing: ScriptTiming): SubtitleCue[] {
  const lineIds = new Set(timing.lines.map((line) => line.id));
  const hasCueTimes = timing.cueTimes.some(({ scriptLineId }) => lineIds.has(scriptLineId));
  return extendForReading(hasCueTimes ? timeCuedLines(timing) : timeUncuedLines(timing), timing.durationMs);
}
