import { listReminderTimes } from './reminders';

const deadline = { date: '2027-01-15', time: '17:00', utcOffsetMinutes: null };
const now = new Date('2027-01-10T12:00');

test('reminds a day and three hours before a time', () => {
  expect(listReminderTimes(deadline, now)).toEqual([new Date('2027-01-14T17:00'), new Date('2027-01-15T14:00')]);
});

test('reminds on two mornings before the end of a date without a time', () => {
  expect(listReminderTimes({ ...deadline, time: null }, now)).toEqual([
    new Date('2027-01-14T09:00'),
    new Date('2027-01-15T09:00'),
  ]);
});

test('omits a reminder whose time has passed', () => {
  expect(listReminderTimes(deadline, new Date('2027-01-15T08:00'))).toEqual([new Date('2027-01-15T14:00')]);
});
