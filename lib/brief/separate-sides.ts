import { parseScript } from '@/lib/script/parse-script';
import type { ParsedLine } from '@/lib/script/types';
import { FRAMINGS } from '@/shared/framing';

import { detectLanguage } from './detect-language';
import { Lexicon } from './lexicon';
import type { Sentence } from './sentence';
import { splitSentences } from './split-sentences';
import type { TextRange } from './types';
import { unwrapText } from './unwrap-text';

/** Text between two speeches is stage action, unless it is longer than this. */
const MAX_ACTION_LENGTH = 400;
const SCENE_HEADING = /^[ \t\d>]{0,20}(?:INT|EXT)[. ]/im;

const TECHNICAL_CONCEPTS = [
  'landscape',
  'portrait',
  'megabyte',
  'subtitles',
  'slate',
  'fileName',
  'deadline',
  ...FRAMINGS,
] as const;
const MIN_TECHNICAL_CONCEPT_COUNT = 2;
/** A longer script is no misread heading. */
const MAX_CHECKED_SPEECH_COUNT = 4;
const MAX_CHAT_MESSAGE_COUNT = 30;
/** A brief that has this much text outside its dialogue states the requirements there. */
const MAX_CHAT_PREFACE_LENGTH = 120;

const isLengthLimit = (sentence: Sentence) => sentence.has('max') && (sentence.has('minute') || sentence.has('second'));
const isVideoRequest = (sentence: Sentence) => sentence.has('video') && sentence.has('submit');

/** A heading in capitals above instructions has the layout of a speech, but not its words. */
function isInstruction(text: string, range: TextRange): boolean {
  const folded = unwrapText(text, [range]);
  const sentences = splitSentences(folded, new Lexicon(detectLanguage(folded.text) ?? 'en', folded.text));
  const concepts = TECHNICAL_CONCEPTS.filter((concept) => sentences.some((sentence) => sentence.has(concept)));
  const requests = [isLengthLimit, isVideoRequest].filter((isRequest) => sentences.some(isRequest));
  return concepts.length + requests.length >= MIN_TECHNICAL_CONCEPT_COUNT;
}

/** A copied chat and a list of questions and answers alternate like a scene, but they are the whole brief. */
function isChat(text: string, speeches: ParsedLine[]): boolean {
  const range = { start: speeches[0]?.range.start ?? 0, end: speeches[speeches.length - 1]?.range.end ?? 0 };
  return (
    speeches.length > 1 &&
    speeches.length <= MAX_CHAT_MESSAGE_COUNT &&
    text.length - (range.end - range.start) <= MAX_CHAT_PREFACE_LENGTH &&
    !SCENE_HEADING.test(text) &&
    isInstruction(text, range)
  );
}

function listInstructionRanges(text: string, script: ParsedLine[]): TextRange[] {
  const firstSpeech = script[0]?.range;
  if (!firstSpeech) return [{ start: 0, end: text.length }];
  const headingIndex = text.slice(0, firstSpeech.start).search(SCENE_HEADING);
  const ranges = [{ start: 0, end: headingIndex === -1 ? firstSpeech.start : headingIndex }];
  script.forEach(({ range: { end: start } }, index) => {
    const nextSpeech = script[index + 1]?.range;
    const end = nextSpeech?.start ?? text.length;
    if (!nextSpeech || end - start > MAX_ACTION_LENGTH) ranges.push({ start, end });
  });
  return ranges;
}

/** Splits `text` into its dialogue, where "due Monday" is no requirement, and the ranges outside it. */
export function separateSides(text: string): { script: ParsedLine[]; instructionRanges: TextRange[] } {
  const speeches = parseScript(text);
  if (isChat(text, speeches)) return { script: [], instructionRanges: listInstructionRanges(text, []) };
  const script =
    speeches.length > MAX_CHECKED_SPEECH_COUNT ? speeches : speeches.filter(({ range }) => !isInstruction(text, range));
  return { script, instructionRanges: listInstructionRanges(text, script) };
}
