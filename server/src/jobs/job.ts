import {sql} from 'kysely';
import type {ServerContext} from '../context';
import type {Queryable} from '../database/connection';

/** Background work. A job that throws is retried with back-off, so `run` must be safe to repeat. */
export interface Job<Payload = void> {
  name: string;
  /** A cron pattern, in UTC, for a job that runs periodically. */
  schedule?: string;
  run(context: ServerContext, payload: Payload): Promise<void>;
}

/** Pass a transaction as `db` to enqueue `job` only if that transaction commits. */
export const enqueueJob = async <Payload>(
  db: Queryable,
  job: Job<Payload>,
  payload: Payload,
): Promise<void> => {
  await sql`SELECT FROM graphile_worker.add_job(${job.name}, ${JSON.stringify(payload)}::json)`.execute(
    db,
  );
};
