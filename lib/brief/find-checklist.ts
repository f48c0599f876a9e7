import { CHECKLIST_TOPICS, type ChecklistTopic } from '@/lib/requirements/requirements';

import { isNegated } from './negation';
import { contains, getGap, type Sentence } from './sentence';
import { readSource } from './source-text';
import type { ChecklistSuggestion, RequiredFileValue, Suggestion, TextRange } from './types';

/** Forbidding one way of delivering asks for the other. */
const OPPOSITE_TOPICS: Partial<Record<ChecklistTopic, ChecklistTopic>> = {
  singleFile: 'separateFiles',
  separateFiles: 'singleFile',
};
const SLATE_DETAIL = /^([^(:,]{0,14}[(:] ?)([^()]{3,90}?)(?:\)|[.。]?$)/;
const UNDERSCORED_NAME = /(?<=^|[ :"'「])[^ _@#/:.]{2,20}(?:_[^ _@/:.]{1,20}){1,5}(?![^ ]*[@/:])/g;
const MAX_REQUIRED_FILE_COUNT = 8;
const MAX_SLATE_DETAIL_LENGTH = 90;
/** Leaves room for an adverb: "slate first with". */
const MAX_PREPOSITION_OFFSET = 12;

/** Returns the range of the list in "slate: name, height" or "slate (name, height)". */
function findLabelledDetail(sentence: Sentence, term: TextRange): TextRange | null {
  const [, prefix, detail] = SLATE_DETAIL.exec(sentence.text.slice(term.end)) ?? [];
  if (prefix === undefined || detail === undefined) return null;
  return { start: term.end + prefix.length, end: term.end + prefix.length + detail.length };
}

/** Returns the range of the list in "slate with your name and height, then the scene". */
function findInlineDetail(sentence: Sentence, term: TextRange): TextRange | null {
  const [preposition] = sentence.find('with', { start: term.end, end: term.end + MAX_PREPOSITION_OFFSET });
  if (!preposition) return null;
  const rest = { start: preposition.end + 1, end: sentence.text.length };
  const end = sentence.find('clauseBreak', rest)[0]?.start ?? rest.end;
  const detail = sentence.getText({ start: rest.start, end }).replace(/[ ,.]{1,3}$/, '');
  const range = { start: rest.start, end: rest.start + detail.length };
  const hasOtherRequest = (['submit', 'scene', 'video'] as const).some((concept) => sentence.has(concept, range));
  return hasOtherRequest || detail.length > MAX_SLATE_DETAIL_LENGTH ? null : range;
}

function findSlateDetail(source: string, sentence: Sentence, term: TextRange): string | null {
  const range = findLabelledDetail(sentence, term) ?? findInlineDetail(sentence, term);
  const isList = range && (sentence.getText(range).includes(',') || sentence.has('and', range));
  return isList ? readSource(source, sentence, range).value : null;
}

/** True when the brief puts the slate at `term` before the scene. In "scene first, then slate" the clause decides. */
function isOpening(sentence: Sentence, term: TextRange): boolean {
  const clause = sentence.getClause(term);
  return sentence.find('opening').some((opening) => {
    const ownClause = sentence.getClause(opening);
    const isLeadIn = opening.start === 0 && ownClause.end === opening.end && getGap(opening, clause) <= 2;
    const between = { start: Math.min(opening.end, term.end), end: Math.max(opening.start, term.start) };
    const isOwn = contains(clause, opening) && !(opening.end <= term.start && sentence.has('and', between));
    return (isOwn || isLeadIn) && !isNegated(sentence, opening);
  });
}

/** Returns the text that implies `topic` without naming it: a list of personal details, or Surname_Role. */
function findImplicitTerms(sentence: Sentence, topic: ChecklistTopic): TextRange[] {
  if (topic !== 'slate' && (topic !== 'fileName' || !sentence.text.includes('_'))) return [];
  const terms = topic === 'slate' ? sentence.find('personalDetails') : sentence.matchRegExp(UNDERSCORED_NAME);
  return terms.length === 0 || sentence.has('message') || (topic === 'slate' && sentence.has('fileName')) ? [] : terms;
}

const mentionsTopic = (sentence: Sentence) =>
  CHECKLIST_TOPICS.some((topic) => sentence.has(topic)) ||
  sentence.has('personalDetails') ||
  sentence.text.includes('_');

/** Returns the requested topics in the order of the text. `fullBodyShot` is a source range from `findFraming`. */
export function findChecklistTopics(
  source: string,
  sentences: Sentence[],
  fullBodyShot: TextRange | null,
): ChecklistSuggestion[] {
  const suggestions = new Map<ChecklistTopic, ChecklistSuggestion>();
  if (fullBodyShot) suggestions.set('fullBodyShot', { value: 'fullBodyShot', range: fullBodyShot, detail: null });
  for (const sentence of sentences.filter(mentionsTopic)) {
    const deliveryTerms = sentence.findAny(['singleFile', 'separateFiles']);
    for (const topic of CHECKLIST_TOPICS) {
      const terms =
        topic in OPPOSITE_TOPICS
          ? deliveryTerms.filter(({ concept }) => concept === topic)
          : [...sentence.find(topic), ...findImplicitTerms(sentence, topic)];
      for (const term of terms) {
        const value = isNegated(sentence, term, deliveryTerms) ? OPPOSITE_TOPICS[topic] : topic;
        if (!value) continue;
        const detail = value === 'slate' ? findSlateDetail(source, sentence, term) : null;
        const suggestion = suggestions.get(value) ?? { ...sentence.suggest(value, term), detail };
        suggestion.detail ??= detail;
        if (value === 'slate' && isOpening(sentence, term)) suggestion.isFirst = true;
        suggestions.set(value, suggestion);
      }
    }
  }
  // A request for separate files is the more deliberate: "one file" also occurs in "one file for the slate".
  if (suggestions.has('separateFiles')) suggestions.delete('singleFile');
  return [...suggestions.values()].sort((first, second) => first.range.start - second.range.start);
}

export function findSubtitles(sentences: Sentence[]): Suggestion<true> | null {
  const mentions = sentences.filter((sentence) => sentence.has('subtitles'));
  // A statement settles what a question only raises.
  const sentence = mentions.find(({ text }) => !text.endsWith('?')) ?? mentions[0];
  const terms = sentence?.find('subtitles') ?? [];
  if (!sentence || !terms[0] || terms.some((term) => isNegated(sentence, term))) return null;
  return sentence.suggest(true, terms[0]);
}

/** True for "each with a slate" and "slate included", but not for "slate with your name". */
function isSlateIncluded(sentence: Sentence): boolean {
  return sentence.find('slate').some((slate) => {
    const term = sentence.findNear('including', slate, 6);
    return term !== undefined && (term.start < slate.start || !sentence.has('with', term));
  });
}

/** The sentence that asks for separate files decides, if it names the slate. */
function hasSeparateSlate(sentences: Sentence[]): boolean {
  const slateSentences = sentences.filter((sentence) => sentence.has('slate'));
  const request = slateSentences.find((sentence) => sentence.has('separateFiles'));
  return request ? !isSlateIncluded(request) : !slateSentences.some(isSlateIncluded);
}

/** Lists the files of a brief that asks for separate ones: the slate, then each named or counted piece. */
export function findRequiredFiles(
  source: string,
  sentences: Sentence[],
  topics: ChecklistSuggestion[],
): Suggestion<RequiredFileValue>[] {
  const separateFiles = topics.find(({ value }) => value === 'separateFiles');
  if (!separateFiles) return [];

  const labels = new Map<string, Suggestion<string>>();
  let counted: Suggestion<number> | undefined;
  for (const sentence of sentences) {
    const { lexicon } = sentence;
    for (const match of sentence.matchSource(
      'namedPiece',
      () => `${lexicon.getSource('piece')} ?#?\\d{1,2}(?![\\d:.]\\d)`,
    )) {
      if (!labels.has(sentence.getText(match)))
        labels.set(sentence.getText(match), readSource(source, sentence, match));
    }
    for (const match of sentence.matchAfterNumber(
      'countedPieces',
      () => ` ?(?:[a-zа-я]{6,12} )?${lexicon.getSource('piece')}`,
    )) {
      const count = lexicon.parseNumber(match.groups[0] ?? '0');
      if (count >= 2 && count <= MAX_REQUIRED_FILE_COUNT) counted ??= sentence.suggest(count, match);
    }
  }
  const sceneFiles: Suggestion<RequiredFileValue>[] =
    labels.size > 1
      ? [...labels.values()]
          .slice(0, MAX_REQUIRED_FILE_COUNT)
          .map(({ value, range }) => ({ value: { kind: 'scene', label: value }, range }))
      : Array.from({ length: counted?.value ?? 1 }, () => ({
          value: { kind: 'scene', label: null },
          range: (counted ?? separateFiles).range,
        }));
  const slate = topics.find(({ value }) => value === 'slate');
  return slate && hasSeparateSlate(sentences)
    ? [{ value: { kind: 'slate', label: null }, range: slate.range }, ...sceneFiles]
    : sceneFiles;
}
