import type {FastifyBaseLogger} from 'fastify';
import {
  Logger,
  parseCronItems,
  run,
  type Runner,
  type TaskList,
} from 'graphile-worker';
import {authJobs} from '../auth/jobs';
import {billingJobs} from '../billing/jobs';
import {classJobs} from '../classes/jobs';
import type {ServerContext} from '../context';
import {notificationJobs} from '../notifications/jobs';
import type {Job} from './job';

const JOB_CONCURRENCY = 3;

const ALL_JOBS: Job<unknown>[] = [
  ...authJobs,
  ...billingJobs,
  ...classJobs,
  ...notificationJobs,
];

const createWorkerLogger = (log: FastifyBaseLogger): Logger =>
  new Logger(() => (level, message) => {
    log[level === 'warning' ? 'warn' : level]({source: 'jobs'}, message);
  });

export const startWorker = (
  context: ServerContext,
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
    connectionString: context.database.url,
    concurrency: JOB_CONCURRENCY,
    maxPoolSize: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: createWorkerLogger(log),
    taskList,
    parsedCronItems: runsScheduler ? parseCronItems(cronItems) : [],
  });
};
