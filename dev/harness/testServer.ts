import {randomBytes} from 'node:crypto';
import type {Clock, ServerContext} from '@chalkspot/server/context';
import {startServer} from '@chalkspot/server/server';
import {parseSettings} from '@chalkspot/server/settings';
import {createHttpClient, type HttpClient} from './httpClient';
import {type Mailbox, startMailbox} from './mailbox';
import {createDatabase, dropDatabase} from './postgres';

/** Thursday 7 January 2027, 10:00 in Berlin. */
export const TEST_NOW = '2027-01-07T09:00:00.000Z';

/** Stands still until a test moves it. */
interface TestClock extends Clock {
  setNow(instant: Date | string): void;
  advanceBy(durationMs: number): void;
}

export interface TestServer {
  url: string;
  context: ServerContext;
  clock: TestClock;
  mailbox: Mailbox;
  logLines: string[];
  /** A client without a token. */
  publicClient: HttpClient;
  stop(): Promise<void>;
}

const createTestClock = (): TestClock => {
  let nowMs = Date.parse(TEST_NOW);
  return {
    getNow: () => new Date(nowMs),
    setNow: instant => {
      nowMs = new Date(instant).getTime();
    },
    advanceBy: durationMs => {
      nowMs += durationMs;
    },
  };
};

/** Returns a valid server environment, with a random secret and a free port. */
export const buildServerEnvironment = (
  databaseUrl: string,
  smtpUrl: string,
): Record<string, string> => ({
  DATABASE_URL: databaseUrl,
  SMTP_URL: smtpUrl,
  PUBLIC_URL: 'http://localhost',
  MAIL_FROM: 'Chalkspot <no-reply@chalkspot.example>',
  ENTRY_CODE_SECRET: randomBytes(32).toString('hex'),
  DATABASE_POOL_SIZE: '8',
  PORT: '0',
});

/**
 * Starts the real server on a new database and SMTP server. The scheduler is
 * off: a test runs a periodic job with `job.run(server.context)`.
 */
export const startTestServer = async (): Promise<TestServer> => {
  const databaseName = `chalkspot_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = await createDatabase(databaseName);
  const mailbox = await startMailbox();
  const clock = createTestClock();
  const logLines: string[] = [];
  const server = await startServer({
    settings: parseSettings(
      buildServerEnvironment(databaseUrl, mailbox.smtpUrl),
    ),
    clock,
    logStream: {write: line => logLines.push(line)},
    runsScheduler: false,
  });
  const stop = async (): Promise<void> => {
    await server.stop();
    await mailbox.close();
    await dropDatabase(databaseName);
  };
  return {
    url: server.url,
    context: server.context,
    clock,
    mailbox,
    logLines,
    publicClient: createHttpClient(server.url),
    stop,
  };
};
