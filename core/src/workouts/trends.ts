import {addCalendarDays, type CalendarDate, getWeekStart} from '../time';
import {compareText, groupItems} from './collections';
import type {ExerciseResult, Lift} from './exerciseSchemas';
import {findBestLift, findTopLift, getRecordValue} from './records';
import type {TrendWorkout} from './workoutSchemas';

export const TREND_WEEK_COUNT = 12;

export interface WeekTotals {
  weekStart: CalendarDate;
  workoutCount: number;
  volumeKg: number;
}

export interface ProgressPoint {
  date: CalendarDate;
  topLift: Lift;
  estimateKg?: number;
}

/** Returns the totals of each Monday-to-Sunday week up to that of `today`, oldest first. */
export const listWeekTotals = (
  workouts: readonly TrendWorkout[],
  today: CalendarDate,
): WeekTotals[] =>
  Array.from({length: TREND_WEEK_COUNT}, (_value, index) => {
    const weekStart = addCalendarDays(
      getWeekStart(today),
      (index + 1 - TREND_WEEK_COUNT) * 7,
    );
    const weekEnd = addCalendarDays(weekStart, 6);
    const weekWorkouts = workouts.filter(
      ({date}) => date >= weekStart && date <= weekEnd,
    );
    return {
      weekStart,
      workoutCount: weekWorkouts.length,
      volumeKg: weekWorkouts.reduce(
        (sum, workout) => sum + workout.volumeKg,
        0,
      ),
    };
  });

/** Returns one point for each date among one exercise's `results`, oldest first. */
export const listProgressPoints = (
  results: readonly ExerciseResult[],
): ProgressPoint[] =>
  [...groupItems(results, result => result.date)]
    .flatMap(([date, dateResults]) => {
      const lifts = dateResults.flatMap(result => result.sets);
      const topLift = findTopLift(lifts);
      const lift = findBestLift('estimate', lifts);
      return topLift
        ? {
            date,
            topLift,
            estimateKg: lift && getRecordValue({kind: 'estimate', lift}),
          }
        : [];
    })
    .sort((left, right) => compareText(left.date, right.date));
