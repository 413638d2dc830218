import {MINUTE_MS} from '@chalkspot/core/time';
import {sql} from 'kysely';
import type {Job} from './job';

/** Longer than any job runs. graphile-worker's own timeout is fixed at 4 hours. */
const JOB_LOCK_TIMEOUT_MS = 3 * MINUTE_MS;

/** Requeues the jobs of a process that was killed, or that could not record their result. */
export const unlockAbandonedJobsJob: Job = {
  name: 'unlockAbandonedJobs',
  schedule: '* * * * *',
  run: async ({database: {db}, clock}) => {
    const cutoff = new Date(clock.getNow().getTime() - JOB_LOCK_TIMEOUT_MS);
    await sql`
      SELECT graphile_worker.force_unlock_workers(
        ARRAY(SELECT locked_by FROM graphile_worker.jobs WHERE locked_at < ${cutoff})
      )`.execute(db);
  },
};
