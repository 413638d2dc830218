import {z} from 'zod';
import {MINUTE_MS} from '../time';
import {convertToMinor, formatWholeUnits, getCurrencyExponent} from './money';
import {type AmountProblem, parseAmount} from './parseAmount';

export const MIN_TOP_UP_UNITS = 1;
export const MAX_TOP_UP_UNITS = 1000;

/** A top-up without a confirmation for this long counts as abandoned. */
export const TOP_UP_TIMEOUT_MS = 30 * MINUTE_MS;

/** Returns the allowed top-up that is nearest to `amountMinor`. */
export const clampTopUp = (amountMinor: number, currency: string): number =>
  Math.min(
    Math.max(amountMinor, convertToMinor(MIN_TOP_UP_UNITS, currency)),
    convertToMinor(MAX_TOP_UP_UNITS, currency),
  );

/** Returns the message that refuses `amountMinor`, or undefined if it is allowed. */
export const findTopUpRangeError = (
  amountMinor: number,
  currency: string,
): string | undefined =>
  clampTopUp(amountMinor, currency) === amountMinor
    ? undefined
    : `Enter an amount from ${formatWholeUnits(MIN_TOP_UP_UNITS, currency)} to ${formatWholeUnits(MAX_TOP_UP_UNITS, currency)}.`;

const describeAmountProblem = (
  problem: AmountProblem,
  currency: string,
): string => {
  const exponent = getCurrencyExponent(currency);
  switch (problem) {
    case 'notAnAmount':
      return `Enter an amount in ${currency}, such as 20.`;
    case 'ambiguous':
      return 'That comma could mark thousands or decimals. Enter the amount without it.';
    case 'tooManyDecimals':
      return exponent === 0
        ? 'Enter a whole amount, without decimals.'
        : `Use at most ${exponent} decimals.`;
  }
};

/** The Top-up form: typed text in, minor units out. */
export const createTopUpFormSchema = (
  currency: string,
): z.ZodType<{amountMinor: number}, {amount: string}> =>
  z.object({amount: z.string()}).transform(({amount}, context) => {
    const rejectAmount = (message: string): never => {
      context.addIssue({code: 'custom', path: ['amount'], message});
      return z.NEVER;
    };
    const parsed = parseAmount(amount, currency);
    if ('problem' in parsed) {
      return rejectAmount(describeAmountProblem(parsed.problem, currency));
    }
    const rangeError = findTopUpRangeError(parsed.amountMinor, currency);
    return rangeError ? rejectAmount(rangeError) : parsed;
  });
