import { addDays, getWeekday, toIsoDate } from './calendar';

/** The first Sunday on or after this day of this month. */
type Transition = [month: number, day: number];

const DAYLIGHT_RULES = {
  northAmerica: { start: [3, 8], end: [11, 1] },
  europe: { start: [3, 25], end: [10, 25] },
  australia: { start: [10, 1], end: [4, 1] },
  newZealand: { start: [9, 24], end: [4, 1] },
  chile: { start: [9, 2], end: [4, 2] },
  egypt: { start: [4, 26], end: [10, 27], dayShift: -2 },
} satisfies Record<string, DaylightRule>;

interface DaylightRule {
  start: Transition;
  end: Transition;
  /** Days from that Sunday to the change. */
  dayShift?: number;
}

/** Hermes cannot compute a named zone's offset without a large polyfill. A test compares this table with Node's. */
export const ZONES = {
  'Pacific/Honolulu': [-600],
  'America/Anchorage': [-540, 'northAmerica'],
  'America/Los_Angeles': [-480, 'northAmerica'],
  'America/Denver': [-420, 'northAmerica'],
  'America/Phoenix': [-420],
  'America/Chicago': [-360, 'northAmerica'],
  'America/Mexico_City': [-360],
  'America/New_York': [-300, 'northAmerica'],
  'America/Bogota': [-300],
  'America/Halifax': [-240, 'northAmerica'],
  'America/Santiago': [-240, 'chile'],
  'America/Caracas': [-240],
  'America/Sao_Paulo': [-180],
  UTC: [0],
  'Europe/London': [0, 'europe'],
  'Africa/Lagos': [60],
  'Europe/Paris': [60, 'europe'],
  'Africa/Johannesburg': [120],
  'Africa/Cairo': [120, 'egypt'],
  'Europe/Athens': [120, 'europe'],
  'Europe/Moscow': [180],
  'Asia/Dubai': [240],
  'Asia/Karachi': [300],
  'Asia/Kolkata': [330],
  'Asia/Bangkok': [420],
  'Asia/Shanghai': [480],
  'Asia/Tokyo': [540],
  'Australia/Adelaide': [570, 'australia'],
  'Australia/Brisbane': [600],
  'Australia/Sydney': [600, 'australia'],
  'Pacific/Auckland': [720, 'newZealand'],
} satisfies Record<string, Zone>;

type Zone = [standardOffsetMinutes: number, daylightRule?: keyof typeof DAYLIGHT_RULES];

/** A zone also stands for others with the same rules, so Seoul is Asia/Tokyo. */
export type ZoneId = keyof typeof ZONES;

function getTransitionDate(year: number, [month, day]: Transition, dayShift = 0): string {
  const earliestDate = toIsoDate(year, month, day);
  return addDays(earliestDate, 6 - getWeekday(earliestDate) + dayShift);
}

/** Returns the offset of `zoneId` during the daytime of `date` (yyyy-MM-dd). */
export function getUtcOffsetMinutes(zoneId: ZoneId, date: string): number {
  const [standardOffsetMinutes, ruleName]: Zone = ZONES[zoneId];
  if (!ruleName) return standardOffsetMinutes;
  const rule: DaylightRule = DAYLIGHT_RULES[ruleName];
  const year = Number(date.slice(0, 4));
  const start = getTransitionDate(year, rule.start, rule.dayShift);
  const end = getTransitionDate(year, rule.end, rule.dayShift);
  const isDaylightTime = start < end ? date >= start && date < end : date >= start || date < end;
  return standardOffsetMinutes + (isDaylightTime ? 60 : 0);
}
