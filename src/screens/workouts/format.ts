import {type CalendarDate, formatCalendarDate} from '@chalkspot/core/time';
import type {Lift} from '@chalkspot/core/workouts/exerciseSchemas';
import type {Target} from '@chalkspot/core/workouts/programSchemas';
import {
  getRecordValue,
  type LiftRecord,
  type RecordKind,
} from '@chalkspot/core/workouts/records';
import type {TFunction} from 'i18next';
import {DATE_PATTERNS} from '../../i18n/datePatterns';
import type {ExercisesById} from '../../queries/workouts';

// i18next's `number` format would construct an `Intl.NumberFormat` for every distinct value.
const WEIGHT_FORMAT = new Intl.NumberFormat('en');

export const getSignSymbol = (value: number): string => (value < 0 ? '−' : '+');

export const formatStep = (step: number): string =>
  `${getSignSymbol(step)}${Math.abs(step)}`;

export const formatKg = (t: TFunction, value: number): string =>
  t('workouts.kg', {value: WEIGHT_FORMAT.format(value)});

export const formatVolume = (t: TFunction, volumeKg: number): string =>
  formatKg(t, Math.round(volumeKg));

export const formatReps = (t: TFunction, count: number): string =>
  t('workouts.repCount', {count});

export const formatLift = (
  t: TFunction,
  {weightKg, reps}: Lift,
  variant: 'lift' | 'shortLift' = 'lift',
): string =>
  weightKg === 0
    ? formatReps(t, reps)
    : t(`workouts.${variant}`, {weightKg, reps});

export const formatTarget = (
  t: TFunction,
  {sets, reps, weightKg}: Target,
): string =>
  weightKg
    ? t('workouts.weightedTarget', {sets, reps, weightKg})
    : t('workouts.target', {sets, reps});

export const formatRecordValue = (
  t: TFunction,
  kind: RecordKind,
  value: number,
): string =>
  kind === 'reps'
    ? formatReps(t, value)
    : t('workouts.kg', {value: kind === 'estimate' ? value.toFixed(1) : value});

export const formatRecord = (t: TFunction, record: LiftRecord<Lift>): string =>
  formatRecordValue(t, record.kind, getRecordValue(record));

export const formatMinutes = (t: TFunction, minutes: number): string =>
  minutes < 100
    ? t('workouts.minutes', {minutes})
    : t('workouts.hoursMinutes', {
        hours: Math.floor(minutes / 60),
        minutes: minutes % 60,
      });

/** Returns `m:ss`, or `h:mm:ss` from one hour. */
export const formatClock = (totalSeconds: number): string => {
  const padNumber = (value: number): string => String(value).padStart(2, '0');
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padNumber(totalSeconds % 60);
  return hours > 0
    ? `${hours}:${padNumber(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
};

/** Shows the weekday for a date in this year, and the year for any other. */
export const formatWorkoutDate = (date: CalendarDate): string =>
  formatCalendarDate(
    date,
    date.startsWith(String(new Date().getFullYear()))
      ? DATE_PATTERNS.weekdayDate
      : DATE_PATTERNS.fullDate,
  );

export const getWorkoutTitle = (
  t: TFunction,
  title: string | undefined,
): string => title || t('workouts.defaultTitle');

export const getExerciseName = (
  t: TFunction,
  exercises: ExercisesById,
  exerciseId: string,
): string => exercises.get(exerciseId)?.name ?? t('workouts.unknownExercise');
