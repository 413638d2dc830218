import {sql} from 'kysely';
import type {Queryable} from './connection';

/**
 * Runs `operation` in a transaction that holds an advisory lock on `recordId`,
 * whose row need not exist. An upsert into a table with several unique indexes
 * needs this: ON CONFLICT covers one index, and a concurrent identical insert
 * violates the others.
 */
export const runWithRecordLock = <Result>(
  db: Queryable,
  recordId: string,
  operation: (transaction: Queryable) => Promise<Result>,
): Promise<Result> =>
  db.transaction().execute(async transaction => {
    await sql`SELECT pg_advisory_xact_lock(hashtextextended(${recordId}, 0))`.execute(
      transaction,
    );
    return operation(transaction);
  });
