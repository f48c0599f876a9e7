import { getRoomTimeLeft } from './time-left';

const NOW = new Date('2025-06-01T12:00:00Z');

test.each([
  ['2025-06-08T11:59:58Z', { unit: 'days', count: 7 }],
  ['2025-06-08T12:00:30Z', { unit: 'days', count: 7 }],
  ['2025-06-07T20:00:00Z', { unit: 'days', count: 6 }],
  ['2025-06-03T11:59:58Z', { unit: 'days', count: 2 }],
  ['2025-06-02T11:59:58Z', { unit: 'hours', count: 24 }],
  ['2025-06-01T12:40:30Z', { unit: 'minutes', count: 40 }],
])('a room that expires at %s has %j left', (expiresAt, expectedTimeLeft) => {
  expect(getRoomTimeLeft(new Date(expiresAt), NOW)).toEqual(expectedTimeLeft);
});
