import {MINUTE_MS} from '@chalkspot/core/time';
import {sql} from 'kysely';
import type {Queryable} from '../database/connection';
import {HttpError} from '../http/errors';
import {hashToken} from './tokens';

const WINDOW_MS = 15 * MINUTE_MS;

/** Address limits are high because every member in a branch shares one address. */
const MAX_ATTEMPTS_BY_SCOPE = {
  passwordByAccount: 10,
  passwordByAddress: 1000,
  resetByAccount: 5,
  resetByAddress: 200,
};

export interface ThrottleKey {
  scope: keyof typeof MAX_ATTEMPTS_BY_SCOPE;
  subject: string;
}

const hashKey = ({scope, subject}: ThrottleKey): Buffer =>
  hashToken(`${scope}:${subject}`);

/**
 * Counts one attempt and throws a 429 past the scope's limit. Call it before
 * the attempt, so that parallel requests cannot exceed the limit.
 */
export const countAttempt = async (
  db: Queryable,
  key: ThrottleKey,
  now: Date,
): Promise<void> => {
  const isWindowOpen = sql`throttles.expires_at > ${now}`;
  const {attemptCount, expiresAt} = await db
    .insertInto('throttles')
    .values({
      keyHash: hashKey(key),
      attemptCount: 1,
      expiresAt: new Date(now.getTime() + WINDOW_MS),
    })
    .onConflict(conflict =>
      conflict.column('keyHash').doUpdateSet({
        attemptCount: sql`CASE WHEN ${isWindowOpen} THEN throttles.attempt_count + 1 ELSE 1 END`,
        expiresAt: sql`CASE WHEN ${isWindowOpen} THEN throttles.expires_at ELSE excluded.expires_at END`,
      }),
    )
    .returning(['attemptCount', 'expiresAt'])
    .executeTakeFirstOrThrow();
  if (attemptCount > MAX_ATTEMPTS_BY_SCOPE[key.scope]) {
    const waitMinutes = Math.ceil(
      (Date.parse(expiresAt) - now.getTime()) / MINUTE_MS,
    );
    throw new HttpError(
      429,
      'too_many_attempts',
      `Too many attempts. Try again in ${waitMinutes} min.`,
    );
  }
};

export const discountAttempt = async (
  db: Queryable,
  key: ThrottleKey,
): Promise<void> => {
  await db
    .updateTable('throttles')
    .set({attemptCount: sql`greatest(attempt_count - 1, 0)`})
    .where('keyHash', '=', hashKey(key))
    .execute();
};

export const clearAttempts = async (
  db: Queryable,
  key: ThrottleKey,
): Promise<void> => {
  await db
    .deleteFrom('throttles')
    .where('keyHash', '=', hashKey(key))
    .execute();
};
