import {z} from 'zod';

const MIN_YEAR = 1900;
const MAX_YEAR = 2999;
const YEAR_RANGE_MESSAGE = `Use a year from ${MIN_YEAR} to ${MAX_YEAR}.`;
const MAX_CURSOR_LENGTH = 500;

/** With the `u` flag, this range matches only unpaired surrogates. */
const UNPAIRED_SURROGATE = /[\uD800-\uDFFF]/u;

const hasSupportedYear = (isoText: string): boolean => {
  const year = Number(isoText.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
};

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
const isStorableText = (text: string): boolean =>
  !text.includes('\0') && !UNPAIRED_SURROGATE.test(text);

/** PostgreSQL refuses a larger offset, and a very long fraction. */
const isStorableInstant = (isoText: string): boolean =>
  /:\d\d(\.\d{1,9})?(Z|[+-](0\d|1[0-5]):\d\d)$/.test(isoText);

export const idSchema = z.guid('Use a UUID.').toLowerCase();

export const idParamsSchema = z.object({id: idSchema});

/** A calendar date, `YYYY-MM-DD`. */
export const dateSchema = z.iso
  .date('Use a real date, written as YYYY-MM-DD.')
  .refine(hasSupportedYear, YEAR_RANGE_MESSAGE);

/** Accepts the spellings of SQL and strftime: a space for `T`, and offsets such as `+01` and `+0100`. */
const normalizeInstant = (text: string): string =>
  text
    .trim()
    .replace(' ', 'T')
    .replace(
      /([+-]\d\d)(\d\d)?$/,
      (_match, hours: string, minutes = '00') => `${hours}:${minutes}`,
    );

/** An ISO 8601 instant with `Z` or an offset. Responses always use `Z`. */
export const instantSchema = z
  .string()
  .overwrite(normalizeInstant)
  .check(
    z.iso.datetime({
      offset: true,
      error: 'Use an ISO 8601 time with Z or an offset.',
    }),
  )
  .refine(hasSupportedYear, YEAR_RANGE_MESSAGE)
  .refine(
    isStorableInstant,
    'Use an offset of at most 15:59 and at most 9 decimals of a second.',
  );

/** Trimmed text of at most `maxLength` characters, which may be empty. */
export const createTextSchema = (maxLength: number): z.ZodString =>
  z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength.toLocaleString('en')} characters.`)
    .refine(isStorableText, 'This contains a character that we can’t save.');

export const createRequiredTextSchema = (
  maxLength: number,
  emptyMessage = 'This can’t be empty.',
): z.ZodString => createTextSchema(maxLength).min(1, emptyMessage);

export const nameSchema = createRequiredTextSchema(120, 'Enter a name.');

export const emailSchema = createRequiredTextSchema(254, 'Enter your e-mail.')
  .toLowerCase()
  .regex(z.regexes.html5Email, 'Enter an e-mail like name@example.com.');

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Use a three-letter currency code, such as EUR.');

export const pageQuerySchema = z.object({
  cursor: z.string().max(MAX_CURSOR_LENGTH).optional(),
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const createPageSchema = <Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}> => z.object({items: z.array(itemSchema), nextCursor: z.string().nullable()});

/** The body of every 4xx and 5xx response. */
export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
});

export type ErrorBody = z.infer<typeof errorBodySchema>;
