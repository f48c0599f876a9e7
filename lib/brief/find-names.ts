import { findBest, type Sentence } from './sentence';
import { readSource } from './source-text';
import type { Suggestion, TextRange } from './types';

const QUOTED_TEXT = /["《「『<〈]([^"《》「」『』<>〈〉@]{2,60})["》」』>〉]/g;
const SUBJECT_LABEL =
  /^(?:subject|asunto|objet|betreff|oggetto|assunto|тема|件名|제목|主题|主旨|विषय|الموضوع) ?: ?(?:(?:re|fwd?|wg|aw|tr|rv) ?: ?)*/;
const EMAIL_ADDRESS = /(?<![\w.+-])[\w.+-]{1,64}@[a-z\d-]{1,63}(?:\.[a-z\d-]{1,63}){1,4}/g;
const URL = /(?:https?:\/\/|www\.)[!-'*-;=?-~]{1,200}[\w/]/g;
const ADDRESS_HEADER = /^(?:from|to|cc|de|para|von|an|da|a|от|кому|差出人|发件人|보낸 ?사람) ?:|wrote:/;
const FILE_NAME =
  /[^ "'「」『』():,;。]*_[^ "'「」『』(),;。]+|[^ "'「」():,;。]+(?:[+-][^ "'「」(),;。]+)+|[^ "':]+\.(?:mp4|mov)/g;
/** A title is looked for in this many sentences. */
const OPENING_SENTENCE_COUNT = 8;
const MAX_NAME_LENGTH = 60;

/** Returns `range` without the punctuation, spaces and emoji at its ends, or null if no short name remains. */
function trimName(sentence: Sentence, range: TextRange): TextRange | null {
  const text = sentence.getText(range);
  const start = range.start + (/^[ "'*:|【】[\]《「『<■◆✨\ud800-\udfff-]*/.exec(text)?.[0].length ?? 0);
  const end = range.start + text.replace(/[ "'*.。!【】》」』>■◆✨\ud800-\udfff-]{1,12}$/, '').length;
  return end > start && end - start <= MAX_NAME_LENGTH ? { start, end } : null;
}

function findQuotedText(sentence: Sentence, startIndex = 0): TextRange | undefined {
  const match = sentence.matchRegExp(QUOTED_TEXT).find(({ start }) => start >= startIndex);
  return match && { start: match.start + 1, end: match.end - 1 };
}

/** Returns the range from `start` to the first match of `terminator`. */
function readUntil(sentence: Sentence, start: number, terminator: RegExp): TextRange {
  const length = sentence.text.slice(start).search(terminator);
  return { start, end: length === -1 ? sentence.text.length : start + length };
}

function findFirstName(
  source: string,
  sentences: Sentence[],
  findRange: (sentence: Sentence) => TextRange | undefined,
): Suggestion<string> | null {
  for (const sentence of sentences) {
    const range = findRange(sentence);
    const name = range && trimName(sentence, range);
    if (name) return readSource(source, sentence, name);
  }
  return null;
}

function findLabelledValue(
  sentence: Sentence,
  concept: 'titleLabel' | 'roleLabel',
  terminator: RegExp,
): TextRange | undefined {
  const label = sentence.getLabel();
  const isLabelled =
    label && sentence.find(concept, label).some(({ start, end }) => start <= 3 && end >= label.end - 2);
  return isLabelled ? readUntil(sentence, label.end, terminator) : undefined;
}

/** Returns a labelled title, else a quoted one, else an email's subject, else a short first line. */
export function findTitle(source: string, sentences: Sentence[]): Suggestion<string> | null {
  const opening = sentences.slice(0, OPENING_SENTENCE_COUNT);
  const readSubject = (sentence: Sentence) => {
    const label = SUBJECT_LABEL.exec(sentence.text);
    if (!label) return undefined;
    const parts = sentence
      .matchRegExp(/(?:(?! [-/|] ).)+/g)
      .map(({ start, end }) => ({ start: Math.max(start, label[0].length), end }));
    const part = parts.find((range) => range.end > range.start && !sentence.has('video', range)) ?? parts[0];
    return part && { start: part.start + (/^ ?[-/|] /.exec(sentence.getText(part))?.[0].length ?? 0), end: part.end };
  };
  const isTitleLine = (sentence: Sentence) =>
    !/[,.?!。।]$|^\[|@/.test(sentence.text) &&
    !sentence.has('deadline') &&
    !findLabelledValue(sentence, 'roleLabel', /$/) &&
    !/\d:\d|:$/.test(sentence.text) &&
    opening.length > 1;
  return (
    findFirstName(source, sentences, (sentence) => {
      const value = findLabelledValue(sentence, 'titleLabel', /[(,]/);
      return value && (findQuotedText(sentence) ?? value);
    }) ??
    findFirstName(source, opening.slice(0, 5), (sentence) =>
      sentence.has('fileName') || (sentence.has('submit') && sentence.has('max'))
        ? undefined
        : findQuotedText(sentence),
    ) ??
    findFirstName(source, opening, readSubject) ??
    findFirstName(source, opening.slice(0, 1).filter(isTitleLine), (sentence) =>
      readUntil(sentence, /^【.+】./.test(sentence.text) ? sentence.text.indexOf('】') : 0, /[(|]/),
    )
  );
}

export function findRole(source: string, sentences: Sentence[]): Suggestion<string> | null {
  const readInlineRole = (sentence: Sentence) => {
    const term = sentence.find('roleLabel').find(({ end }) => sentence.text[end] === ' ');
    const name = term && readUntil(sentence, term.end + 1, /[ ,.(;)]/);
    // In running text only the capital letter tells a name from "the role is".
    const initial = name
      ? readSource(source, sentence, name)
          .value.replace(/^["«“]/, '')
          .charAt(0)
      : '';
    return initial !== initial.toLowerCase() && name && name.end - name.start > 2 ? name : undefined;
  };
  return (
    findFirstName(source, sentences, (sentence) => findLabelledValue(sentence, 'roleLabel', /[(,;/]| - /)) ??
    findFirstName(source, sentences, readInlineRole)
  );
}

export function findFileNameRule(source: string, sentences: Sentence[]): Suggestion<string> | null {
  return findFirstName(source, sentences, (sentence) => {
    const [term] = sentence.find('fileName');
    if (!term) return undefined;
    const label = sentence.getLabel();
    const labelledValue =
      label && term.start < label.end && label.end - term.end <= 3
        ? readUntil(sentence, label.end, /[(,;]/)
        : undefined;
    const patterns = sentence
      .matchRegExp(FILE_NAME)
      .filter(({ end }) => end > term.end || sentence.lexicon.language === 'hi');
    return (
      findQuotedText(sentence, term.start) ??
      labelledValue ??
      patterns.find((range) => sentence.getText(range).includes('_')) ??
      patterns[0]
    );
  });
}

/** Returns the address or link to deliver to. Those of email headers and for questions do not count. */
export function findSubmitTo(source: string, sentences: Sentence[]): Suggestion<string> | null {
  const candidates = sentences.flatMap((sentence) => {
    if (!/@|\/\/|www/.test(sentence.text)) return [];
    const matches = [...sentence.matchRegExp(EMAIL_ADDRESS), ...sentence.matchRegExp(URL)];
    if (matches.length === 0 || ADDRESS_HEADER.test(sentence.text)) return [];
    const isDelivery =
      sentence.has('submit') || sentence.has('deadline') || sentence.has('until') || sentence.has('untilAfter');
    return matches
      .filter(
        (match) => !sentence.has('inquiry', sentence.getClause(match)) && (isDelivery || !sentence.has('inquiry')),
      )
      .map((match) => ({ sentence, match, score: isDelivery ? 1 : 0 }));
  });
  const best = findBest(candidates, ({ score }) => score);
  return best ? readSource(source, best.sentence, best.match) : null;
}
