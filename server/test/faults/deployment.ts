import {randomBytes} from 'node:crypto';
import {notificationRoutes} from '@chalkspot/core/notifications/contract';
import {DAY_MS} from '@chalkspot/core/time';
import {test as baseTest} from 'vitest';
import {createTestClass} from '../../../dev/harness/classes';
import {createHttpClient} from '../../../dev/harness/httpClient';
import {startMailbox} from '../../../dev/harness/mailbox';
import {createDatabase, dropDatabase} from '../../../dev/harness/postgres';
import {buildHttpRequest} from '../../../dev/harness/routeExamples/request';
import {startServerProcess} from '../../../dev/harness/serverProcess';
import {createTestGym} from '../../../dev/harness/testGym';
import {buildServerEnvironment} from '../../../dev/harness/testServer';
import {connectDatabase} from '../../src/database/connection';

const SERVER_APPLICATION_NAME = 'chalkspot-server-under-test';

/** Shorter than the poll's wait, so a poll that nothing wakes fails its test. */
const POLL_TIMEOUT_MS = 20_000;

/** Creates an empty database and a mailbox, on which a test starts production server processes. */
export const createDeployment = async () => {
  const databaseName = `chalkspot_test_${randomBytes(6).toString('hex')}`;
  const database = connectDatabase(await createDatabase(databaseName));
  const mailbox = await startMailbox();
  const environment = {
    ...buildServerEnvironment(database.url, mailbox.smtpUrl),
    PGAPPNAME: SERVER_APPLICATION_NAME,
  };
  const servers = [];

  const startServer = async (settings = {}) => {
    const server = await startServerProcess({...environment, ...settings});
    servers.push(server);
    return {
      ...server,
      context: {database},
      publicClient: createHttpClient(server.url),
    };
  };
  const destroy = async () => {
    await Promise.all(servers.map(server => server.stop('SIGKILL')));
    await mailbox.close();
    await database.pool.end();
    await dropDatabase(databaseName);
  };
  return {database, mailbox, startServer, destroy};
};

export const test = baseTest.extend({
  deployment: async ({}, provide) => {
    const deployment = await createDeployment();
    await provide(deployment);
    await deployment.destroy();
  },
  server: async ({deployment}, provide) =>
    provide(await deployment.startServer()),
  gym: async ({server}, provide) => provide(await createTestGym(server)),
});

/** A production server reads the system clock, so this member's term covers any date. */
export const createActiveMember = async gym => {
  const member = await gym.createMember({
    membership: {startDate: '2000-01-01', endDate: '2999-01-01'},
  });
  await member.callRoute(notificationRoutes.registerDevice, {
    body: {token: member.id, platform: 'android'},
  });
  return member;
};

export const createFutureClass = (gym, capacity) =>
  createTestClass(gym, {
    capacity,
    startsAt: new Date(Date.now() + DAY_MS).toISOString(),
  });

/** Ends the server processes' connections to the deployment's database, and no others. */
export const cutConnections = async ({database}) => {
  await database.pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = $1`,
    [SERVER_APPLICATION_NAME],
  );
};

/** Runs `operation` while every query on `tableName` blocks, which pauses requests at a known point. */
export const runWithTableLock = async ({database}, tableName, operation) => {
  const client = await database.pool.connect();
  try {
    await client.query(`BEGIN; LOCK TABLE ${tableName}`);
    return await operation();
  } finally {
    await client.query('COMMIT');
    client.release();
  }
};

/** Resolves once `queryCount` queries that match the regular expression `queryPattern` wait for a table lock. */
export const waitForBlockedQueries = async (
  {database},
  queryCount = 1,
  queryPattern = '',
) => {
  let blockedCount = 0;
  while (blockedCount < queryCount) {
    const {rowCount} = await database.pool.query(
      `SELECT FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event = 'relation' AND query ~* $1`,
      [queryPattern],
    );
    blockedCount = rowCount;
  }
};

/** Resolves once `server` is handling a long poll of `member`. */
export const startLongPoll = (deployment, server, member) =>
  runWithTableLock(deployment, 'push_messages', async () => {
    const {path, ...options} = buildHttpRequest(
      notificationRoutes.pollPush,
      {body: {acknowledgedIds: [], waitSeconds: 25}},
      member.accessToken,
    );
    const pendingResponse = fetch(server.url + path, {
      ...options,
      signal: AbortSignal.timeout(POLL_TIMEOUT_MS),
    });
    await waitForBlockedQueries(deployment, 1, 'push_messages');
    return {pendingResponse};
  });

/** Repeats `sendRequest` after a network error or a 5xx, as the app and a payment page do. */
export const sendUntilAcknowledged = async sendRequest => {
  for (let attemptIndex = 0; ; attemptIndex += 1) {
    try {
      return await sendRequest(attemptIndex);
    } catch (error) {
      if (error.status < 500 || attemptIndex === 100) {
        throw error;
      }
    }
  }
};
