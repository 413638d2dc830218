import {compareText} from './collections';
import type {Program, ProgramDay, ProgramWorkout} from './programSchemas';

export type ProgramProgress = Pick<
  Program,
  'round' | 'roundWorkouts' | 'previousRoundWorkouts'
>;

/** Orders oldest first. */
export const compareWorkouts = (
  left: ProgramWorkout,
  right: ProgramWorkout,
): number =>
  compareText(left.startedAt, right.startedAt) ||
  compareText(left.id, right.id);

/** Replays `workouts` from the start of `firstRound`. A round ends when each of `days` is finished. */
export const computeProgress = (
  days: readonly {id: string}[],
  workouts: readonly ProgramWorkout[],
  firstRound = 1,
): ProgramProgress => {
  const dayIds = new Set<string | null>(days.map(day => day.id));
  let progress: ProgramProgress = {
    round: firstRound,
    roundWorkouts: [],
    previousRoundWorkouts: [],
  };
  for (const {id, programDayId, startedAt} of [...workouts].sort(
    compareWorkouts,
  )) {
    if (dayIds.has(programDayId) && !isDayFinished(progress, programDayId)) {
      progress.roundWorkouts.push({id, programDayId, startedAt});
    }
    if (progress.roundWorkouts.length === days.length) {
      progress = {
        round: progress.round + 1,
        roundWorkouts: [],
        previousRoundWorkouts: progress.roundWorkouts,
      };
    }
  }
  return progress;
};

export const isDayFinished = (
  {roundWorkouts}: ProgramProgress,
  dayId: string | null,
): boolean => roundWorkouts.some(workout => workout.programDayId === dayId);

export const findNextDay = (program: Program): ProgramDay | undefined =>
  program.days.find(day => !isDayFinished(program, day.id));

const getLastTrainedAt = ({
  roundWorkouts,
  previousRoundWorkouts,
}: Program): string =>
  (roundWorkouts.at(-1) ?? previousRoundWorkouts.at(-1))?.startedAt ?? '';

/** Of `programs`, newest first, returns the newest if it is unstarted, or else the one trained last. */
export const findCurrentProgram = (
  programs: readonly Program[],
): Program | undefined => {
  const [newestProgram] = programs;
  if (newestProgram && !getLastTrainedAt(newestProgram)) {
    return newestProgram;
  }
  return [...programs].sort((left, right) =>
    compareText(getLastTrainedAt(right), getLastTrainedAt(left)),
  )[0];
};
