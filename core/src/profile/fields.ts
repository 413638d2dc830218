import {z} from 'zod';
import {createTextSchema, dateSchema} from '../contract/schemas';
import type {CalendarDate} from '../time';

export const MIN_STEP_GOAL = 1000;
export const MAX_STEP_GOAL = 50_000;
const STEP_GOAL_MESSAGE = 'Choose a goal from 1,000 to 50,000 steps.';
const MAX_FITNESS_GOAL_LENGTH = 300;
const MAX_PHONE_INPUT_LENGTH = 60;

/** `\p{Cf}` covers the direction marks that a number copied from Contacts carries. */
const PHONE_SEPARATORS = /[\s\p{Cf}\p{Pd}./]/gu;
/** The `(0)` in `+44 (0)20…` is dialled only inside the country. */
const TRUNK_PREFIX = /^((?:\+|00)\d{1,3})\(0\)/;

const normalizePhone = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(PHONE_SEPARATORS, '')
    .replace(TRUNK_PREFIX, '$1')
    .replace(/[()]/g, '');

export const convertEmptyToNull = (text: string): string | null => text || null;

export const phoneSchema = createTextSchema(MAX_PHONE_INPUT_LENGTH)
  .overwrite(normalizePhone)
  .regex(
    /^(\+?\d{6,15})?$/,
    'Enter a number of 6 to 15 digits, like +353 85 123 4567.',
  )
  .transform(convertEmptyToNull);

export const fitnessGoalSchema = createTextSchema(
  MAX_FITNESS_GOAL_LENGTH,
).transform(convertEmptyToNull);

export const stepGoalSchema = z
  .int(STEP_GOAL_MESSAGE)
  .min(MIN_STEP_GOAL, STEP_GOAL_MESSAGE)
  .max(MAX_STEP_GOAL, STEP_GOAL_MESSAGE);

/** Returns the message for an invalid `birthDate`, or undefined. */
export const validateBirthDate = (
  birthDate: string,
  today: CalendarDate,
): string | undefined => {
  if (!dateSchema.safeParse(birthDate).success) {
    return 'Choose a day, month and year that make a real date.';
  }
  return birthDate < today ? undefined : 'Choose a date in the past.';
};
