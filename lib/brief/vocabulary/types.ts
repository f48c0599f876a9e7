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
  | 'ownRequest' // An agent's own, earlier deadline: "get it to me".
  | 'arrival' // A `submit` term that also fits a parcel: "arrive".
  | 'story' // Marks a plot line that has no label: "her father", "ransom".
  | 'synopsis' // Labels the story, whose dates are fiction.
  | 'paperwork' // An `otherEvent` term that can be sent with the video: "contract".
  | 'purpose' // Precedes the event that the video is for: "for the".
  | 'extension'
  | 'unchanged' // "Still due": outranks another event's move.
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
  | 'firstOfMonth' // Before a weekday and a month: "the first Monday in April".
  | 'lastOfMonth'
  | 'weekLater' // Beside a day, adds seven to it: "a week on Friday".
  | 'dayBefore' // The day before another date: "the evening before".
  | 'daysBefore'
  | 'hoursBefore'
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
  | 'halfPast' // These fractions precede their hour.
  | 'halfTo' // German "halb sechs" is 5:30.
  | 'quarterPast'
  | 'quarterTo'
  | 'quarterIntoHour' // Russian "четверть шестого" is 5:15.
  | 'plusQuarter' // These follow it: "cinco y cuarto".
  | 'plusThreeQuarters'
  | 'minusQuarter'
  | 'plusMinutes' // Between an hour and its minutes: "cinco y veinte".
  | 'minusMinutes'
  | 'minutesPast' // Between minutes and their hour: "ten past five".
  | 'minutesTo';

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
  | 'exclusion' // A `negation` that covers a whole list: "skip music, filters and subtitles".
  | 'denial' // Answers a question: "nein".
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
 * within a clause. Folding turns "rn" into "m" inside a class too, so write `[nr]`.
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
  /** Literal spellings, like `numbers`, that only name an hour: Korean "열 시", Russian "половина восьмого". */
  hours?: Record<number, string>;
  /** Patterns of relative dates that have no separate number, by days: "within a fortnight". */
  fixedDayCounts?: Record<number, string>;
  /** Patterns of durations that have no separate number, by seconds. */
  fixedDurations?: Record<number, string>;
  zones: Partial<Record<ZoneId, string>>;
  /** The pattern of particles that attach to the start of a word. */
  wordPrefix?: string;
}
