import {addDays} from 'date-fns/addDays';
import {addMinutes} from 'date-fns/addMinutes';
import {z} from 'zod';
import {type CalendarDate, countDaysBetween} from '../time';
import type {Draft} from './draft';
import {getDurationMinutes} from './results';
import {titleSchema} from './workoutSchemas';

/** The form values for correcting a workout's name, date and length. */
export interface DraftDetails {
  title: string;
  date: string;
  minutes: string;
}

export const createDetailsSchema = (
  today: CalendarDate,
): z.ZodType<DraftDetails, DraftDetails> =>
  z.object({
    title: titleSchema,
    date: z.iso
      .date('Choose a date that exists.')
      .refine(date => date <= today, 'Choose today or an earlier date.'),
    minutes: z
      .string()
      .trim()
      .regex(/^0*[1-9]\d{0,3}$/, 'Enter whole minutes from 1 to 9,999.'),
  });

export const getDetails = ({
  title,
  date,
  startedAt,
  finishedAt,
}: Draft): DraftDetails => ({
  title,
  date,
  minutes: String(
    getDurationMinutes({startedAt, finishedAt: finishedAt ?? startedAt}),
  ),
});

/** Moves the workout to `date`, keeping its time of day. */
export const applyDetails = (
  draft: Draft,
  {title, date, minutes}: DraftDetails,
): Draft => {
  const startTime = addDays(
    draft.startedAt,
    countDaysBetween(draft.date, date),
  );
  return {
    ...draft,
    title,
    date,
    startedAt: startTime.toISOString(),
    finishedAt: addMinutes(startTime, Number(minutes)).toISOString(),
  };
};
