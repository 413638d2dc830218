import {expect, test} from 'vitest';
import {
  addCalendarDays,
  countDaysBetween,
  formatCalendarDate,
  formatInstant,
  getCalendarDate,
  getWeekStart,
  getZonedInstant,
} from '../src/time';

test('formats an instant in the gym’s zone', () => {
  expect(
    formatInstant(
      '2027-01-10T19:30:00Z',
      'Australia/Melbourne',
      'EEE d MMM HH:mm',
    ),
  ).toBe('Mon 11 Jan 06:30');
});

test('finds the local date of an instant just after midnight', () => {
  expect(getCalendarDate('2026-12-17T19:25:00Z', 'Asia/Kolkata')).toBe(
    '2026-12-18',
  );
});

test('formats a calendar date without shifting it', () => {
  expect(formatCalendarDate('2027-01-01', 'd MMM yyyy')).toBe('1 Jan 2027');
});

test('converts a local time after a daylight-saving change', () => {
  expect(
    getZonedInstant('2027-03-29', '18:00', 'Europe/Berlin').toISOString(),
  ).toBe('2027-03-29T16:00:00.000Z');
});

test('adds and counts days across a daylight-saving change', () => {
  expect(addCalendarDays('2027-03-01', 40)).toBe('2027-04-10');
  expect(countDaysBetween('2027-03-01', '2027-04-10')).toBe(40);
});

test.each([
  ['2027-01-04', '2027-01-04'],
  ['2027-01-10', '2027-01-04'],
  ['2027-01-03', '2026-12-28'],
])('the week of %s starts on %s', (date, expectedMonday) => {
  expect(getWeekStart(date)).toBe(expectedMonday);
});
