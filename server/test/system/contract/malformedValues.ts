import fc from 'fast-check';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RANDOM_VALUE_COUNT = 4;

const encodeCursor = sortKey =>
  Buffer.from(JSON.stringify(sortKey)).toString('base64url');

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

const WRONG_TYPES = [undefined, null, true, [], [null], {}];
const NUMBERS = [-1, 0, 0.25, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308];
const TEXTS = ['', 'a\0b', '%s \' " \\ <b> 🏋️', 'x'.repeat(8000), NIL_UUID];
const DATES = [
  '2027-02-30',
  '0000-01-01',
  '1900-01-01',
  '2999-12-31',
  '2027-01-07T24:60:00Z',
  '2027-01-07T12:00:00+23:59',
  `2027-01-07T12:00:00.${'1'.repeat(200)}Z`,
  '1900-01-01T00:00:00+15:59',
  '2999-12-31T23:59:59.999999999-15:59',
];

/** A URL cannot carry an unpaired surrogate. */
const BODY_ONLY_VALUES = ['\uD800', Array(2000).fill(NIL_UUID)];

/** Well-formed sort keys with values that PostgreSQL may refuse. */
const CURSORS = [...NUMBERS, ...DATES, 'a\0b']
  .flatMap(value => [value, [value], [value, NIL_UUID]])
  .map(encodeCursor);

const randomValue = fc.oneof(
  fc.jsonValue({maxDepth: 2}),
  fc.string({unit: 'binary'}),
  fc.maxSafeInteger(),
  fc.date({noInvalidDate: true}).map(date => date.toISOString()),
);

/** Returns the fixed values, and random ones that depend on FUZZ_SEED and `path`. */
export const listMalformedValues = path => [
  ...WRONG_TYPES,
  ...NUMBERS,
  ...TEXTS,
  ...DATES,
  ...(path[0] === 'body' ? BODY_ONLY_VALUES : []),
  ...(path.at(-1) === 'cursor' ? CURSORS : []),
  ...fc
    .sample(randomValue, {
      seed: SEED + fc.hash(path.join('.')),
      numRuns: RANDOM_VALUE_COUNT,
    })
    .map(value => (path[0] === 'body' ? value : JSON.stringify(value))),
];
