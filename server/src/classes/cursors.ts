import {idSchema, instantSchema} from '@chalkspot/core/contract/schemas';
import {type RawBuilder, sql} from 'kysely';
import {z} from 'zod';
import {decodeCursor} from '../http/paging';

const startKeySchema = z.tuple([instantSchema, idSchema]);

/** The sort key of classes and of bookings. */
export const getStartKey = (row: {startsAt: string; id: string}): string[] => [
  row.startsAt,
  row.id,
];

/** Returns the condition for the rows that follow `cursor` in the order of `getStartKey`. */
export const buildCursorCondition = (
  cursor: string | undefined,
  direction: 'asc' | 'desc',
): RawBuilder<boolean> => {
  const key = decodeCursor(cursor, startKeySchema);
  if (!key) {
    return sql`true`;
  }
  return direction === 'asc'
    ? sql`(starts_at, id) > (${sql.join(key)})`
    : sql`(starts_at, id) < (${sql.join(key)})`;
};
