import {formatInstant, getZonedInstant} from '@chalkspot/core/time';
import '../../src/device/polyfills';

test('the date polyfill is in effect', () => {
  expect(Intl.DateTimeFormat.polyfilled).toBe(true);
});

test.each([
  ['Australia/Melbourne', 'Mon 11 Jan 06:30'],
  ['Asia/Kolkata', 'Mon 11 Jan 01:00'],
  ['America/St_Johns', 'Sun 10 Jan 16:00'],
  ['Europe/Dublin', 'Sun 10 Jan 19:30'],
  ['UTC', 'Sun 10 Jan 19:30'],
])('formats gym time in %s with the phone’s Intl', (timezone, expectedText) => {
  expect(
    formatInstant('2027-01-10T19:30:00Z', timezone, 'EEE d MMM HH:mm'),
  ).toBe(expectedText);
});

test('applies daylight saving with the phone’s Intl', () => {
  expect(
    getZonedInstant('2027-03-29', '18:00', 'Europe/Berlin').toISOString(),
  ).toBe('2027-03-29T16:00:00.000Z');
});
