import { parseScript } from '@/lib/script/parse-script';
import { BRIEF_LIMITS } from '@/shared/input-limits';

import { detectLanguage } from './detect-language';
import { findChecklistTopics, findRequiredFiles, findSubtitles } from './find-checklist';
import { findDeadline } from './find-deadline';
import { findDurations, findMaxFileSize } from './find-limits';
import { findFileNameRule, findRole, findSubmitTo, findTitle } from './find-names';
import { findFraming, findRatios } from './find-picture';
import { getLexicon } from './lexicon';
import { splitSentences } from './split-sentences';
import type { ParseBriefOptions, ParsedBrief, TextRange } from './types';
import { unwrapText } from './unwrap-text';

/** Text between two speeches is stage action, unless it is longer than this. */
const MAX_ACTION_LENGTH = 400;
const SCENE_HEADING = /^[ \t\d]{0,20}(?:INT|EXT)[. ]/im;

/** Returns the parts of `text` outside the sides, where "due Monday" is dialogue and no requirement. */
function listInstructionRanges(text: string, speeches: TextRange[]): TextRange[] {
  const [firstSpeech] = speeches;
  if (!firstSpeech) return [{ start: 0, end: text.length }];
  const headingIndex = text.slice(0, firstSpeech.start).search(SCENE_HEADING);
  const ranges = [{ start: 0, end: headingIndex === -1 ? firstSpeech.start : headingIndex }];
  speeches.forEach(({ end: start }, index) => {
    const nextSpeech = speeches[index + 1];
    const end = nextSpeech?.start ?? text.length;
    if (!nextSpeech || end - start > MAX_ACTION_LENGTH) ranges.push({ start, end });
  });
  return ranges;
}

/** Proposes the requirements that `text` states. Throws a RangeError past `BRIEF_LIMITS.maxCharacterCount`. */
export function parseBrief(text: string, options: ParseBriefOptions): ParsedBrief {
  if (text.length > BRIEF_LIMITS.maxCharacterCount) {
    throw new RangeError(`text.length (${text.length}) must be at most ${BRIEF_LIMITS.maxCharacterCount}`);
  }
  const script = parseScript(text);
  const instructions = unwrapText(
    text,
    listInstructionRanges(
      text,
      script.map((line) => line.range),
    ),
  );
  const language = detectLanguage(instructions.text);
  const sentences = splitSentences(instructions, getLexicon(language ?? 'en'));

  const { framing, fullBodyShot } = findFraming(sentences);
  const checklistTopics = findChecklistTopics(text, sentences, fullBodyShot);
  const hasSeparateFiles = checklistTopics.some(({ value }) => value === 'separateFiles');
  return {
    language,
    title: findTitle(text, sentences),
    role: findRole(text, sentences),
    deadline: findDeadline(text, sentences, { ...options, language }),
    framing,
    maxFileMB: findMaxFileSize(sentences),
    ratios: findRatios(sentences),
    ...findDurations(sentences, hasSeparateFiles),
    subtitlesRequired: findSubtitles(sentences),
    fileNameRule: findFileNameRule(text, sentences),
    submitTo: findSubmitTo(text, sentences),
    requiredFiles: findRequiredFiles(text, sentences, checklistTopics),
    checklistTopics,
    script,
  };
}
