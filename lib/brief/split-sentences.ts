import type { FoldedText } from './fold-text';
import type { Lexicon } from './lexicon';
import { Sentence } from './sentence';

/** Rules compare the matches of a sentence pairwise, so this bound keeps the total time linear. */
const MAX_SENTENCE_LENGTH = 500;
const MAX_HEADING_LENGTH = 40;

const TIMESTAMP = String.raw`(?:\[[^\]\n]{0,24}\d:\d\d[^\]\n]{0,16}\]|\d[\d./]{5,9},? \d\d?:\d\d(?: ?[ap]m)? -(?= [^:\n]{1,30}:))`;
export const CHAT_TIMESTAMP = new RegExp(`^(?:\\[[^\\]]{1,30}\\] ?|[^[\\]]{1,30},? )?${TIMESTAMP}$`);

const ABBREVIATIONS =
  'max|min|mins|sec|seg|sek|approx|aprox|ca|env|incl|inkl|mind|bzw|spat|vs|dr|mr|mrs|ms|no|nr|ep|rev|rs|ext|int|hrs?|[ap]\\.m|[a-zа-я]|мин|сек|макс';
const SHORT_MONTHS =
  'jan|feb|mar|apr|jun|jul|aug|sept?|oct|nov|dec|okt|dez|janv|fevr?|avr|juil|ene|abr|ago|dic|set|out|ott';
const SHORT_WEEKDAYS = 'mon|tues?|wed|thur?s?|fri|sat|sun|mo|di|mi|do|fr|sa|so|lun|mer|jeu|ven';

/** Matches, at its `lastIndex`, a full stop that does not end its sentence. */
const INNER_FULL_STOP = new RegExp(
  [
    `(?<=(?:^|[ (\\d])(?:${ABBREVIATIONS}))\\. (?:[\\d(]|[a-z]{1,2}[sd]?t\\b|on |eastem|pacific|central)`,
    `(?<=(?:^|[ (])(?:dr|mr|mrs|ms|e\\.g|i\\.e|z\\. ?b|incl|inkl|approx|ca|[ap]\\.m|г))\\.\\)? `,
    `(?<=\\b(?:${SHORT_MONTHS}|${SHORT_WEEKDAYS}))\\. (?:\\d|(?:${SHORT_MONTHS})[a-z]*\\.? \\d)`,
    '(?<=\\d)\\. (?:\\d|\\(|um |bis |jan|feb|mar|apr|mai|jun|jul|aug|sep|okt|nov|dez)',
    '(?<=\\d\\.\\d\\d?| (?:vom|am|zum|den|dem) \\d\\d?)\\. (?:auf|an|bei|zu|per|und|oder|statt|(?:ein|hoch|ver|vor)[a-z]*)[ .,]',
  ].join('|'),
  'y',
);
const SENTENCE_END = new RegExp(`\\n+|[。।]|(?<!\\.{3})[.!?]["')]? |[!?](?=[\\u3000-\\u9fff])|${TIMESTAMP}`, 'g');

function isInnerFullStop(text: string, index: number): boolean {
  INNER_FULL_STOP.lastIndex = index;
  return INNER_FULL_STOP.test(text);
}

function isHeading(text: string): boolean {
  return (
    /[:】]$/.test(text) || (text.length <= MAX_HEADING_LENGTH && !/[.,。।!:]|\d/.test(text.replace(/^\d[.)] /, '')))
  );
}

/** Splits unwrapped text at line ends, sentence ends and chat timestamps, and links each part to its heading. */
export function splitSentences({ text, offsets }: FoldedText, lexicon: Lexicon): Sentence[] {
  const sentences: Sentence[] = [];
  let heading: Sentence | null = null;
  let start = 0;
  for (const { 0: terminator, index } of text.matchAll(SENTENCE_END)) {
    const isListNumber = terminator === '. ' && index - start <= 2 && /^(?:\d+|[qa])$/.test(text.slice(start, index));
    if (isInnerFullStop(text, index) || isListNumber) continue;
    const end = index + terminator.trimEnd().length;
    if (text[start] === ' ') start++;
    const startsLine = start === 0 || text[start - 1] === '\n';
    for (; start < end; start += MAX_SENTENCE_LENGTH) {
      const partEnd = Math.min(end, start + MAX_SENTENCE_LENGTH);
      const sentence = new Sentence(text.slice(start, partEnd), offsets.slice(start, partEnd), lexicon);
      sentence.heading = heading;
      sentence.previous = sentences[sentences.length - 1] ?? null;
      if (sentence.previous?.text.endsWith('?')) sentence.previous.answer = sentence;
      sentences.push(sentence);
    }
    const lastSentence = sentences[sentences.length - 1];
    if (lastSentence && startsLine && terminator[0] === '\n' && isHeading(lastSentence.text)) heading = lastSentence;
    else if (terminator.startsWith('\n\n')) heading = null;
    start = index + terminator.length;
  }
  return sentences;
}
