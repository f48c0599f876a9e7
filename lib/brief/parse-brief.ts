import { BRIEF_LIMITS } from '@/shared/input-limits';

import { detectLanguage } from './detect-language';
import { findChecklistTopics, findRequiredFiles, findSubtitles } from './find-checklist';
import { findDeadline } from './find-deadline';
import { findDurations, findMaxFileSize } from './find-limits';
import { findFileNameRule, findRole, findSubmitTo, findTitle } from './find-names';
import { findFraming, findRatios } from './find-picture';
import { getLexicon } from './lexicon';
import { separateSides } from './separate-sides';
import { splitSentences } from './split-sentences';
import type { ParseBriefOptions, ParsedBrief } from './types';
import { unwrapText } from './unwrap-text';

/** Proposes the requirements that `text` states. Throws a RangeError past `BRIEF_LIMITS.maxCharacterCount`. */
export function parseBrief(text: string, options: ParseBriefOptions): ParsedBrief {
  if (text.length > BRIEF_LIMITS.maxCharacterCount) {
    throw new RangeError(`text.length (${text.length}) must be at most ${BRIEF_LIMITS.maxCharacterCount}`);
  }
  const { script, instructionRanges } = separateSides(text);
  const instructions = unwrapText(text, instructionRanges);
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
