import {addCalendarDays, type CalendarDate} from '../time';
import {MAX_DAILY_TOTALS} from './contract';

export const ACTIVITY_METRICS = ['steps', 'calories', 'activeMin'] as const;

export type ActivityMetric = (typeof ACTIVITY_METRICS)[number];
export type ActivityTotals = Record<ActivityMetric, number>;
export type TotalsByDate = ReadonlyMap<CalendarDate, ActivityTotals>;

type StoredDay = ActivityTotals & {date: CalendarDate};

/** The health store's total of one metric on one local date. */
export interface HealthReading {
  date: CalendarDate;
  metric: ActivityMetric;
  value: number;
}

export interface ActivityDay {
  date: CalendarDate;
  /** Undefined when the date has no data, which differs from zero. */
  totals: ActivityTotals | undefined;
}

const ZERO_TOTALS: ActivityTotals = {steps: 0, calories: 0, activeMin: 0};

const clampReading = ({metric, value}: HealthReading): number =>
  Math.min(Math.max(Math.round(value), 0), MAX_DAILY_TOTALS[metric]);

/** Overrides `storedDays` with `readings`. A metric without a reading keeps its stored value. */
export const mergeReadings = (
  storedDays: readonly StoredDay[],
  readings: readonly HealthReading[],
): TotalsByDate => {
  const totalsByDate = new Map<CalendarDate, ActivityTotals>();
  for (const {date, steps, calories, activeMin} of storedDays) {
    totalsByDate.set(date, {steps, calories, activeMin});
  }
  for (const reading of readings) {
    totalsByDate.set(reading.date, {
      ...(totalsByDate.get(reading.date) ?? ZERO_TOTALS),
      [reading.metric]: clampReading(reading),
    });
  }
  return totalsByDate;
};

/** Returns the days that `readings` add to `storedDays` or change. */
export const listChangedDays = (
  storedDays: readonly StoredDay[],
  readings: readonly HealthReading[],
): StoredDay[] => {
  const isStored = (day: StoredDay): boolean =>
    storedDays.some(
      storedDay =>
        storedDay.date === day.date &&
        ACTIVITY_METRICS.every(metric => storedDay[metric] === day[metric]),
    );
  return [...mergeReadings(storedDays, readings)]
    .map(([date, totals]) => ({date, ...totals}))
    .filter(day => !isStored(day));
};

/** Returns the `dayCount` days that end with `today`, oldest first. */
export const listRecentDays = (
  totalsByDate: TotalsByDate,
  today: CalendarDate,
  dayCount: number,
): ActivityDay[] =>
  Array.from({length: dayCount}, (_value, index) => {
    const date = addCalendarDays(today, index + 1 - dayCount);
    return {date, totals: totalsByDate.get(date)};
  });

/** Averages the days that have data. Returns undefined if none has. */
export const getAverageSteps = (
  days: readonly ActivityDay[],
): number | undefined => {
  const stepCounts = days.flatMap(day => day.totals?.steps ?? []);
  const totalSteps = stepCounts.reduce((sum, steps) => sum + steps, 0);
  return stepCounts.length > 0
    ? Math.round(totalSteps / stepCounts.length)
    : undefined;
};
