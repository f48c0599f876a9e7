import { keepLongest, type Sentence } from './sentence';
import { getUtcOffsetMinutes } from './time-zones';
import type { TextRange } from './types';

export interface ZoneMention extends TextRange {
  getOffsetMinutes: (date: string) => number;
}

export const NUMERIC_ZONE = /\b(?:utc|gmt) ?([+-]) ?(\d\d?)(?::?(\d\d))?(?!\d)/g;

export function findZoneMentions(sentence: Sentence): ZoneMention[] {
  const numericZones = sentence.matchRegExp(NUMERIC_ZONE).map(({ start, end, groups: [sign, hours, minutes] }) => {
    const magnitude = Number(hours) * 60 + Number(minutes ?? 0);
    return { start, end, getOffsetMinutes: () => (sign === '-' ? 0 - magnitude : magnitude) };
  });
  const namedZones = sentence.lexicon.zones.flatMap(([zoneId, pattern]) =>
    sentence.matchPattern(pattern).map(({ start, end }) => ({
      start,
      end,
      getOffsetMinutes: (date: string) => getUtcOffsetMinutes(zoneId, date),
    })),
  );
  // Two-letter abbreviations and "est" are words in other languages, so there they need a time directly before them.
  const isAbbreviationAllowed = (zone: TextRange) =>
    sentence.lexicon.language === 'en' ||
    !/^(?:et|est|ist|cest|pt|mt|ct|wat|eat)$/.test(sentence.getText(zone)) ||
    (/(?:\d|[ap]m|uhr|\dh|बजे) ?\(?$/.test(sentence.text.slice(0, zone.start)) &&
      /^(?:[).,]|$| तक)/.test(sentence.text.slice(zone.end)));
  return keepLongest([...numericZones, ...namedZones.filter(isAbbreviationAllowed)]);
}
