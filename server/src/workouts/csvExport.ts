import {Readable} from 'node:stream';
import {listEntries} from '@chalkspot/core/workouts/results';
import type {WorkoutContent} from '@chalkspot/core/workouts/workoutSchemas';
import {stringify} from 'csv-stringify/sync';
import type {MemberCaller} from '../auth/callers';
import type {Queryable} from '../database/connection';
import type {FileResponse} from '../http/router';
import {listExercises} from './exercises';
import {NIL_UUID} from './history';

const WORKOUTS_PER_BATCH = 50;

const COLUMN_NAMES = [
  'Date',
  'Started',
  'Finished',
  'Workout',
  'Exercise',
  'Set',
  'Weight (kg)',
  'Reps',
  'Warm-up',
  'Done',
  'Note',
];

const formatBoolean = (value: boolean): string => (value ? 'Yes' : 'No');

const listCsvRows = (
  workout: WorkoutContent,
  exerciseNames: Map<string, string>,
): unknown[][] =>
  listEntries(workout).flatMap(({exerciseId, note, sets}) =>
    sets.map((set, index) => [
      workout.date,
      workout.startedAt,
      workout.finishedAt,
      workout.title,
      exerciseNames.get(exerciseId),
      index + 1,
      set.weightKg,
      set.reps,
      formatBoolean(set.warmUp),
      formatBoolean(set.done),
      index === 0 ? note : '',
    ]),
  );

const listWorkoutsAfter = (
  db: Queryable,
  memberId: string,
  {startedAt, id} = {startedAt: '-infinity', id: NIL_UUID},
): Promise<WorkoutContent[]> =>
  db
    .selectFrom('workouts')
    .selectAll()
    .where('memberId', '=', memberId)
    .where(eb =>
      eb(eb.refTuple('startedAt', 'id'), '>', eb.tuple(startedAt, id)),
    )
    .orderBy('startedAt')
    .orderBy('id')
    .limit(WORKOUTS_PER_BATCH)
    .execute();

async function* generateCsvChunks(
  db: Queryable,
  caller: MemberCaller,
): AsyncGenerator<string> {
  const {items: exercises} = await listExercises(db, caller);
  const exerciseNames = new Map(exercises.map(({id, name}) => [id, name]));
  let workouts = await listWorkoutsAfter(db, caller.memberId);
  yield stringify([COLUMN_NAMES], {bom: true});
  while (workouts.length > 0) {
    yield stringify(
      workouts.flatMap(workout => listCsvRows(workout, exerciseNames)),
      {
        escape_formulas: true,
        // A spreadsheet may also split unquoted text at these characters.
        quoted_match: /[;\t\r]/,
      },
    );
    workouts = await listWorkoutsAfter(db, caller.memberId, workouts.at(-1));
  }
}

/** Streams one row for each set, oldest first. */
export const exportWorkouts = (
  db: Queryable,
  caller: MemberCaller,
): FileResponse => ({
  fileName: `workouts-${caller.today}.csv`,
  content: Readable.from(generateCsvChunks(db, caller), {objectMode: false}),
});
