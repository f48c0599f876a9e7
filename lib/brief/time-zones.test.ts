import { addDays } from './calendar';
import { getUtcOffsetMinutes, ZONES, type ZoneId } from './time-zones';

const DATES = Array.from({ length: 3 * 366 }, (_, dayCount) => addDays('2026-01-01', dayCount));

function listIntlOffsetsAtNoon(timeZone: ZoneId): number[] {
  const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  return DATES.map((date) => {
    const localNoonMs = Date.parse(`${date}T12:00Z`) - ZONES[timeZone][0] * 60_000;
    const [, sign, hours = '0', minutes = '0'] = /GMT([+-])(\d\d):(\d\d)/.exec(format.format(localNoonMs)) ?? [];
    const magnitude = Number(hours) * 60 + Number(minutes);
    return sign === '-' ? -magnitude : magnitude;
  });
}

test.each(Object.keys(ZONES) as ZoneId[])('%s agrees with Intl on every day of three years', (zoneId) => {
  expect(DATES.map((date) => getUtcOffsetMinutes(zoneId, date))).toEqual(listIntlOffsetsAtNoon(zoneId));
});
