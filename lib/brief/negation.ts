import { contains, getGap, overlaps, type Sentence } from './sentence';
import type { TextRange } from './types';

const MAX_GAP_BEFORE = 42;
const MAX_GAP_AFTER = 28;
const MAX_SHORT_ANSWER_LENGTH = 30;
/** Two or more items. Those after the first are single words, since a longer one can be a new request. */
const SHORT_LIST_ITEMS = /^(?: [^ ,]+){1,3}(?:, [^ ,]+)+,? $/;

/** Narrows the clause of `range` at parentheses: "landscape (not portrait)" negates only the second term. */
function getScope(sentence: Sentence, range: TextRange): TextRange {
  const scope = { ...sentence.getClause(range) };
  const openIndex = sentence.text.lastIndexOf('(', range.start);
  const closeIndex = sentence.text.indexOf(')', openIndex);
  if (openIndex === -1 || closeIndex === -1) return scope;
  if (closeIndex < range.start) return { start: Math.max(scope.start, closeIndex), end: scope.end };
  const innerText = sentence.text.slice(openIndex, range.start);
  const commaIndex = sentence.text.indexOf(',', range.end);
  return {
    start: openIndex + innerText.lastIndexOf(',') + 1,
    end: commaIndex === -1 ? closeIndex : Math.min(commaIndex, closeIndex),
  };
}

/** "No longer than" and "don't forget" contain a negation but negate no request. */
function isIdiom(sentence: Sentence, negation: TextRange): boolean {
  return (['affirmation', 'max', 'min', 'until', 'untilAfter'] as const).some((concept) =>
    sentence.find(concept).some((term) => overlaps(term, negation)),
  );
}

/** "Don't:" negates the rest of its line, or the lines under it. */
function isListOfProhibitions(sentence: Sentence): boolean {
  return [sentence, sentence.heading].some((line) => {
    const label = line?.getLabel() ?? (line && line !== sentence ? { start: 0, end: line.text.length } : null);
    return label && line?.find('negation', label).some(({ start, end }) => start <= 3 && end >= label.end - 2);
  });
}

/** "Can I film in portrait? No." and "Captions? They aren't required." negate the question. */
function isAnsweredWithNo({ answer }: Sentence): boolean {
  if (!answer) return false;
  const label = answer.getLabel();
  // Only a one-word label, such as "Answer:", leaves the line an answer.
  const labelLength = label && !answer.getText(label).includes(' ') ? label.end : 0;
  const opensAnswer = ({ start, end }: TextRange) =>
    start <= Math.max(3, labelLength + 1) && !/^ ?[^ .,!。।-]/.test(answer.text.slice(end));
  const isShort = answer.text.length <= MAX_SHORT_ANSWER_LENGTH;
  return (
    [...answer.find('negation'), ...answer.find('denial')].some(opensAnswer) ||
    (isShort && !answer.text.includes(',') && answer.find('negationAfter').some((term) => !isIdiom(answer, term)))
  );
}

/** True for the last item of "skip music, filters and subtitles". */
function endsExcludedList(sentence: Sentence, range: TextRange): boolean {
  const verb = sentence.find('exclusion', { start: 0, end: range.start }).at(-1);
  if (!verb || isIdiom(sentence, verb)) return false;
  const conjunction = sentence.find('and', { start: verb.end, end: range.start }).at(-1);
  if (!conjunction || getGap(conjunction, range) > 1) return false;
  return SHORT_LIST_ITEMS.test(sentence.getText({ start: verb.end, end: conjunction.start }));
}

/** Returns whether the term at `range` is forbidden or optional. A negation stops at a competing term in `rivals`. */
export function isNegated(sentence: Sentence, range: TextRange, rivals: TextRange[] = []): boolean {
  if (isListOfProhibitions(sentence) || isAnsweredWithNo(sentence) || endsExcludedList(sentence, range)) return true;
  const scope = getScope(sentence, range);
  // "No music, titles or subtitles" is one negated list.
  const endsList = sentence.has('or', { start: Math.max(scope.start, range.start - 8), end: range.start });

  const reaches = (negation: TextRange, between: TextRange, maxGap: number) =>
    getGap(negation, range) <= maxGap &&
    !isIdiom(sentence, negation) &&
    (endsList || !rivals.some((rival) => contains(between, rival)));

  const isNegatedBefore = sentence
    .find('negation', { start: endsList ? 0 : scope.start, end: range.start })
    .some((negation) => {
      const between = { start: negation.end, end: range.start };
      // Directly after the negation, "e" is the folded verb of "não é" and "non è".
      const hasConjunction = sentence.has('and', { start: negation.end + 2, end: range.start });
      return reaches(negation, between, MAX_GAP_BEFORE) && !hasConjunction && !sentence.getText(between).includes(':');
    });
  const isNegatedAfter = sentence.find('negationAfter', { start: range.end, end: scope.end }).some((negation) => {
    const between = { start: range.end, end: negation.start };
    // In "plain wall (no posters)" the negation has its own object.
    return (
      reaches(negation, between, MAX_GAP_AFTER) &&
      !sentence.has('max', between) &&
      !/\([^)]{2,}$/.test(sentence.getText(between))
    );
  });
  return isNegatedBefore || isNegatedAfter;
}
