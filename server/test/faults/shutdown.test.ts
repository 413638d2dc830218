import {once} from 'node:events';
import {Agent, get} from 'node:http';
import {expect} from 'vitest';
import {buildTestWorkout, putWorkout} from '../../../dev/harness/workouts';
import {
  createActiveMember,
  runWithTableLock,
  startLongPoll,
  test,
  waitForBlockedQueries,
} from './deployment';

/** Sends SIGTERM, and resolves to the exit code and whether the server had to close connections by force. */
const terminateServer = async server => {
  const hasTimedOut = server.waitForLogLine(/drain timed out/).then(
    () => true,
    () => false,
  );
  return {
    exitCode: await server.stop('SIGTERM'),
    hasTimedOut: await hasTimedOut,
  };
};

const CLEAN_EXIT = {exitCode: 0, hasTimedOut: false};

test('an upload in flight is saved, even if SIGTERM arrives twice', async ({
  deployment,
  server,
  gym,
}) => {
  const member = await createActiveMember(gym);
  const workout = buildTestWorkout([['Bench press', 100, 5]]);

  const {upload, exit} = await runWithTableLock(
    deployment,
    'workouts',
    async () => {
      const pendingUpload = putWorkout(member, workout);
      await waitForBlockedQueries(deployment);
      const draining = server.waitForLogLine(/draining connections/);
      const pendingExit = terminateServer(server);
      await draining;
      server.stop('SIGTERM');
      return {upload: pendingUpload, exit: pendingExit};
    },
  );

  expect(await upload).toMatchObject({id: workout.id});
  expect(await exit).toEqual(CLEAN_EXIT);
});

test('SIGTERM answers a waiting long poll and closes its connection', async ({
  deployment,
  server,
  gym,
}) => {
  const member = await createActiveMember(gym);
  const {pendingResponse} = await startLongPoll(deployment, server, member);

  const exit = terminateServer(server);

  const response = await pendingResponse;
  expect(response.headers.get('connection')).toBe('close');
  expect(await response.json()).toEqual({messages: []});
  expect(await exit).toEqual(CLEAN_EXIT);
});

test('SIGTERM does not wait for an idle keep-alive connection', async ({
  server,
}) => {
  const request = get(`${server.url}/health`, {
    agent: new Agent({keepAlive: true}),
  });
  const [response] = await once(request, 'response');
  await once(response.resume(), 'end');

  expect(await terminateServer(server)).toEqual(CLEAN_EXIT);
});
