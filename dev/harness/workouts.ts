import {createHash, randomUUID} from 'node:crypto';
import {MINUTE_MS} from '@chalkspot/core/time';
import {
  workoutOfficeRoutes,
  workoutRoutes,
} from '@chalkspot/core/workouts/contract';
import type {
  OfficeProgram,
  Program,
} from '@chalkspot/core/workouts/programSchemas';
import type {
  Workout,
  WorkoutContent,
  WorkoutSet,
} from '@chalkspot/core/workouts/workoutSchemas';
import type {HttpClient} from './httpClient';

type SetTuple = [
  exerciseName: string,
  weightKg: number,
  reps: number,
  changes?: Partial<WorkoutSet>,
];

type TargetTuple = [
  exerciseName: string,
  sets: number,
  reps: number,
  weightKg?: number,
];

/** Derives the id of a catalogue exercise from its name, as the catalogue's migration does. */
export const getCatalogueId = (name: string): string =>
  createHash('md5')
    .update(`exercise:${name}`)
    .digest('hex')
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-3$3-8$4-');

/** Builds a 45-minute workout, by default on 4 January 2027. */
export const buildTestWorkout = (
  sets: SetTuple[],
  {
    startedAt = '2027-01-04T17:00:00.000Z',
    ...changes
  }: Partial<WorkoutContent> = {},
): WorkoutContent => {
  const finishedAt = new Date(
    Date.parse(startedAt) + 45 * MINUTE_MS,
  ).toISOString();
  return {
    id: randomUUID(),
    title: '',
    programDayId: null,
    date: startedAt.slice(0, 10),
    startedAt: new Date(startedAt).toISOString(),
    finishedAt,
    editedAt: finishedAt,
    entries: [],
    sets: sets.map(([exerciseName, weightKg, reps, setChanges], order) => ({
      id: randomUUID(),
      exerciseId: getCatalogueId(exerciseName),
      order,
      weightKg,
      reps,
      done: true,
      warmUp: false,
      entryId: null,
      ...setChanges,
    })),
    ...changes,
  };
};

export const putWorkout = (
  member: HttpClient,
  {id, ...body}: WorkoutContent,
): Promise<Workout> =>
  member.callRoute(workoutRoutes.putWorkout, {params: {id}, body});

/** `days` maps each day's title to its targets. */
export const buildTestProgram = (
  memberId: string,
  days: Record<string, TargetTuple[]>,
): OfficeProgram => ({
  memberId,
  title: 'Strength block',
  assignedBy: 'Dara Quinn',
  days: Object.entries(days).map(([title, targets]) => ({
    id: randomUUID(),
    title,
    exercises: targets.map(([exerciseName, sets, reps, weightKg = null]) => ({
      id: randomUUID(),
      exerciseId: getCatalogueId(exerciseName),
      sets,
      reps,
      weightKg,
    })),
  })),
});

export const putProgram = (
  office: HttpClient,
  body: OfficeProgram,
  id: string = randomUUID(),
): Promise<Program> =>
  office.callRoute(workoutOfficeRoutes.putProgram, {params: {id}, body});
