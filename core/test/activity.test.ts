import {expect, test} from 'vitest';
import {
  getAverageSteps,
  listChangedDays,
  listRecentDays,
  mergeReadings,
} from '../src/activity/days';
import {getPublicName} from '../src/activity/publicName';
import {stepGoalFormSchema} from '../src/activity/stepGoal';

const STORED_DAY = {
  date: '2027-01-07',
  steps: 9000,
  calories: 400,
  activeMin: 50,
};

const buildReading = (metric, value, date = STORED_DAY.date) => ({
  date,
  metric,
  value,
});

test('a stored day without readings is not uploaded as zero', () => {
  expect(listChangedDays([STORED_DAY], [])).toEqual([]);
});

test('an unchanged day is not uploaded again', () => {
  expect(
    listChangedDays([STORED_DAY], [buildReading('calories', 400.3)]),
  ).toEqual([]);
});

test('a lower total replaces its metric and keeps the unread ones', () => {
  expect(listChangedDays([STORED_DAY], [buildReading('steps', 0)])).toEqual([
    {...STORED_DAY, steps: 0},
  ]);
});

test('an implausible total is capped', () => {
  expect(listChangedDays([], [buildReading('steps', 1e7)])).toMatchObject([
    {steps: 200_000},
  ]);
});

test('the average ignores days without data and days before the period', () => {
  const totalsByDate = mergeReadings(
    [STORED_DAY],
    [
      buildReading('steps', 5000, '2027-01-01'),
      buildReading('steps', 100, '2026-12-31'),
    ],
  );

  expect(getAverageSteps(listRecentDays(totalsByDate, '2027-01-07', 7))).toBe(
    7000,
  );
});

test.each([
  ['Maya Okafor', 'Maya O.'],
  [' Jan  van der berg ', 'Jan B.'],
  ['Anna (Łoś)', 'Anna Ł.'],
  ['Cher', 'Cher'],
])('the leaderboard shows %s as %s', (fullName, expectedName) => {
  expect(getPublicName(fullName)).toBe(expectedName);
});

test.each([
  ['1000', 1000],
  ['50,000', 50_000],
  ['10.000', 10_000],
  [' 10 000 ', 10_000],
  ['8250 Steps', 8250],
  ['٨٠٠٠', 8000],
])('reads the goal %s as %s', (text, expectedGoal) => {
  expect(stepGoalFormSchema.parse({stepGoal: text}).stepGoal).toBe(
    expectedGoal,
  );
});

test.each(['', '999', '50001', '8000.5', '-8000', '1e4', 'many'])(
  'refuses the goal "%s" with the limits',
  text => {
    expect(
      stepGoalFormSchema.safeParse({stepGoal: text}).error.issues[0].message,
    ).toBe('Choose a goal from 1,000 to 50,000 steps.');
  },
);
