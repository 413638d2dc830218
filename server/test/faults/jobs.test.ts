import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {pipeline} from 'node:stream';
import {authOfficeRoutes, authRoutes} from '@chalkspot/core/auth/contract';
import {MINUTE_MS} from '@chalkspot/core/time';
import {expect, onTestFinished} from 'vitest';
import {extractLink, startMailbox} from '../../../dev/harness/mailbox';
import {createTestGym} from '../../../dev/harness/testGym';
import {unlockAbandonedJobsJob} from '../../src/jobs/abandonedJobs';
import {
  cutConnections,
  runWithTableLock,
  sendUntilAcknowledged,
  test,
  waitForBlockedQueries,
} from './deployment';

const inviteNewMember = async gym => {
  const member = await gym.createMember();
  await gym.office.callRoute(authOfficeRoutes.inviteMember, {
    params: {id: member.id},
  });
  return member;
};

/** Starts a server whose invitation job stays in progress, waiting for the SMTP greeting, until `resumeMail`. */
const startServerWithStalledJob = async deployment => {
  const mailboxPort = Number(new URL(deployment.mailbox.smtpUrl).port);
  const forwardToMailbox = socket =>
    pipeline(socket, connect(mailboxPort, '127.0.0.1'), socket, () => {});
  const relay = createServer().listen(0, '127.0.0.1');
  await once(relay, 'listening');
  const server = await deployment.startServer({
    SMTP_URL: `smtp://127.0.0.1:${relay.address().port}`,
  });
  const gym = await createTestGym(server);
  const [[stalledSocket], member] = await Promise.all([
    once(relay, 'connection'),
    inviteNewMember(gym),
  ]);
  relay.on('connection', forwardToMailbox);
  onTestFinished(() => {
    stalledSocket.destroy();
    relay.close();
  });
  return {
    server,
    gym,
    member,
    resumeMail: () => forwardToMailbox(stalledSocket),
  };
};

const runUnlockJob = ({database}, elapsedMs) =>
  unlockAbandonedJobsJob.run({
    database,
    clock: {getNow: () => new Date(Date.now() + elapsedMs)},
  });

test('an invitation waits out an SMTP outage, and its link works', async ({
  deployment,
}) => {
  const closedMailbox = await startMailbox();
  const server = await deployment.startServer({
    SMTP_URL: closedMailbox.smtpUrl,
  });
  const gym = await createTestGym(server);
  await closedMailbox.close();
  const failure = server.waitForLogLine(/Failed task .*sendPasswordLink/);
  const member = await inviteNewMember(gym);
  await failure;

  const mailbox = await startMailbox(
    Number(new URL(closedMailbox.smtpUrl).port),
  );
  onTestFinished(mailbox.close);

  const token = extractLink(
    await mailbox.takeMail(member.email),
  ).searchParams.get('token');
  const response = await server.publicClient.fetchRoute(
    authRoutes.resetPassword,
    {
      body: {token, password: 'a new long password'},
    },
  );
  expect(response.status).toBe(204);
});

test('another process takes over the job of a killed one within minutes', async ({
  deployment,
}) => {
  const {server, member} = await startServerWithStalledJob(deployment);
  await server.stop('SIGKILL');

  await runUnlockJob(deployment, 4 * MINUTE_MS);
  await deployment.startServer();

  expect(await deployment.mailbox.takeMail(member.email)).toMatchObject({
    subject: expect.stringContaining('Welcome'),
  });
});

test('a job that started a minute ago keeps its lock', async ({deployment}) => {
  await startServerWithStalledJob(deployment);

  await runUnlockJob(deployment, MINUTE_MS);

  const {rows} = await deployment.database.pool.query(
    `SELECT locked_by FROM graphile_worker.jobs WHERE task_identifier = 'sendPasswordLink'`,
  );
  expect(rows).toEqual([{locked_by: expect.any(String)}]);
});

test('jobs keep running after a connection is cut while a job’s result is being recorded', async ({
  deployment,
}) => {
  const {gym, resumeMail} = await startServerWithStalledJob(deployment);
  await runWithTableLock(deployment, 'graphile_worker.jobs', async () => {
    resumeMail();
    await waitForBlockedQueries(deployment, 1, '^delete');
    await cutConnections(deployment);
  });

  const member = await sendUntilAcknowledged(() => inviteNewMember(gym));

  expect(await deployment.mailbox.takeMail(member.email)).toMatchObject({
    subject: expect.stringContaining('Welcome'),
  });
});
