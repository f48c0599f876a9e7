import { throwIfCancelled } from '@/lib/user-error';
import { BRIEF_LIMITS } from '@/shared/input-limits';

import { detectLanguage } from './detect-language';
import { findChecklistTopics, findRequiredFiles, findSubtitles } from './find-checklist';
import { findDeadline } from './find-deadline';
import { findDurations, findMaxFileSize } from './find-limits';
import { findFileNameRule, findRole, findSubmitTo, findTitle } from './find-names';
import { findFraming, findRatios } from './find-picture';
import { Lexicon } from './lexicon';
import { separateSides } from './separate-sides';
import { splitSentences } from './split-sentences';
import type { ParseBriefOptions, ParsedBrief } from './types';
import { unwrapText } from './unwrap-text';

/** The longest that `parseBriefAsync` runs further steps before it lets the screen update. */
const TIME_SLICE_MS = 100;

/** Yields the completed fraction after each step. The fractions follow the steps' shares of a long brief's time. */
function* runParseSteps(text: string, options: ParseBriefOptions): Generator<number, ParsedBrief> {
  if (text.length > BRIEF_LIMITS.maxCharacterCount) {
    throw new RangeError(`text.length (${text.length}) must be at most ${BRIEF_LIMITS.maxCharacterCount}`);
  }
  const { script, instructionRanges } = separateSides(text);
  yield 0.2;
  const instructions = unwrapText(text, instructionRanges);
  const language = detectLanguage(instructions.text);
  const sentences = splitSentences(instructions, new Lexicon(language ?? 'en', instructions.text));
  yield 0.35;
  const deadline = findDeadline(text, sentences, { ...options, language });
  yield 0.55;
  const { framing, fullBodyShot } = findFraming(sentences);
  const ratios = findRatios(sentences);
  yield 0.65;
  const checklistTopics = findChecklistTopics(text, sentences, fullBodyShot);
  yield 0.8;
  const hasSeparateFiles = checklistTopics.some(({ value }) => value === 'separateFiles');
  const limits = { maxFileMB: findMaxFileSize(sentences), ...findDurations(sentences, hasSeparateFiles) };
  yield 0.9;
  return {
    language,
    title: findTitle(text, sentences),
    role: findRole(text, sentences),
    deadline,
    framing,
    ratios,
    ...limits,
    subtitlesRequired: findSubtitles(sentences),
    fileNameRule: findFileNameRule(text, sentences),
    submitTo: findSubmitTo(text, sentences),
    requiredFiles: findRequiredFiles(text, sentences, checklistTopics),
    checklistTopics,
    script,
  };
}

/** Proposes the requirements that `text` states. Throws a RangeError past `BRIEF_LIMITS.maxCharacterCount`. */
export function parseBrief(text: string, options: ParseBriefOptions): ParsedBrief {
  const steps = runParseSteps(text, options);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Like `parseBrief`, but returns to the event loop between slow steps. Rejects with CancelledError on abort. */
export async function parseBriefAsync(
  text: string,
  options: ParseBriefOptions,
  { signal, onProgress }: { signal: AbortSignal; onProgress(fraction: number): void },
): Promise<ParsedBrief> {
  const steps = runParseSteps(text, options);
  let sliceStartMs = Date.now();
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress(step.value);
      await new Promise((resolve) => setTimeout(resolve));
      sliceStartMs = Date.now();
    }
    throwIfCancelled(signal);
  }
}
