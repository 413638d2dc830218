import {expect, test} from 'vitest';
import {instantSchema} from '../src/contract/schemas';

test.each([
  '2027-01-15T18:30:00+01:00',
  '2027-01-15T18:30:00+0100',
  ' 2027-01-15 18:30:00+01 ',
])('reads "%s" as 18:30 at +01:00', text => {
  expect(instantSchema.parse(text)).toBe('2027-01-15T18:30:00+01:00');
});

test.each(['2027-01-15 18:30:00', '2027-01-15'])(
  'refuses "%s", which names no offset',
  text => {
    expect(instantSchema.safeParse(text).error.issues[0].message).toBe(
      'Use an ISO 8601 time with Z or an offset.',
    );
  },
);
