import {z} from 'zod';
import {MAX_REPS, MAX_WEIGHT_KG, MIN_REPS, WEIGHT_STEP_KG} from './limits';

const WEIGHT_MESSAGE = `Enter a weight from 0 to ${MAX_WEIGHT_KG} kg.`;
const REPS_MESSAGE = `Enter whole reps from ${MIN_REPS} to ${MAX_REPS}.`;

export const SET_FIELDS = ['weight', 'reps'] as const;

export type SetField = (typeof SET_FIELDS)[number];

/** Returns the valid weights on either side of `weightKg`. */
const listNearestWeights = (weightKg: number): number[] =>
  [Math.floor, Math.ceil].map(
    round => round(weightKg / WEIGHT_STEP_KG) * WEIGHT_STEP_KG,
  );

export const weightSchema = z
  .number(WEIGHT_MESSAGE)
  .min(0, WEIGHT_MESSAGE)
  .max(MAX_WEIGHT_KG, WEIGHT_MESSAGE)
  .refine(weightKg => Number.isInteger(weightKg / WEIGHT_STEP_KG), {
    error: ({input}) =>
      `Weights go in steps of ${WEIGHT_STEP_KG} kg. Use ${listNearestWeights(Number(input)).join(' or ')}.`,
  });

export const repsSchema = z
  .int(REPS_MESSAGE)
  .min(MIN_REPS, REPS_MESSAGE)
  .max(MAX_REPS, REPS_MESSAGE);

const FIELD_RULES = {
  weight: {
    schema: weightSchema,
    // The lookahead rejects "1,000" and "1.500", whose separator may group thousands.
    pattern:
      /^(?![1-9]\d?[.,]\d00(?!\d))(\d+(?:[.,]\d*)?|[.,]\d+)\s*(?:kgs?)?$/i,
    minValue: 0,
    maxValue: MAX_WEIGHT_KG,
  },
  reps: {
    schema: repsSchema,
    pattern: /^(\d+)\s*(?:reps?)?$/i,
    minValue: MIN_REPS,
    maxValue: MAX_REPS,
  },
};

export interface ParsedSetField {
  /** Undefined when the text is refused. */
  value?: number;
  errorMessage?: string;
  /** The two nearest valid weights, when the weight is off the step. */
  suggestions?: number[];
}

/** Returns NaN when `text` is not a number in the format of `field`. */
const parseNumber = (field: SetField, text: string): number =>
  Number(FIELD_RULES[field].pattern.exec(text.trim())?.[1]?.replace(',', '.'));

export const parseSetField = (
  field: SetField,
  text: string,
): ParsedSetField => {
  const value = parseNumber(field, text);
  const issue = FIELD_RULES[field].schema.safeParse(value).error?.issues[0];
  if (!issue) {
    return {value};
  }
  return {
    errorMessage: issue.message,
    suggestions:
      issue.code === 'custom' ? listNearestWeights(value) : undefined,
  };
};

/** Adds `delta` to the number in `text`, and returns the nearest valid value of `field`. */
export const stepSetField = (
  field: SetField,
  text: string,
  delta: number,
): string => {
  const {minValue, maxValue} = FIELD_RULES[field];
  const sum = (parseNumber(field, text) || 0) + delta;
  const value = Math.round(sum / WEIGHT_STEP_KG) * WEIGHT_STEP_KG;
  return String(Math.min(Math.max(value, minValue), maxValue));
};
