import {currencySchema, nameSchema} from '@chalkspot/core/contract/schemas';
import {sql} from 'kysely';
import {z} from 'zod';
import {generateToken, hashToken} from '../auth/tokens';
import type {Queryable} from '../database/connection';

export interface GymKeys {
  gymId: string;
  officeKey: string;
  entryKey: string;
}

/** Abbreviations such as CET are refused: PostgreSQL reads them as fixed offsets and Intl does not. */
const isRegionTimezone = (timezone: string): boolean => {
  try {
    Intl.DateTimeFormat('en', {timeZone: timezone});
  } catch {
    return false;
  }
  return timezone.includes('/') || timezone.toUpperCase() === 'UTC';
};

export const newGymSchema = z.object({
  code: z
    .string()
    .trim()
    .toUpperCase()
    .regex(
      /^[A-Z0-9_-]{1,32}$/,
      'Use up to 32 letters, digits, hyphens or underscores.',
    ),
  name: nameSchema,
  timezone: z
    .string()
    .trim()
    .refine(isRegionTimezone, 'Use an IANA time zone, such as Europe/Berlin.'),
  currency: currencySchema.refine(
    code => Intl.supportedValuesOf('currency').includes(code),
    'Use an ISO 4217 currency code.',
  ),
});

/** Returns `timezone` in the letter case of PostgreSQL's zone database. */
const normalizeTimezone = async (
  db: Queryable,
  timezone: string,
): Promise<string> => {
  const {rows} = await sql<{name: string}>`
    SELECT name FROM pg_timezone_names WHERE lower(name) = lower(${timezone})
  `.execute(db);
  if (!rows[0]) {
    throw new Error(`PostgreSQL does not know the timezone ${timezone}.`);
  }
  return rows[0].name;
};

export const createGym = async (
  db: Queryable,
  newGym: z.infer<typeof newGymSchema> & {id?: string},
): Promise<GymKeys> => {
  const officeKey = generateToken();
  const entryKey = generateToken();
  const gym = await db
    .insertInto('gyms')
    .values({
      ...newGym,
      timezone: await normalizeTimezone(db, newGym.timezone),
      officeKeyHash: hashToken(officeKey),
      entryKeyHash: hashToken(entryKey),
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new Error(`A gym with code ${newGym.code} already exists.`),
    );
  return {gymId: gym.id, officeKey, entryKey};
};

export const rotateGymKeys = async (
  db: Queryable,
  code: string,
): Promise<GymKeys> => {
  const officeKey = generateToken();
  const entryKey = generateToken();
  const gym = await db
    .updateTable('gyms')
    .set({
      officeKeyHash: hashToken(officeKey),
      entryKeyHash: hashToken(entryKey),
    })
    .where('code', '=', code)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Error(`No gym has code ${code}.`));
  return {gymId: gym.id, officeKey, entryKey};
};
