import {expect, test} from 'vitest';
import {createFreezeFormSchema} from '../src/membership/freezeRules';

const schema = createFreezeFormSchema(
  {
    startDate: '2026-01-01',
    endDate: '2027-12-31',
    freezeDaysAllowed: 10,
    freezeDaysUsed: 0,
    freezes: [],
  },
  '2027-01-07',
);

test.for(['7', ' 07 ', '7 days', '7D', '7,0', '７'])(
  'reads %j as 7 days',
  days => {
    expect(schema.parse({startDate: '2027-01-08', days}).days).toBe(7);
  },
);

test.for(['', '1.5', '1,000', '-3', '1e1', '2 weeks', '0', '12'])(
  'refuses %j at the days field',
  days => {
    expect(
      schema.safeParse({startDate: '2027-01-08', days}).error.issues,
    ).toMatchObject([{path: ['days']}]);
  },
);

test.for(['', '2027--08', '2027-02-30', '2027-01-07', '2028-01-01'])(
  'refuses %j at the start date field',
  startDate => {
    expect(schema.safeParse({startDate, days: '7'}).error.issues).toMatchObject(
      [{path: ['startDate']}],
    );
  },
);
