import {
  addCalendarDays,
  type CalendarDate,
  getZonedInstant,
  MINUTE_MS,
} from '@chalkspot/core/time';
import type {ResultSet} from '@chalkspot/core/workouts/exerciseSchemas';
import type {ProgramDay} from '@chalkspot/core/workouts/programSchemas';
import type {WorkoutContent} from '@chalkspot/core/workouts/workoutSchemas';
import {DEMO_GYM, getDemoId} from '../demo';
import {type PlannedLift, STRENGTH_DAYS} from './plan';

/** 49 rounds and one day, so that the program's second day is next. */
const WORKOUT_COUNT = 148;
const PROGRAM_WORKOUT_COUNT = 16;
const REST_DAY_CYCLE = [2, 2, 3];
const WORKOUTS_BETWEEN_HOLIDAYS = 23;
const HOLIDAY_DAY_COUNT = 5;
const ROUNDS_BETWEEN_DELOADS = 9;

/** Returns a number from 0 to 1 that is always the same for `key`. */
const getNoise = (key: string): number =>
  parseInt(getDemoId(key).slice(0, 4), 16) / 0xffff;

const roundToStep = (weightKg: number, stepKg: number): number =>
  Math.round(weightKg / stepKg) * stepKg;

const getWorkingWeightKg = (
  {firstKg, currentKg, stepKg}: PlannedLift,
  workoutIndex: number,
): number => {
  const roundIndex = Math.floor(workoutIndex / STRENGTH_DAYS.length);
  const deloadFactor = roundIndex % ROUNDS_BETWEEN_DELOADS === 5 ? 0.93 : 1;
  const progress = 0.94 * (workoutIndex / WORKOUT_COUNT) ** 0.9;
  return roundToStep(
    (firstKg + (currentKg - firstKg) * progress) * deloadFactor,
    stepKg,
  );
};

const listSets = (lift: PlannedLift, workoutIndex: number): ResultSet[] => {
  const weightKg = getWorkingWeightKg(lift, workoutIndex);
  const targetReps =
    weightKg > 0
      ? lift.reps
      : Math.round(lift.reps * (0.5 + (0.45 * workoutIndex) / WORKOUT_COUNT));
  const lastSetRepChange = Math.round(
    getNoise(`${lift.name}:${workoutIndex}`) * 2.4 - 1.4,
  );
  return [
    ...(lift.hasWarmUp
      ? [{weightKg: roundToStep(weightKg * 0.55, 10), reps: 8, warmUp: true}]
      : []),
    ...Array.from({length: lift.sets}, (_value, index) => ({
      weightKg,
      reps: targetReps + (index === lift.sets - 1 ? lastSetRepChange : 0),
      warmUp: false,
    })),
  ];
};

const buildWorkout = (
  day: ProgramDay,
  workoutIndex: number,
  date: CalendarDate,
): WorkoutContent => {
  const id = getDemoId(`workout:${workoutIndex}`);
  const isProgramWorkout =
    workoutIndex >= WORKOUT_COUNT - PROGRAM_WORKOUT_COUNT;
  const startMs =
    getZonedInstant(date, '07:00', DEMO_GYM.timezone).getTime() +
    Math.round(getNoise(`start:${id}`) * 40) * MINUTE_MS;
  const finishedAt = new Date(
    startMs + Math.round(48 + getNoise(`length:${id}`) * 20) * MINUTE_MS,
  ).toISOString();
  const entries = day.exercises.flatMap(({exerciseId}, index) => {
    const lift = STRENGTH_DAYS[day.order]?.lifts[index];
    return lift ? {entryId: getDemoId(`${id}:${index}`), exerciseId, lift} : [];
  });
  return {
    id,
    title: day.title,
    programDayId: isProgramWorkout ? day.id : null,
    date,
    startedAt: new Date(startMs).toISOString(),
    finishedAt,
    editedAt: finishedAt,
    entries: entries.map(({entryId, lift}) => ({
      id: entryId,
      note: lift.note ?? '',
      target: isProgramWorkout
        ? {
            sets: lift.sets,
            reps: lift.reps,
            weightKg: getWorkingWeightKg(lift, workoutIndex) || null,
          }
        : null,
    })),
    sets: entries
      .flatMap(({entryId, exerciseId, lift}) =>
        listSets(lift, workoutIndex).map(set => ({
          ...set,
          entryId,
          exerciseId,
          done: true,
        })),
      )
      .map((set, order) => ({
        ...set,
        order,
        id: getDemoId(`${id}:set:${order}`),
      })),
  };
};

/** Returns a year of three workouts a week through `days`, the last one two days before `today`. */
export const buildTrainingLog = (
  days: ProgramDay[],
  today: CalendarDate,
): WorkoutContent[] => {
  const workouts: WorkoutContent[] = [];
  let date = today;
  for (let index = WORKOUT_COUNT - 1; index >= 0; index -= 1) {
    const holidayDayCount =
      index % WORKOUTS_BETWEEN_HOLIDAYS === 0 ? HOLIDAY_DAY_COUNT : 0;
    date = addCalendarDays(
      date,
      -(REST_DAY_CYCLE[index % REST_DAY_CYCLE.length] ?? 0) - holidayDayCount,
    );
    const day = days[index % days.length];
    if (day) {
      workouts.unshift(buildWorkout(day, index, date));
    }
  }
  return workouts;
};
