import type { Cue } from './cue-formats';
import type { ClassifiedLine } from './line-kinds';
import {
  endsSentence,
  hasConversationalWord,
  isInstruction,
  resemblesAction,
  resemblesSpeech,
  splitWords,
  startsLowerCase,
  UNSPACED_CHARACTER,
} from './text-features';

/** What the script as a whole reveals about where a speech ends. */
export interface Layout {
  /** True when blank lines separate the speeches, so that a paragraph is one speech. */
  usesBlanks: boolean;
  /** True when a speech is seen to wrap in mid-sentence. */
  isWrapped: boolean;
  /** The length of the longest first line of a speech, which approximates the dialogue column. */
  columnWidth: number;
  speakerWords: ReadonlySet<string>;
}

/** Proportional fonts make the character count of a full line vary by about this factor. */
const FULL_LINE_RATIO = 0.9;
/** A line of dialogue exceeds `columnWidth` by at most one long word. */
const MAX_OVERHANG_LENGTH = 9;

const isParenthetical = (text: string) => /^[(（[][^()（）]*[)）\]]$/.test(text);
const countMatches = (text: string, pattern: RegExp) => text.match(pattern)?.length ?? 0;
const getBracketBalance = (text: string) => countMatches(text, /[(（[「『]/g) - countMatches(text, /[)）\]」』]/g);

export function measureLayout(lines: ClassifiedLine[], cues: Cue[]): Layout {
  const firstLines = cues.map(({ format, lineIndex }) => {
    const hasParenthetical = isParenthetical(lines[lineIndex + 1]?.text ?? '');
    const index = format === 'block' ? lineIndex + (hasParenthetical ? 2 : 1) : lineIndex;
    return { text: lines[index]?.text ?? '', nextIndex: index + 1 };
  });
  const cueIndices = new Set(cues.map((cue) => cue.lineIndex));
  return {
    usesBlanks: cues.filter((cue) => lines[cue.lineIndex]?.followsBlank).length >= cues.length * 0.8,
    isWrapped: firstLines.some(
      ({ text, nextIndex }) =>
        !endsSentence(text) && !cueIndices.has(nextIndex) && lines[nextIndex]?.followsBlank === false,
    ),
    columnWidth: firstLines.reduce((width, { text }) => Math.max(width, text.length), 0),
    speakerWords: new Set(cues.flatMap((cue) => splitWords(cue.speaker)).filter((word) => word !== 'the')),
  };
}

/** Decides from wording and line lengths alone, for text that has lost its blank lines and indentation. */
function continuesWithoutLayout(previousText: string, text: string, layout: Layout): boolean {
  if (startsLowerCase(text)) return true;
  const firstWordLength = UNSPACED_CHARACTER.test(text.charAt(0)) ? 1 : (text.split(' ', 1)[0] ?? '').length + 1;
  const hadRoom = previousText.length + firstWordLength <= layout.columnWidth * FULL_LINE_RATIO;
  const isAction = resemblesAction(text, layout.speakerWords);
  if (!endsSentence(previousText)) return !(hadRoom && isAction);
  if (isAction || isInstruction(text) || text.length > layout.columnWidth + MAX_OVERHANG_LENGTH) return false;
  if (hadRoom) return false;
  return layout.isWrapped || resemblesSpeech(text) || hasConversationalWord(text);
}

function continuesSpeech(previous: ClassifiedLine, line: ClassifiedLine, cue: Cue, layout: Layout): boolean {
  const isMidSentence = !endsSentence(previous.text);
  // A wrapped sentence can begin its next line with a word such as "time:" or "scene".
  if (line.kind !== 'text') return isMidSentence && !line.followsBlank && startsLowerCase(line.text);
  // In sides without capitals, a lower-case line says nothing about the sentence before it.
  if (startsLowerCase(cue.speaker)) return !line.followsBlank && !resemblesAction(line.text, layout.speakerWords);
  if (line.followsPageBreak) return isMidSentence || continuesWithoutLayout(previous.text, line.text, layout);
  if (line.followsBlank) return isMidSentence && startsLowerCase(line.text);
  if (cue.format === 'block' && line.indent < previous.indent - 6 && !isParenthetical(previous.text)) return false;
  if (layout.usesBlanks || /^[(（[]/.test(line.text)) return true;
  if (cue.format === 'block' && line.indent > 0 && line.indent === previous.indent) return true;
  const hasHangingIndent = cue.format !== 'block' && line.indent > previous.indent;
  if (hasHangingIndent && !resemblesAction(line.text, layout.speakerWords)) return true;
  if (/[)）\]]$/.test(previous.text)) return cue.format === 'block' || resemblesSpeech(line.text);
  return continuesWithoutLayout(previous.text, line.text, layout);
}

/** Returns the index after the last line of the speech of `cue`, which is at most `limitIndex`. */
export function findSpeechEnd(lines: ClassifiedLine[], cue: Cue, limitIndex: number, layout: Layout): number {
  let openBracketCount = getBracketBalance(cue.speech);
  let hasWords = cue.speech !== '' && !isParenthetical(cue.speech);
  let index = cue.lineIndex + 1;
  for (; index < limitIndex; index++) {
    const [previous, line] = [lines[index - 1], lines[index]];
    if (!previous || !line || line.kind === 'start' || line.kind === 'end') break;
    const isInsideBrackets = openBracketCount > 0 && (!line.followsBlank || line.followsPageBreak);
    if (hasWords && !isInsideBrackets && (cue.format === 'bracket' || !continuesSpeech(previous, line, cue, layout)))
      break;
    const balance = getBracketBalance(line.text);
    hasWords ||= openBracketCount === 0 && balance === 0 && !isParenthetical(line.text);
    openBracketCount = Math.max(0, openBracketCount + balance);
  }
  return index;
}
