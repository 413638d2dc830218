import {expect, test} from 'vitest';
import {buildTestWorkout, getCatalogueId} from '../../../dev/harness/workouts';
import {
  overlayHistory,
  overlayProgram,
  overlaySummaries,
} from '../../src/workouts/overlay';
import {computeProgress} from '../../src/workouts/programs';
import {
  findRecordWorkoutIds,
  getRecordValue,
  listRecords,
  summarizeResults,
} from '../../src/workouts/records';
import {buildReport} from '../../src/workouts/report';
import {buildOverview, listResults} from '../../src/workouts/results';
import {listWeekTotals} from '../../src/workouts/trends';

const buildBenchWorkout = (day, weightKg, reps, changes) =>
  buildTestWorkout([['Bench press', weightKg, reps]], {
    startedAt: `2026-12-${day}T17:00:00Z`,
    ...changes,
  });

const buildChanges = workouts =>
  new Map(workouts.map(workout => [workout.id, workout]));

const buildSummaries = (synced, unsent = []) =>
  overlaySummaries(
    summarizeResults(synced.flatMap(listResults)),
    buildChanges(unsent),
  );

test('a tie at 63.0 kg is no new estimate record', () => {
  const summaries = buildSummaries([buildBenchWorkout(10, 45, 12)]);

  const [{newRecords}] = buildReport(
    buildBenchWorkout(17, 52.5, 6),
    summaries,
  ).exercises;

  expect(newRecords.map(record => record.kind)).toEqual(['weight']);
});

test('claims no record when the summaries have never loaded', () => {
  expect(
    buildReport(buildBenchWorkout(17, 100, 5), undefined).exercises[0]
      .newRecords,
  ).toEqual([]);
});

test('shows the runner-up as provisional while a lowering edit is unsent', () => {
  const mistyped = buildBenchWorkout(17, 400, 5);
  const corrected = buildBenchWorkout(17, 40, 5, {id: mistyped.id});

  const summary = buildSummaries(
    [buildBenchWorkout(10, 100, 5), mistyped],
    [corrected],
  ).get(getCatalogueId('Bench press'));

  expect(getRecordValue(listRecords(summary.bestLifts)[0])).toBe(116.7);
  expect(summary.isProvisional).toBe(true);
});

test('lists a workout once when the server has it and its reply was lost', () => {
  const workout = buildBenchWorkout(10, 100, 5);
  expect(
    overlayHistory([buildOverview(workout)], buildChanges([workout])),
  ).toHaveLength(1);
});

test.for([
  ['lacks', 3],
  ['already has', 4],
])(
  'an unsent last day ends the round when the server %s it',
  ([, syncedCount]) => {
    const days = [{id: 'a'}, {id: 'b'}];
    const workouts = ['a', 'b', 'a', 'b'].map((programDayId, index) =>
      buildBenchWorkout(10 + index, 100, 5, {programDayId}),
    );
    const program = {
      days,
      ...computeProgress(days, workouts.slice(0, syncedCount)),
    };

    expect(
      overlayProgram(program, buildChanges(workouts.slice(3))),
    ).toMatchObject({round: 3, roundWorkouts: []});
  },
);

test('marks the workouts that set a record at the time', () => {
  const workouts = [90, 100, 100, 95, 102.5].map((weightKg, index) =>
    buildBenchWorkout(10 + index, weightKg, 5),
  );

  expect(
    findRecordWorkoutIds(
      [{weightKg: 95, reps: 5}],
      workouts.flatMap(listResults),
    ),
  ).toEqual(new Set([workouts[1].id, workouts[4].id]));
});

test('totals workouts by Monday-to-Sunday week', () => {
  const workouts = ['2026-12-28', '2027-01-03', '2027-01-04'].map(date => ({
    id: date,
    date,
    volumeKg: 500,
  }));

  expect(listWeekTotals(workouts, '2027-01-07').slice(-2)).toEqual([
    {weekStart: '2026-12-28', workoutCount: 2, volumeKg: 1000},
    {weekStart: '2027-01-04', workoutCount: 1, volumeKg: 500},
  ]);
});
