import type { Sentence } from './sentence';
import type { TextRange } from './types';

/** The words that move a time away from its full hour. */
interface HourOffset extends TextRange {
  minutes: number;
}

const LEADING_FRACTION_MINUTES = { halfPast: 30, halfTo: -30, quarterPast: 15, quarterTo: -15, quarterIntoHour: -45 };
const TRAILING_FRACTION_MINUTES = { half: 30, plusQuarter: 15, plusThreeQuarters: 45, minusQuarter: -15 };

const isAdjacent = (first: TextRange, second: TextRange) => second.start >= first.end && second.start <= first.end + 1;

/** Finds the "quarter to" of "quarter to five" and the "menos cuarto" of "cinco menos cuarto". */
function findFraction(sentence: Sentence, hour: TextRange): HourOffset | undefined {
  const leading = sentence
    .findAny(['halfPast', 'halfTo', 'quarterPast', 'quarterTo', 'quarterIntoHour'])
    .find((term) => isAdjacent(term, hour));
  if (leading) return { ...leading, minutes: LEADING_FRACTION_MINUTES[leading.concept] };
  const trailing = sentence
    .findAny(['half', 'plusQuarter', 'plusThreeQuarters', 'minusQuarter'])
    .find((term) => isAdjacent(hour, term));
  return trailing && { ...trailing, minutes: TRAILING_FRACTION_MINUTES[trailing.concept] };
}

/** Finds the "ten to" of "ten to five" and the "menos diez" of "cinco menos diez". */
function findCountedMinutes(sentence: Sentence, hour: TextRange): HourOffset | undefined {
  const leading = sentence.findAny(['minutesPast', 'minutesTo']).find((term) => isAdjacent(term, hour));
  const trailing = sentence.findAny(['plusMinutes', 'minusMinutes']).find((term) => isAdjacent(hour, term));
  const term = leading ?? trailing;
  if (!term) return undefined;
  const count = sentence
    .findNumbers()
    .find((number) => (leading ? isAdjacent(number, term) : isAdjacent(term, number)));
  const minutes = sentence.lexicon.parseNumber(count?.groups[0] ?? '0');
  // "From 2 to 5" is a period: a clock's minutes come in fives.
  if (!count || minutes % 5 !== 0 || minutes > 55) return undefined;
  const sign = term.concept === 'minutesTo' || term.concept === 'minusMinutes' ? -1 : 1;
  return { start: Math.min(count.start, term.start), end: Math.max(count.end, term.end), minutes: sign * minutes };
}

export function findHourOffset(sentence: Sentence, hour: TextRange): HourOffset | undefined {
  return findFraction(sentence, hour) ?? findCountedMinutes(sentence, hour);
}
