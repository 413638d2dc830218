import {randomUUID} from 'node:crypto';
import {workoutRoutes} from '@chalkspot/core/workouts/contract';
import {overlaySummaries} from '@chalkspot/core/workouts/overlay';
import {listRecords} from '@chalkspot/core/workouts/records';
import fc from 'fast-check';
import {expect} from 'vitest';
import {buildTestWorkout, getCatalogueId} from '../../../dev/harness/workouts';
import {test} from '../support/fixtures';

const RUN_OPTIONS = {seed: 20270107, numRuns: 40};
const EXERCISE_NAMES = ['Bench press', 'Pull-up'];
const WORKOUT_COUNT = 6;

/** Few distinct values, so that ties are common. */
const setArbitrary = fc.tuple(
  fc.constantFrom(...EXERCISE_NAMES),
  fc.constantFrom(0, 45, 52.5, 60, 100),
  fc.constantFrom(1, 6, 12, 13),
  fc.record({done: fc.constantFrom(true, true, false)}),
);

const operationsArbitrary = fc.array(
  fc.record({
    type: fc.constantFrom(
      'save',
      'save',
      'save',
      'save',
      'saveTwice',
      'delete',
    ),
    workoutIndex: fc.nat(WORKOUT_COUNT - 1),
    startDay: fc.integer({min: 1, max: 5}),
    editDay: fc.integer({min: 1, max: 6}),
    sets: fc.array(setArbitrary, {maxLength: 5}),
  }),
  {minLength: 3, maxLength: 16},
);

/** A reference calculation that shares no code with the product. */
const SCORE_FUNCTIONS = {
  estimate: ({weightKg, reps}) =>
    reps > 12 ? 0 : Math.round(weightKg * (1 + reps / 30) * 1e6),
  weight: ({weightKg}) => weightKg,
  reps: ({weightKg, reps}) => (weightKg > 0 ? 0 : reps),
};

const calculateRecords = (workoutsById, exerciseId) => {
  const lifts = [...workoutsById.values()]
    .filter(Boolean)
    .sort((left, right) =>
      left.startedAt + left.id < right.startedAt + right.id ? -1 : 1,
    )
    .flatMap(({id, startedAt, date, sets}) =>
      sets
        .filter(set => set.done && set.exerciseId === exerciseId)
        .map(({weightKg, reps}) => ({
          workoutId: id,
          startedAt,
          date,
          weightKg,
          reps,
        })),
    );
  return Object.entries(SCORE_FUNCTIONS).flatMap(([kind, getScore]) => {
    const [lift] = lifts
      .filter(getScore)
      .sort((left, right) => getScore(right) - getScore(left));
    return lift ? {kind, lift} : [];
  });
};

const buildOperationWorkout = ({workoutIndex, startDay, editDay, sets}, ids) =>
  buildTestWorkout(sets, {
    id: ids[workoutIndex],
    startedAt: `2026-12-0${startDay}T17:00:00Z`,
    editedAt: `2027-01-0${editDay}T00:00:00.000Z`,
  });

/** Sends `operations` as a new member. `expectedWorkouts` holds null for a deleted workout. */
const sendOperations = async (gym, operations) => {
  const member = await gym.createMember();
  const ids = Array.from({length: WORKOUT_COUNT}, () => randomUUID()).sort();
  const expectedWorkouts = new Map();
  for (const operation of operations) {
    const workout = buildOperationWorkout(operation, ids);
    const params = {id: workout.id};
    const stored = expectedWorkouts.get(workout.id);
    if (operation.type === 'delete') {
      await member.fetchRoute(workoutRoutes.deleteWorkout, {params});
      expectedWorkouts.set(workout.id, null);
      continue;
    }
    const uploads =
      operation.type === 'saveTwice' ? [workout, workout] : [workout];
    await Promise.all(
      uploads.map(body =>
        member.fetchRoute(workoutRoutes.putWorkout, {params, body}),
      ),
    );
    if (stored === undefined || stored?.editedAt < workout.editedAt) {
      expectedWorkouts.set(workout.id, workout);
    }
  }
  const {items} = await member.callRoute(
    workoutRoutes.listExerciseSummaries,
    {},
  );
  return {ids, expectedWorkouts, summaries: items};
};

test('any order of saves, edits, deletes and repeats gives the records of a fresh calculation', ({
  gym,
}) =>
  fc.assert(
    fc.asyncProperty(operationsArbitrary, async operations => {
      const {expectedWorkouts, summaries} = await sendOperations(
        gym,
        operations,
      );

      for (const exerciseId of EXERCISE_NAMES.map(getCatalogueId)) {
        const summary = summaries.find(item => item.exerciseId === exerciseId);
        expect(listRecords(summary?.bestLifts ?? [])).toEqual(
          calculateRecords(expectedWorkouts, exerciseId),
        );
      }
    }),
    RUN_OPTIONS,
  ));

test('with unsent changes, the phone’s records equal a fresh calculation unless they are provisional', async ({
  gym,
}) => {
  let comparisonCount = 0;
  await fc.assert(
    fc.asyncProperty(
      operationsArbitrary,
      operationsArbitrary,
      async (sentOperations, unsentOperations) => {
        const {ids, expectedWorkouts, summaries} = await sendOperations(
          gym,
          sentOperations,
        );
        const changes = new Map();

        for (const operation of unsentOperations) {
          const workout = buildOperationWorkout(operation, ids);
          changes.set(workout.id, operation.type === 'delete' ? null : workout);
          const definiteSummaries = [
            ...overlaySummaries(summaries, changes).values(),
          ].filter(summary => !summary.isProvisional);
          for (const {exerciseId, bestLifts} of definiteSummaries) {
            expect(listRecords(bestLifts)).toEqual(
              calculateRecords(
                new Map([...expectedWorkouts, ...changes]),
                exerciseId,
              ),
            );
            comparisonCount += 1;
          }
        }
      },
    ),
    RUN_OPTIONS,
  );
  expect(comparisonCount).toBeGreaterThan(100);
});
