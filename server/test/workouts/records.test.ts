import {addCalendarDays} from '@chalkspot/core/time';
import {workoutRoutes} from '@chalkspot/core/workouts/contract';
import {expect} from 'vitest';
import {
  buildTestWorkout,
  getCatalogueId,
  putWorkout,
} from '../../../dev/harness/workouts';
import {test} from '../support/fixtures';

const BENCH_PARAMS = {id: getCatalogueId('Bench press')};

const logBench = (member, date, weightKg, reps, changes) =>
  putWorkout(
    member,
    buildTestWorkout([['Bench press', weightKg, reps]], {
      startedAt: `${date}T17:00:00Z`,
      ...changes,
    }),
  );

const listRecords = async member =>
  (await member.callRoute(workoutRoutes.listRecords, {})).items;

test('estimates only from done sets of at most 12 reps', async ({member}) => {
  await putWorkout(
    member,
    buildTestWorkout([
      ['Bench press', 60, 12],
      ['Bench press', 60, 13],
      ['Bench press', 100, 5, {done: false}],
    ]),
  );
  expect(await listRecords(member)).toMatchObject([
    {best1RmKg: 84, bestWeightKg: 60},
  ]);
});

test('leaves a tied estimate with the earlier workout, even if that uploads later', async ({
  member,
}) => {
  const later = await logBench(member, '2026-12-17', 52.5, 6);
  const earlier = await logBench(member, '2026-12-10', 45, 12);

  expect(await listRecords(member)).toMatchObject([
    {
      best1RmKg: 63,
      achievedAt: earlier.startedAt,
      bestWeightKg: 52.5,
      bestWeightAt: later.startedAt,
    },
  ]);
});

test('restores the record when a mistyped weight is corrected', async ({
  member,
}) => {
  await logBench(member, '2026-12-10', 100, 5);
  const {id} = await logBench(member, '2026-12-17', 400, 5);

  await logBench(member, '2026-12-17', 40, 5, {
    id,
    editedAt: '2026-12-18T00:00:00Z',
  });

  expect(await listRecords(member)).toMatchObject([
    {best1RmKg: 116.7, bestWeightKg: 100},
  ]);
});

test('gives a bodyweight exercise best reps and no weight record', async ({
  member,
}) => {
  await putWorkout(member, buildTestWorkout([['Pull-up', 0, 10]]));
  expect(await listRecords(member)).toMatchObject([
    {best1RmKg: null, bestWeightKg: null, bestReps: 10},
  ]);
});

test('a page of results carries the records from before it', async ({
  member,
}) => {
  await Promise.all(
    Array.from({length: 33}, (_value, index) =>
      logBench(member, addCalendarDays('2026-11-01', index), 60 + index, 5),
    ),
  );

  const page = await member.callRoute(workoutRoutes.listExerciseResults, {
    params: BENCH_PARAMS,
    query: {},
  });

  expect(page.items.at(-1).sets[0].weightKg).toBe(63);
  expect(page.earlierBestLifts.map(lift => lift.weightKg)).toEqual([61, 62]);
});

test('charts every workout of the last year and the best of each month before', async ({
  member,
}) => {
  const weightsByDate = {
    '2025-03-03': 70,
    '2025-03-10': 75,
    '2025-03-17': 72.5,
    '2026-12-01': 100,
    '2026-12-08': 95,
  };
  await Promise.all(
    Object.entries(weightsByDate).map(([date, weightKg]) =>
      logBench(member, date, weightKg, 5),
    ),
  );

  const {items} = await member.callRoute(workoutRoutes.listExerciseProgress, {
    params: BENCH_PARAMS,
  });

  expect(items.map(item => item.date).sort()).toEqual([
    '2025-03-10',
    '2026-12-01',
    '2026-12-08',
  ]);
});
