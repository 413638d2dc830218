import {z} from 'zod';
import {parseAmount} from '../billing/parseAmount';
import {stepGoalSchema} from '../profile/fields';

/** With a currency that has no decimals, `parseAmount` reads an integer in any grouping and script. */
const ZERO_DECIMAL_CURRENCY = 'JPY';

/** Returns NaN when `text` is not a whole number of steps. */
const parseStepCount = (text: string): number => {
  const result = parseAmount(
    text.replace(/steps\s*$/i, ''),
    ZERO_DECIMAL_CURRENCY,
  );
  return 'amountMinor' in result ? result.amountMinor : NaN;
};

export const stepGoalFormSchema = z.object({
  stepGoal: z.string().transform(parseStepCount).pipe(stepGoalSchema),
});
