import { foldPattern } from './fold-text';
import { NO_MATCH, prunePattern, removeSeparators, type PrunedPattern } from './prune-pattern';
import type { ZoneId } from './time-zones';
import type { BriefLanguage } from './types';
import { VOCABULARIES } from './vocabulary';
import type { Concept, Vocabulary } from './vocabulary/types';

/** Letters of the scripts whose words end at a space. Chinese, Japanese and Korean terms match anywhere. */
const LETTER = '[a-zа-я\\u0621-\\u064a\\u0900-\\u0963]';
/** Any position that is not between two letters. */
export const BOUNDARY = `(?!(?<=${LETTER})${LETTER})`;
/**
 * A space, a hyphen or nothing. V8 compiles what follows `x?` once for each branch, so this is a loop that cannot
 * repeat, which compiles twice as fast.
 */
const SEPARATOR = '(?:[ -](?![ -]))*';
const ABSENT: PrunedPattern = { source: `(?:${NO_MATCH})`, keywords: [] };
const DIGITS = String.raw`(?<![\d.]|\d[,:/])\d{1,5}(?:[.,]\d{1,3})?|(?<=[a-z]\.)\d{1,5}`;
/** The parenthesis of "two (2) minutes" and "2 (two) minutes". */
const RESTATED_NUMBER = String.raw`(?: \((?:\d+|[a-zа-я -]{3,20})\))?`;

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

const RELATIVE_DATE_CONCEPTS: Concept[] = [
  'today',
  'tomorrow',
  'dayAfterTomorrow',
  'inDays',
  'inHours',
  'inWeeks',
  'thisMonth',
  'dayBefore',
  'daysBefore',
  'hoursBefore',
];

/** Returns the value of each spelling that `foldedText` contains, the longest spelling first. */
function readSpellings(spellingsByValue: Record<number, string>, foldedText: string): Map<string, number> {
  const entries = Object.entries(spellingsByValue).flatMap(([value, spellings]) =>
    foldPattern(spellings)
      .split('|')
      .filter((spelling) => foldedText.includes(spelling))
      .map((spelling) => [spelling, Number(value)] as const),
  );
  return new Map(entries.sort(([first], [second]) => second.length - first.length));
}

interface PatternList {
  sources: string[];
  keywords: string[];
}

function listPatterns(patterns: PrunedPattern[]): PatternList {
  return { sources: patterns.map(({ source }) => source), keywords: patterns.flatMap(({ keywords }) => keywords) };
}

/**
 * The vocabulary of one language, with the English that briefs in that language mix in, compiled for one text. A brief
 * uses few of the phrases, so leaving out the rest saves most of the time to compile and to match.
 */
export class Lexicon {
  private readonly numberValues: Map<string, number>;
  readonly hourValues: Map<string, number>;
  /** The source of a number in digits or words. */
  private readonly numberSource: string;
  /** Like `numberSource`, without the grammar of long compounds. It compiles several times faster. */
  readonly smallNumberSource: string;
  readonly months: PatternList;
  readonly weekdays: PatternList;
  readonly spelledDays: PatternList;
  /** A date without a digit contains one of these. */
  readonly dateWords: { keywords: string[] };
  readonly zones: [ZoneId, PrunedPattern][];
  readonly fixedDayCounts: [dayCount: number, PrunedPattern][];
  readonly fixedDurations: [seconds: number, PrunedPattern][];
  private readonly unspacedText: string;
  private readonly vocabulary: Vocabulary;
  private readonly vocabularies: Vocabulary[];
  /** The source of a word's start, with the particles that attach there. */
  private readonly wordStart: string;
  private readonly patterns = new Map<Concept, PrunedPattern>();
  private readonly regExps = new Map<string, RegExp>();

  constructor(
    readonly language: BriefLanguage,
    foldedText: string,
  ) {
    const { en } = VOCABULARIES;
    this.unspacedText = removeSeparators(foldedText);
    this.vocabulary = VOCABULARIES[language];
    this.vocabularies =
      language === 'en' || LATIN_LANGUAGES.includes(language) ? [this.vocabulary] : [this.vocabulary, en];
    this.wordStart = BOUNDARY + (this.vocabulary.wordPrefix ?? '');
    this.numberValues = readSpellings(this.vocabulary.numbers, foldedText);
    this.hourValues = readSpellings(this.vocabulary.hours ?? {}, foldedText);
    const word = this.getNumberWordSource();
    const shortCompound = `${word}(?:${SEPARATOR}(?:${this.getSource('and')} ?)?${word}){0,4}`;
    this.numberSource = `(?:${DIGITS}|${this.getSpelledNumberSource()})${RESTATED_NUMBER}`;
    this.smallNumberSource = `(?:${DIGITS}|${shortCompound})${RESTATED_NUMBER}`;
    this.months = listPatterns(
      en.months.map((_, index) => this.expand(this.vocabularies.map(({ months }) => months[index]))),
    );
    this.weekdays = listPatterns(
      en.weekdays.map((_, index) => this.expand(this.vocabularies.map(({ weekdays }) => weekdays[index]))),
    );
    this.spelledDays = listPatterns(this.vocabulary.spelledDays?.split(',').map((day) => this.expand([day])) ?? []);
    this.fixedDayCounts = this.expandEach(this.vocabulary.fixedDayCounts);
    this.dateWords = {
      keywords: [
        this.months,
        this.weekdays,
        ...this.fixedDayCounts.map(([, pattern]) => pattern),
        ...RELATIVE_DATE_CONCEPTS.map((concept) => this.getPattern(concept)),
      ].flatMap(({ keywords }) => keywords),
    };
    this.zones = [...new Set([this.vocabulary, en])].flatMap(({ zones }) =>
      Object.entries(zones).map(([id, pattern]): [ZoneId, PrunedPattern] => [id as ZoneId, this.expand([pattern])]),
    );
    this.fixedDurations = this.expandEach(this.vocabulary.fixedDurations);
  }

  getPattern(concept: Concept): PrunedPattern {
    let pattern = this.patterns.get(concept);
    if (!pattern) {
      const vocabularies = BORROWED_CONCEPTS.includes(concept)
        ? [...new Set([this.vocabulary, VOCABULARIES.en])]
        : this.vocabularies;
      pattern = this.expand(vocabularies.map(({ terms }) => terms[concept]));
      this.patterns.set(concept, pattern);
    }
    return pattern;
  }

  /** Returns the source of `concept` as one non-capturing group, without word boundaries. */
  getSource(concept: Concept): string {
    return this.getPattern(concept).source;
  }

  getNumberWordSource(minValue = 0, maxValue = Infinity): string {
    const words = [...this.numberValues]
      .filter(([, value]) => value >= minValue && value <= maxValue)
      .map(([word]) => word);
    return `(?:${words.join('|') || NO_MATCH})`;
  }

  /** Returns a global regular expression for whole words. `createSource` runs once for each `key`. */
  getRegExp(key: string, createSource: () => string): RegExp {
    return this.regExps.get(key) ?? this.compile(key, 'g', () => `${this.wordStart}(?:${createSource()})${BOUNDARY}`);
  }

  getConceptRegExp(concept: Concept): RegExp {
    return this.regExps.get(concept) ?? this.getRegExp(concept, () => this.getSource(concept));
  }

  /** Returns the global regular expression of a number, which may have its unit attached. */
  getNumberRegExp(): RegExp {
    return this.compile('number', 'g', () => `${this.wordStart}(${this.numberSource})`);
  }

  /** Returns a regular expression that matches only at its `lastIndex`, up to the end of a word. */
  getSuffixRegExp(key: string, createSource: () => string): RegExp {
    return this.compile(key, 'y', () => `(?:${createSource()})${BOUNDARY}`);
  }

  /** Returns the value of text that `numberSource` matched. */
  parseNumber(restatedText: string): number {
    const [text = ''] = restatedText.split(' (');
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
    return `${tens}${and}${units}|${units}${and}${tens}|(?:${units} )?${hundreds}${and}${tens}|(?:${units}${SEPARATOR})?${multipliers}(?:${SEPARATOR}${word}){0,4}|${tens}(?:${SEPARATOR}${word})?|${word}`;
  }

  private expandEach(patternsByValue: Record<number, string> = {}): [number, PrunedPattern][] {
    return Object.entries(patternsByValue).map(([value, pattern]) => [Number(value), this.expand([pattern])]);
  }

  /** Converts the vocabulary's `patterns` to the source of one non-capturing group. */
  private expand(patterns: (string | undefined)[]): PrunedPattern {
    const pattern = patterns.filter(Boolean).join('|');
    if (pattern === '') return ABSENT;
    const { source, keywords } = prunePattern(foldPattern(pattern), this.unspacedText);
    if (keywords.length === 0) return ABSENT;
    const expandedSource = source
      .replace(/ /g, SEPARATOR)
      .replace(/~/g, `${LETTER}{0,12}`)
      .replace(/…/g, '[^,;]{0,32}?');
    return { source: `(?:${expandedSource})`, keywords: [...new Set(keywords)] };
  }
}
