import {buildApp} from './app';
import {type Clock, type ServerContext, systemClock} from './context';
import {connectDatabase} from './database/connection';
import {migrateDatabase} from './database/migrate';
import type {LogStream} from './http/logging';
import {startWorker} from './jobs/worker';
import {createSmtpMailer} from './mail/mailer';
import type {Settings} from './settings';

export interface ServerOptions {
  settings: Settings;
  clock?: Clock;
  /** Receives the log lines instead of standard output. */
  logStream?: LogStream;
  /** Whether this process enqueues the jobs that have a `schedule`. */
  runsScheduler?: boolean;
}

export interface RunningServer {
  url: string;
  context: ServerContext;
  /** Finishes the requests and jobs in flight, then closes every connection. */
  stop(): Promise<void>;
}

/** Migrates the database, then serves HTTP and runs jobs. */
export const startServer = async ({
  settings,
  clock = systemClock,
  logStream,
  runsScheduler = true,
}: ServerOptions): Promise<RunningServer> => {
  const database = connectDatabase(
    settings.DATABASE_URL,
    settings.DATABASE_POOL_SIZE,
  );
  await migrateDatabase(database);
  const context: ServerContext = {
    settings,
    database,
    clock,
    mailer: createSmtpMailer(settings),
  };
  const app = await buildApp(context, logStream);
  const worker = await startWorker(context, app.log, runsScheduler);
  const url = await app.listen({host: settings.HOST, port: settings.PORT});
  const stop = async (): Promise<void> => {
    await Promise.all([app.close(), worker.stop()]);
    await database.pool.end();
  };
  return {url, context, stop};
};
