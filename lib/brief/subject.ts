import { contains, findBest, getGap, type Sentence, type Term } from './sentence';
import type { TextRange } from './types';
import type { Concept } from './vocabulary/types';

export interface Subject<Name extends Concept> extends Term<Name> {
  /** Where the subject was found. The first two bind the value; the others only hint. */
  scope: 'clause' | 'label' | 'sentence' | 'heading';
}

/** The largest gap of an attribute before its noun: "15-second slate", "20초 정도의 자기소개". */
const MAX_ATTRIBUTE_GAP = 6;

/** Returns which of `concepts` the value at `range` describes. */
export function findSubject<Name extends Concept>(
  sentence: Sentence,
  range: TextRange,
  concepts: readonly Name[],
): Subject<Name> | null {
  // A parenthesis with a number of its own, such as "(hook in the first 2s)", describes that number.
  const asides = sentence.matchRegExp(/\([^()\d]*\d[^()]*\)/g).filter((aside) => aside.start >= range.end);
  const terms = sentence.findAny(concepts).filter((term) => !asides.some((aside) => contains(aside, term)));
  const clause = sentence.getClause(range);
  const clauseTerm = findBest(
    terms.filter((term) => contains(clause, term)),
    (term) => {
      const gap = getGap(term, range);
      if (term.start < range.start) return -gap - MAX_ATTRIBUTE_GAP;
      const between = { start: range.end, end: term.start };
      const isDetached =
        sentence.has('and', between) || sentence.has('with', between) || /[():]/.test(sentence.getText(between));
      return isDetached ? -gap - 100 : gap <= MAX_ATTRIBUTE_GAP ? -gap : -gap * 2 - 12;
    },
  );
  if (clauseTerm) return { ...clauseTerm, scope: 'clause' };

  const label = sentence.getLabel();
  const earlierTerm = terms.filter((term) => term.start < range.start).pop();
  if (earlierTerm) return { ...earlierTerm, scope: label && contains(label, earlierTerm) ? 'label' : 'sentence' };
  const headingTerm = sentence.heading?.findAny(concepts)[0];
  return headingTerm ? { ...headingTerm, scope: 'heading' } : null;
}
