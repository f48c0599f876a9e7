import { getPauseMs, type TimedLine } from './line-timing';

export interface CueTime {
  scriptLineId: string;
  /** Measured from the start of the recording. */
  atMs: number;
}

interface CueRunnerOptions<Line> {
  lines: readonly Line[];
  pauseScale: number;
  /** False for a line during which the reader stays silent. */
  shouldPerform(line: Line): boolean;
  /** Resolves when the line has been spoken or `stopLine` is called. */
  performLine(line: Line): Promise<void>;
  stopLine(): void;
  /** Receives `lines.length` after the last line. */
  onCue(lineIndex: number): void;
  onError(error: unknown): void;
}

export interface CueRunner {
  advance(): void;
  /** Stops the reader and returns when each line was cued. */
  stop(): CueTime[];
}

/** Cues `lines` in order, from now: it speaks the partner's lines and pauses for the user's. */
export function startCueRunner<Line extends TimedLine & { id: string }>(options: CueRunnerOptions<Line>): CueRunner {
  const { lines } = options;
  const startedAtMs = Date.now();
  const cueTimes: CueTime[] = [];
  /** Null once stopped. */
  let currentIndex: number | null = null;
  let pauseTimer: ReturnType<typeof setTimeout> | undefined;

  function cueLine(index: number): void {
    currentIndex = index;
    options.onCue(index);
    const line = lines[index];
    if (!line) return;
    cueTimes.push({ scriptLineId: line.id, atMs: Date.now() - startedAtMs });

    const cueNextLine = () => {
      if (currentIndex === index) cueLine(index + 1);
    };
    const startPause = () => {
      if (currentIndex === index) pauseTimer = setTimeout(cueNextLine, getPauseMs(line, options.pauseScale));
    };
    if (!options.shouldPerform(line)) return startPause();
    options.performLine(line).then(cueNextLine, (error: unknown) => {
      // A failed voice must not end the take, so the line gets a pause instead.
      options.onError(error);
      startPause();
    });
  }

  function interruptLine(): void {
    clearTimeout(pauseTimer);
    options.stopLine();
  }

  cueLine(0);
  return {
    advance() {
      if (currentIndex === null || currentIndex >= lines.length) return;
      interruptLine();
      cueLine(currentIndex + 1);
    },
    stop() {
      currentIndex = null;
      interruptLine();
      return cueTimes;
    },
  };
}
