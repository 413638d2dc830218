import {setTimeout} from 'node:timers/promises';
import type {FastifyBaseLogger} from 'fastify';
import {
  Logger,
  parseCronItems,
  run,
  type Runner,
  type TaskList,
} from 'graphile-worker';
import type {Pool} from 'pg';
import {authJobs} from '../auth/jobs';
import {billingJobs} from '../billing/jobs';
import {classJobs} from '../classes/jobs';
import type {ServerContext} from '../context';
import {createPool} from '../database/connection';
import {notificationJobs} from '../notifications/jobs';
import {unlockAbandonedJobsJob} from './abandonedJobs';
import type {Job} from './job';

const JOB_CONCURRENCY = 3;
const RESTART_DELAY_MS = 1000;

export interface Worker {
  /** Finishes the jobs in progress. */
  stop(): Promise<void>;
}

const ALL_JOBS: Job<unknown>[] = [
  unlockAbandonedJobsJob,
  ...authJobs,
  ...billingJobs,
  ...classJobs,
  ...notificationJobs,
];

const createWorkerLogger = (log: FastifyBaseLogger): Logger =>
  new Logger(() => (level, message) => {
    log[level === 'warning' ? 'warn' : level]({source: 'jobs'}, message);
  });

const startRunner = (
  context: ServerContext,
  pool: Pool,
  log: FastifyBaseLogger,
  runsScheduler: boolean,
): Promise<Runner> => {
  const taskList: TaskList = {};
  for (const job of ALL_JOBS) {
    taskList[job.name] = payload => job.run(context, payload);
  }
  const cronItems = ALL_JOBS.flatMap(({name, schedule}) =>
    // The next scheduled run replaces a retry.
    schedule
      ? {
          task: name,
          match: schedule,
          options: {maxAttempts: 1, backfillPeriod: 0},
        }
      : [],
  );
  return run({
    pgPool: pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: createWorkerLogger(log),
    taskList,
    // Without batching, a failure to record a job's result is an unhandled rejection.
    preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
    parsedCronItems: runsScheduler ? parseCronItems(cronItems) : [],
  });
};

/** Runs jobs. A runner shuts itself down when it cannot record a job's result, and is then replaced. */
export const startWorker = async (
  context: ServerContext,
  log: FastifyBaseLogger,
  runsScheduler: boolean,
): Promise<Worker> => {
  // graphile-worker expects pg's default type parsers, which the main pool overrides.
  const pool = createPool({
    connectionString: context.database.url,
    max: JOB_CONCURRENCY,
  });
  let activeRunner: Runner | undefined;
  let pendingRestart: Promise<void> | undefined;
  let isStopped = false;

  const activateRunner = async (): Promise<void> => {
    activeRunner = await startRunner(context, pool, log, runsScheduler);
    activeRunner.promise.catch(logRunnerError);
    activeRunner.events.once('stop', () => {
      activeRunner = undefined;
      pendingRestart = restartRunner();
    });
  };
  const restartRunner = async (): Promise<void> => {
    while (!activeRunner && !isStopped) {
      await setTimeout(RESTART_DELAY_MS);
      await activateRunner().catch(logRunnerError);
    }
  };
  const logRunnerError = (error: unknown): void =>
    log.error({err: error}, 'job runner failed');

  await activateRunner();
  return {
    stop: async () => {
      isStopped = true;
      await pendingRestart;
      await activeRunner?.stop();
      await pool.end();
    },
  };
};
