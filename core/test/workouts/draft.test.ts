import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {buildTestWorkout, getCatalogueId} from '../../../dev/harness/workouts';
import {buildWorkout, findLimitError} from '../../src/workouts/draft';
import {
  createBlankDraft,
  resetStaleStart,
  createCorrectionDraft,
  createEntry,
} from '../../src/workouts/draftCreation';
import {
  applyDetails,
  createDetailsSchema,
} from '../../src/workouts/draftDetails';
import {numberSets, swapEntry} from '../../src/workouts/draftEdits';
import {listEntries, listResults} from '../../src/workouts/results';

const [LAST_RESULT] = listResults(
  buildTestWorkout([
    ['Bench press', 60, 8, {warmUp: true}],
    ['Bench press', 100, 5],
    ['Bench press', 90, 6],
    ['Bench press', 80, 8],
  ]),
);

const buildEntry = source =>
  createEntry(
    {
      exerciseId: getCatalogueId('Bench press'),
      isBodyweight: false,
      target: null,
      ...source,
    },
    randomUUID,
  );

const listRowTexts = entry =>
  entry.sets.map(set => `${set.weight}x${set.reps}`);

describe('prefill', () => {
  test('offers each set of last time when there is no target', () => {
    expect(listRowTexts(buildEntry({lastResult: LAST_RESULT}))).toEqual([
      '60x8',
      '100x5',
      '90x6',
      '80x8',
    ]);
  });

  test('offers the target after last time’s warm-up', () => {
    const entry = buildEntry({
      lastResult: LAST_RESULT,
      target: {sets: 2, reps: 3, weightKg: 105},
    });
    expect(listRowTexts(entry)).toEqual(['60x8', '105x3', '105x3']);
  });

  test('takes the weights from last time when the target has none', () => {
    const entry = buildEntry({
      lastResult: LAST_RESULT,
      target: {sets: 4, reps: 3, weightKg: null},
    });
    expect(listRowTexts(entry)).toEqual([
      '60x8',
      '100x3',
      '90x3',
      '80x3',
      '80x3',
    ]);
  });

  test('starts a new bodyweight exercise at 0 kg', () => {
    expect(listRowTexts(buildEntry({isBodyweight: true}))).toEqual(['0x']);
  });
});

test('pairs working set 1 with last time’s working set 1 when the warm-up is skipped', () => {
  const {sets} = buildEntry({});
  expect(numberSets(sets, LAST_RESULT.sets)).toMatchObject([
    {setNumber: 1, lastSet: {weightKg: 100}},
  ]);
});

test('keeps done sets under their exercise when it is swapped', () => {
  const draft = createCorrectionDraft(
    buildTestWorkout([
      ['Bench press', 100, 5],
      ['Bench press', 100, 5, {done: false}],
    ]),
  );
  draft.entries[0].target = {sets: 3, reps: 5, weightKg: 100};

  const {entries} = swapEntry(draft, draft.entries[0].id, target =>
    buildEntry({
      exerciseId: getCatalogueId('Push-up'),
      isBodyweight: true,
      target,
    }),
  );

  expect(entries.map(listRowTexts)).toEqual([['100x5'], ['0x5', '0x5']]);
});

test('keeps two adjacent entries of one exercise apart', () => {
  const entries = [
    buildEntry({lastResult: LAST_RESULT}),
    buildEntry({lastResult: LAST_RESULT}),
  ];
  const draft = {...createCorrectionDraft(buildTestWorkout([])), entries};

  expect(listEntries(buildWorkout(draft, new Date(), new Date()))).toHaveLength(
    2,
  );
});

test('stamps a correction after its base version when the clock is behind', () => {
  const workout = buildTestWorkout([['Bench press', 100, 5]]);

  const {editedAt} = buildWorkout(
    createCorrectionDraft(workout),
    new Date(workout.finishedAt),
    new Date('2020-01-01'),
  );

  expect(Date.parse(editedAt)).toBeGreaterThan(Date.parse(workout.editedAt));
});

test('refuses a 501st set', () => {
  const buildDraft = setCount =>
    createCorrectionDraft(
      buildTestWorkout(Array(setCount).fill(['Bench press', 100, 5])),
    );

  expect(findLimitError(buildDraft(500))).toBeUndefined();
  expect(findLimitError(buildDraft(501))).toBe(
    'A workout holds at most 500 sets.',
  );
});

test('moves the start and the finish with a corrected date', () => {
  const draft = createCorrectionDraft(buildTestWorkout([]));

  expect(
    applyDetails(draft, {title: '', date: '2027-01-02', minutes: '30'}),
  ).toMatchObject({
    startedAt: '2027-01-02T17:00:00.000Z',
    finishedAt: '2027-01-02T17:30:00.000Z',
  });
});

test.for([
  ['2026-02-30', 'Choose a date that exists.'],
  ['2027-01-08', 'Choose today or an earlier date.'],
])('refuses to move a workout to %s', ([date, message]) => {
  const {error} = createDetailsSchema('2027-01-07').safeParse({
    title: '',
    date,
    minutes: '30',
  });
  expect(error.issues[0].message).toBe(message);
});

test.for([
  ['2027-01-06T10:30:00.000Z', '2027-01-06T09:00:00.000Z'],
  ['2027-01-07T18:00:00.000Z', '2027-01-07T18:00:00.000Z'],
])('a first tick at %s leaves the start at %s', ([now, expected]) => {
  const draft = createBlankDraft(
    randomUUID(),
    new Date('2027-01-06T09:00:00Z'),
  );
  expect(resetStaleStart(draft, new Date(now)).startedAt).toBe(expected);
});
