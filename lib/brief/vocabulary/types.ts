import type { ChecklistTopic } from '@/lib/requirements/requirements';
import type { ZoneId } from '@/lib/brief/time-zones';
import type { Framing } from '@/shared/framing';

type DeadlineConcept =
  | 'deadline' // Names the deadline: "due", "closing date".
  | 'submit' // The act of delivering: "send", "upload".
  | 'until' // Precedes a latest date: "by".
  | 'untilAfter' // Follows a latest date: "at the latest", "まで".
  | 'replyHeader' // Introduces a quoted, older message: "wrote:".
  | 'shoot' // Filming, which can also be the performer's own.
  | 'otherEvent' // Any other dated event: callbacks, results, payment.
  | 'synopsis' // Labels the story, whose dates are fiction.
  | 'extension'
  | 'superseded' // Precedes a date that no longer applies: "instead of".
  | 'supersededAfter'
  | 'contrast' // Introduces what replaces a negated date: "not Friday but Monday".
  | 'sameDay' // Ties a time to the deadline of another sentence: "that day".
  | 'sameTime'
  | 'allTimes' // Gives the zone of the whole brief: "all times".
  | 'sentHeader'; // The label of an email's date header.

type CalendarConcept =
  | 'today'
  | 'tomorrow'
  | 'dayAfterTomorrow'
  | 'inDays' // `#` is the number.
  | 'inHours'
  | 'inWeeks'
  | 'nextWeek'
  | 'nextWeekday' // "Next" beside a weekday, which can mean this week or the following one.
  | 'endOfMonth' // Beside a month without a day.
  | 'thisMonth'
  | 'dateConnector' // Joins day, month and year: "of".
  | 'ordinalSuffix'
  | 'dayOfMonth' // A day without a month; `#` is the number.
  | 'yearSuffix'
  | 'monthSuffix'
  | 'daySuffix'
  | 'rangeConnector';

type ClockConcept =
  | 'hourPrefix'
  | 'hourSuffix'
  | 'am'
  | 'pm'
  | 'night'
  | 'noon'
  | 'midnight'
  | 'halfPast' // The fractions precede their hour.
  | 'halfTo' // German "halb sechs" is 5:30.
  | 'quarterPast'
  | 'quarterTo';

type QuantityConcept =
  | 'minute'
  | 'second'
  | 'half'
  | 'megabyte'
  | 'gigabyte'
  | 'max'
  | 'min'
  | 'between'
  | 'total'
  | 'each'
  | 'including'
  | 'length';

/** What a length, size or framing describes. */
type SubjectConcept = 'video' | 'scene' | 'photo' | 'otherLength';

type GrammarConcept =
  | 'commonWords' // Identifies the language.
  | 'danglingWords' // Literal words that cannot end a sentence, so their line continues.
  | 'and'
  | 'or'
  | 'with'
  | 'also'
  | 'clauseBreak'
  | 'negation'
  | 'negationAfter'
  | 'affirmation'; // Contains a negation but negates nothing: "don't forget".

type RequestConcept =
  | 'landscape'
  | 'portrait'
  | 'subtitles'
  | 'titleLabel'
  | 'roleLabel'
  | 'piece'
  | 'opening' // Puts something at the start of the video: "begin with".
  | 'inquiry'
  | 'personalDetails' // "Name, age": a slate, unless they go into a `message`.
  | 'message';

export type Concept =
  | DeadlineConcept
  | CalendarConcept
  | ClockConcept
  | QuantityConcept
  | SubjectConcept
  | GrammarConcept
  | RequestConcept
  | Framing
  | ChecklistTopic;

/**
 * A pattern is a regular expression without capture groups that matches whole words of folded text, so case and
 * accents are ignored. A space also matches a hyphen or nothing, `~` is any word ending, and `…` is a short gap
 * within a clause.
 */
export interface Vocabulary {
  terms: Partial<Record<Concept, string>>;
  /** Patterns, January first. */
  months: string[];
  /** Patterns, Monday first. */
  weekdays: string[];
  /** Patterns of the days 1 to 31 in words, separated by commas. */
  spelledDays?: string;
  /** Literal spellings, separated by `|`, of each value. Compounds such as "forty-five" are computed. */
  numbers: Record<number, string>;
  /** Patterns of durations that have no separate number, by seconds. */
  fixedDurations?: Record<number, string>;
  zones: Partial<Record<ZoneId, string>>;
  /** The pattern of particles that attach to the start of a word. */
  wordPrefix?: string;
}
