import {MINUTE_MS} from '../time';
import {groupItems} from './collections';
import type {ExerciseResult, Lift} from './exerciseSchemas';
import type {Target} from './programSchemas';
import type {
  WorkoutContent,
  WorkoutListItem,
  WorkoutSet,
} from './workoutSchemas';

export interface WorkoutEntry {
  /** The id of the entry's first set. */
  id: string;
  exerciseId: string;
  note: string;
  target: Target | null;
  sets: WorkoutSet[];
}

export type WorkoutOverview = Omit<WorkoutListItem, 'memberId'>;

export const sumVolumeKg = (lifts: readonly Lift[]): number =>
  lifts.reduce((sum, {weightKg, reps}) => sum + weightKg * reps, 0);

/** Returns whole minutes, and at least 1. */
export const getDurationMinutes = ({
  startedAt,
  finishedAt,
}: Pick<WorkoutContent, 'startedAt' | 'finishedAt'>): number =>
  Math.max(
    Math.round((Date.parse(finishedAt) - Date.parse(startedAt)) / MINUTE_MS),
    1,
  );

/** Groups the sets of a workout by each appearance of an exercise. */
export const listEntries = ({
  sets,
  entries,
}: Pick<WorkoutContent, 'sets' | 'entries'>): WorkoutEntry[] =>
  [...groupItems(sets, set => `${set.exerciseId}:${set.entryId}`).values()].map(
    entrySets => {
      const [{id, exerciseId, entryId}] = entrySets;
      const {note = '', target = null} =
        entries.find(entry => entry.id === entryId) ?? {};
      return {id, exerciseId, note, target, sets: entrySets};
    },
  );

/** Returns one result for each exercise of `workout` that has a done set. */
export const listResults = (workout: WorkoutContent): ExerciseResult[] => {
  const doneSets = workout.sets.filter(set => set.done);
  const notedEntries = listEntries(workout)
    .filter(entry => entry.note)
    .reverse();
  return [...groupItems(doneSets, set => set.exerciseId)].map(
    ([exerciseId, sets]) => ({
      workoutId: workout.id,
      startedAt: workout.startedAt,
      date: workout.date,
      exerciseId,
      note:
        notedEntries.find(entry => entry.exerciseId === exerciseId)?.note ?? '',
      sets: sets.map(({weightKg, reps, warmUp}) => ({weightKg, reps, warmUp})),
    }),
  );
};

export const buildOverview = ({
  id,
  title,
  programDayId,
  date,
  startedAt,
  finishedAt,
  editedAt,
  sets,
}: WorkoutContent): WorkoutOverview => {
  const doneSets = sets.filter(set => set.done);
  return {
    id,
    title,
    programDayId,
    date,
    startedAt,
    finishedAt,
    editedAt,
    setCount: doneSets.length,
    volumeKg: sumVolumeKg(doneSets),
    exerciseIds: [...new Set(doneSets.map(set => set.exerciseId))],
  };
};
