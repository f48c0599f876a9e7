import { getDeadlineInstant, getTimeLeft } from './deadline';

test('a date without a time ends with that local day', () => {
  const instant = getDeadlineInstant({ date: '2025-06-01', time: null, utcOffsetMinutes: -480 });

  expect(instant).toEqual(new Date(2025, 5, 1, 23, 59, 59, 999));
});

test('a time without an offset is local time', () => {
  const instant = getDeadlineInstant({ date: '2027-01-15', time: '17:00', utcOffsetMinutes: null });

  expect(instant).toEqual(new Date(2027, 0, 15, 17));
});

test('a time with an offset is converted to UTC', () => {
  const instant = getDeadlineInstant({ date: '2027-01-15', time: '09:00', utcOffsetMinutes: -480 });

  expect(instant.toISOString()).toBe('2027-01-15T17:00:00.000Z');
});

test.each([
  ['2027-01-15T17:01Z', { unit: 'overdue' }],
  ['2027-01-15T16:20Z', { unit: 'minutes', count: 40 }],
  ['2027-01-14T21:30Z', { unit: 'hours', count: 19 }],
  ['2027-01-10T10:00Z', { unit: 'days', count: 5 }],
])('at %s the time left until 15 January 17:00 is %j', (now, expected) => {
  expect(getTimeLeft(new Date('2027-01-15T17:00Z'), new Date(now))).toEqual(expected);
});
