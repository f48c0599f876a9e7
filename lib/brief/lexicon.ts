import { foldPattern } from './fold-text';
import type { ZoneId } from './time-zones';
import type { BriefLanguage } from './types';
import { VOCABULARIES } from './vocabulary';
import type { Concept, Vocabulary } from './vocabulary/types';

/** Letters of the scripts whose words end at a space. Chinese, Japanese and Korean terms match anywhere. */
const LETTER = '[a-zа-я\\u0621-\\u064a\\u0900-\\u0963]';
/** Any position that is not between two letters. */
export const BOUNDARY = `(?!(?<=${LETTER})${LETTER})`;
const NO_MATCH = '(?!)';
const DIGITS = String.raw`(?<![\d.]|\d[,:/])\d{1,5}(?:[.,]\d{1,3})?|(?<=[a-z]\.)\d{1,5}`;
/** The "(2)" of "two (2) minutes". */
const RESTATED_DIGITS = String.raw`(?: \(\d+\))?`;

const LATIN_LANGUAGES: BriefLanguage[] = ['es', 'fr', 'de', 'it', 'pt'];
/** English terms that other Latin-script languages borrow. The rest has false friends, such as Italian "due". */
const BORROWED_CONCEPTS: Concept[] = [
  'landscape',
  'closeUp',
  'mediumCloseUp',
  'medium',
  'fullBody',
  'subtitles',
  'slate',
  'headshot',
  'otherEvent',
  'megabyte',
  'gigabyte',
  'video',
  'piece',
];

function expandPattern(pattern: string): string {
  // Folding would turn the ellipsis into three full stops, so the pattern is split at it first.
  return pattern
    .split('…')
    .map((part) => foldPattern(part).replace(/ /g, '[ -]?').replace(/~/g, `${LETTER}{0,12}`))
    .join('[^,;]{0,32}?');
}

function joinPatterns(patterns: (string | undefined)[]): string {
  return `(?:${patterns.filter(Boolean).join('|') || NO_MATCH})`;
}

/** The compiled vocabulary of one language, with the English that briefs in that language mix in. */
export class Lexicon {
  readonly numberValues = new Map<string, number>();
  /** The source of a number in digits or words. */
  private readonly numberSource: string;
  /** Like `numberSource`, with at most three words. It compiles several times faster. */
  readonly smallNumberSource: string;
  readonly monthSources: string[];
  readonly weekdaySources: string[];
  readonly spelledDaySources: string[];
  readonly zoneSources: [ZoneId, string][];
  readonly fixedDurationSources: [seconds: number, source: string][];
  private readonly vocabulary: Vocabulary;
  private readonly vocabularies: Vocabulary[];
  private readonly regExps = new Map<unknown, RegExp>();

  constructor(readonly language: BriefLanguage) {
    const { en } = VOCABULARIES;
    this.vocabulary = VOCABULARIES[language];
    this.vocabularies =
      language === 'en' || LATIN_LANGUAGES.includes(language) ? [this.vocabulary] : [this.vocabulary, en];
    for (const [value, spellings] of Object.entries(this.vocabulary.numbers)) {
      for (const spelling of foldPattern(spellings).split('|')) this.numberValues.set(spelling, Number(value));
    }
    const word = this.getNumberWordSource();
    const shortCompound = `${word}(?:[ -]?(?:${this.getSource('and')} ?)?${word}){0,2}`;
    this.numberSource = `(?:${DIGITS}|(?:${this.getSpelledNumberSource()})${RESTATED_DIGITS})`;
    this.smallNumberSource = `(?:${DIGITS}|${shortCompound}${RESTATED_DIGITS})`;
    this.monthSources = en.months.map((_, index) => this.mergePatterns(({ months }) => months[index]));
    this.weekdaySources = en.weekdays.map((_, index) => this.mergePatterns(({ weekdays }) => weekdays[index]));
    this.spelledDaySources = this.vocabulary.spelledDays?.split(',').map(expandPattern) ?? [];
    this.zoneSources = [...new Set([this.vocabulary, en])].flatMap(({ zones }) =>
      Object.entries(zones).map(([id, pattern]): [ZoneId, string] => [id as ZoneId, expandPattern(pattern)]),
    );
    this.fixedDurationSources = Object.entries(this.vocabulary.fixedDurations ?? {}).map(([seconds, pattern]) => [
      Number(seconds),
      expandPattern(pattern),
    ]);
  }

  /** Returns the source of `concept` as one non-capturing group, without word boundaries. */
  getSource(concept: Concept): string {
    const vocabularies = BORROWED_CONCEPTS.includes(concept)
      ? [...new Set([this.vocabulary, VOCABULARIES.en])]
      : this.vocabularies;
    return expandPattern(joinPatterns(vocabularies.map(({ terms }) => terms[concept])));
  }

  getNumberWordSource(minValue = 0, maxValue = Infinity): string {
    const words = [...this.numberValues]
      .filter(([, value]) => value >= minValue && value <= maxValue)
      .map(([word]) => word);
    return joinPatterns(words.sort((first, second) => second.length - first.length));
  }

  /** Returns a global regular expression for whole words. `createSource` runs once for each `key`. */
  getRegExp(key: string, createSource: () => string): RegExp {
    return (
      this.regExps.get(key) ??
      this.compile(key, 'g', () => `${BOUNDARY}${this.vocabulary.wordPrefix ?? ''}(?:${createSource()})${BOUNDARY}`)
    );
  }

  getConceptRegExp(concept: Concept): RegExp {
    return this.regExps.get(concept) ?? this.getRegExp(concept, () => this.getSource(concept));
  }

  /** Returns the global regular expression of a number, which may have its unit attached. */
  getNumberRegExp(): RegExp {
    return this.compile('number', 'g', () => `${BOUNDARY}${this.vocabulary.wordPrefix ?? ''}(${this.numberSource})`);
  }

  /** Returns a regular expression that matches only at its `lastIndex`, up to the end of a word. */
  getSuffixRegExp(key: string, createSource: () => string): RegExp {
    return this.compile(key, 'y', () => `(?:${createSource()})${BOUNDARY}`);
  }

  /** Returns the value of text that `numberSource` matched. */
  parseNumber(text: string): number {
    if (/^\d+[.,]\d{3}$/.test(text)) return Number(text.replace(/[.,]/, ''));
    if (/^\d/.test(text)) return Number(text.replace(',', '.'));
    let total = 0;
    for (const word of text.match(this.compile('numberWord', 'g', () => this.getNumberWordSource())) ?? []) {
      const value = this.numberValues.get(word) ?? 0;
      const multiplier = [10, 100, 1000].includes(value) ? total % value : 0;
      total += multiplier > 0 ? multiplier * value - multiplier : value;
    }
    return total;
  }

  private compile(key: string, flags: string, createSource: () => string): RegExp {
    const regExp = this.regExps.get(key) ?? new RegExp(createSource(), flags);
    this.regExps.set(key, regExp);
    return regExp;
  }

  /** "And" joins tens to units and hundreds to the rest; "two and three" is two numbers. */
  private getSpelledNumberSource(): string {
    const word = this.getNumberWordSource();
    const [units, tens, hundreds] = [
      this.getNumberWordSource(1, 9),
      this.getNumberWordSource(20, 90),
      this.getNumberWordSource(100),
    ];
    const multipliers = `(?:${this.getNumberWordSource(10, 10)}|${hundreds})`;
    const and = ` ?${this.getSource('and')} ?`;
    return `${tens}${and}${units}|${units}${and}${tens}|(?:${units} )?${hundreds}${and}${tens}|(?:${units}[ -]?)?${multipliers}(?:[ -]?${word}){0,3}|${tens}(?:[ -]?${word})?|${word}`;
  }

  private mergePatterns(getPattern: (vocabulary: Vocabulary) => string | undefined): string {
    return expandPattern(joinPatterns(this.vocabularies.map(getPattern)));
  }
}

const lexicons = new Map<BriefLanguage, Lexicon>();

export function getLexicon(language: BriefLanguage): Lexicon {
  const lexicon = lexicons.get(language) ?? new Lexicon(language);
  lexicons.set(language, lexicon);
  return lexicon;
}
