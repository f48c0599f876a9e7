import type { Lexicon } from './lexicon';
import { removeSeparators, type PrunedPattern } from './prune-pattern';
import type { Suggestion, TextRange } from './types';
import type { Concept } from './vocabulary/types';

/** A range of a sentence's folded text. */
export interface Match extends TextRange {
  groups: (string | undefined)[];
}

export interface Term<Name extends Concept = Concept> extends TextRange {
  concept: Name;
}

/** Returns the number of characters between two ranges, which is 0 if they touch or overlap. */
export function getGap(first: TextRange, second: TextRange): number {
  return Math.max(0, first.start - second.end, second.start - first.end);
}

export const overlaps = (first: TextRange, second: TextRange) => first.start < second.end && second.start < first.end;

export const contains = (outer: TextRange, inner: TextRange) => inner.start >= outer.start && inner.end <= outer.end;

export function joinRanges(first: TextRange, second: TextRange): TextRange {
  return { start: Math.min(first.start, second.start), end: Math.max(first.end, second.end) };
}

/** Returns the item with the highest score, and the first of equals. */
export function findBest<Item>(items: Item[], getScore: (item: Item) => number): Item | undefined {
  let bestItem: Item | undefined;
  let bestScore = -Infinity;
  for (const item of items) {
    const score = getScore(item);
    if (score > bestScore) [bestItem, bestScore] = [item, score];
  }
  return bestItem;
}

export function findNearest<Item extends TextRange>(items: Item[], range: TextRange): Item | undefined {
  return findBest(items, (item) => -getGap(item, range));
}

/** Returns `items` in text order, without those that a longer or earlier-listed item overlaps. */
export function keepLongest<Item extends TextRange>(items: Item[]): Item[] {
  if (items.length < 2) return items;
  const keptItems: Item[] = [];
  for (const item of [...items].sort((first, second) => second.end - second.start - (first.end - first.start))) {
    if (!keptItems.some((keptItem) => overlaps(keptItem, item))) keptItems.push(item);
  }
  return keptItems.sort((first, second) => first.start - second.start);
}

const NO_TERMS: TextRange[] = [];
const LABEL = /^[^:|】\t]{1,32}?(?:(?<!\d):|:(?!\d)|[|】])/;
const CLAUSE_PUNCTUATION = /\([^()]*\)|(?<!\d),|,(?!\d)|;| [-/+•·] /g;

/** One sentence or list item of folded text, with memoized vocabulary matches. */
export class Sentence {
  /** The heading or label line that this sentence stands under. */
  heading: Sentence | null = null;
  previous: Sentence | null = null;
  /** The sentence that follows this one, if this one is a question. */
  answer: Sentence | null = null;
  readonly hasDigit: boolean;
  private readonly unspacedText: string;
  private readonly termsByConcept = new Map<Concept, TextRange[]>();
  private numbers: Match[] | undefined;
  private labelLength: number | undefined;
  private clauseBreaks: TextRange[] | undefined;

  constructor(
    readonly text: string,
    private readonly offsets: number[],
    readonly lexicon: Lexicon,
  ) {
    this.hasDigit = /\d/.test(text);
    this.unspacedText = removeSeparators(text);
  }

  private readonly includesPhrase = (phrase: string) => this.unspacedText.includes(phrase);

  /** False if the sentence has none of a pattern's `keywords`, which is much faster to test than the pattern. */
  mayMatch({ keywords }: { keywords: string[] }): boolean {
    return keywords.length > 0 && keywords.some(this.includesPhrase);
  }

  matchRegExp(regExp: RegExp): Match[] {
    const matches: Match[] = [];
    regExp.lastIndex = 0;
    for (let match = regExp.exec(this.text); match; match = regExp.exec(this.text)) {
      if (match[0] === '') regExp.lastIndex++;
      else matches.push({ start: match.index, end: match.index + match[0].length, groups: match.slice(1) });
    }
    return matches;
  }

  /** Matches whole words. `key` identifies the source in the lexicon's cache. */
  matchSource(key: string, createSource: () => string): Match[] {
    return this.matchRegExp(this.lexicon.getRegExp(key, createSource));
  }

  /** Matches `pattern` as whole words. */
  matchPattern(pattern: PrunedPattern): Match[] {
    return this.mayMatch(pattern) ? this.matchSource(pattern.source, () => pattern.source) : [];
  }

  /** Returns the numbers in digits or words, each with its text as the first group. */
  findNumbers(): Match[] {
    return (this.numbers ??= this.matchRegExp(this.lexicon.getNumberRegExp()));
  }

  /**
   * Matches a number, which is the first group, and the source that follows it. Number words are slow to compile,
   * so all callers share one pattern of them.
   */
  matchAfterNumber(key: string, createSource: () => string): Match[] {
    const numbers = this.findNumbers();
    if (numbers.length === 0) return [];
    const suffixRegExp = this.lexicon.getSuffixRegExp(key, createSource);
    const matches: Match[] = [];
    for (const { start, end, groups } of numbers) {
      if (start < (matches[matches.length - 1]?.end ?? 0)) continue;
      suffixRegExp.lastIndex = end;
      const suffix = suffixRegExp.exec(this.text);
      if (suffix) matches.push({ start, end: end + suffix[0].length, groups: [...groups, ...suffix.slice(1)] });
    }
    return matches;
  }

  /** Returns the occurrences of `concept`, or only those inside `range`. */
  find(concept: Concept, range?: TextRange): TextRange[] {
    let terms = this.termsByConcept.get(concept);
    if (!terms) {
      terms = this.mayMatch(this.lexicon.getPattern(concept))
        ? this.matchRegExp(this.lexicon.getConceptRegExp(concept))
        : NO_TERMS;
      this.termsByConcept.set(concept, terms);
    }
    return range && terms.length > 0 ? terms.filter((term) => contains(range, term)) : terms;
  }

  has(concept: Concept, range?: TextRange): boolean {
    return this.find(concept, range).length > 0;
  }

  /** Returns the occurrences of competing `concepts`. Where two overlap, the longer one wins. */
  findAny<Name extends Concept>(concepts: readonly Name[]): Term<Name>[] {
    const terms: Term<Name>[] = [];
    concepts.forEach((concept) => this.find(concept).forEach(({ start, end }) => terms.push({ start, end, concept })));
    return keepLongest(terms);
  }

  /** Returns the nearest `concept` that is at most `maxGap` characters from `range`. */
  findNear(concept: Concept, range: TextRange, maxGap: number): TextRange | undefined {
    return findNearest(
      this.find(concept).filter((term) => getGap(term, range) <= maxGap),
      range,
    );
  }

  /** Returns the clause around `range`. Text in parentheses belongs to the clause before it. */
  getClause(range: TextRange): TextRange {
    this.clauseBreaks ??= [
      ...this.matchRegExp(CLAUSE_PUNCTUATION).filter(({ start }) => this.text[start] !== '('),
      ...this.find('clauseBreak'),
    ];
    const clause = { start: 0, end: this.text.length };
    for (const { start, end } of this.clauseBreaks) {
      if (end <= range.start) clause.start = Math.max(clause.start, end);
      else if (start >= range.end) clause.end = Math.min(clause.end, start);
    }
    return clause;
  }

  /** Returns the range of a leading label, such as "Deadline:" or a table row's first cell. */
  getLabel(): TextRange | null {
    this.labelLength ??= LABEL.exec(this.text)?.[0].length ?? 0;
    return this.labelLength > 0 ? { start: 0, end: this.labelLength } : null;
  }

  isParenthesized({ start }: TextRange): boolean {
    return this.text.lastIndexOf('(', start) > this.text.lastIndexOf(')', start);
  }

  getText({ start, end }: TextRange): string {
    return this.text.slice(start, end);
  }

  /** Returns `value` with `range` converted to offsets of the source text. */
  suggest<Value>(value: Value, range: TextRange): Suggestion<Value> {
    const start = this.offsets[range.start] ?? 0;
    return { value, range: { start, end: (this.offsets[range.end - 1] ?? start) + 1 } };
  }
}
