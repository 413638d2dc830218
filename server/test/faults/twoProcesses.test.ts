import {billingRoutes} from '@chalkspot/core/billing/contract';
import {classRoutes} from '@chalkspot/core/classes/contract';
import {systemRoutes} from '@chalkspot/core/contract/system';
import {workoutRoutes} from '@chalkspot/core/workouts/contract';
import {expect} from 'vitest';
import {enableTopUps} from '../../../dev/harness/billing';
import {createHttpClient} from '../../../dev/harness/httpClient';
import {createTestGym} from '../../../dev/harness/testGym';
import {buildTestWorkout, putWorkout} from '../../../dev/harness/workouts';
import {completeCheckout} from '../../../dev/payments/paymentPage';
import {
  createActiveMember,
  createFutureClass,
  cutConnections,
  test as deploymentTest,
  runWithTableLock,
  sendUntilAcknowledged,
  startLongPoll,
  waitForBlockedQueries,
} from './deployment';

const MEMBER_COUNT = 4;
const WRITE_COUNT = 8;
const CLASS_CAPACITY = 3;
const TOP_UP_MINOR = 1000;
const INTERRUPTED_WRITE_COUNT = 9;

const test = deploymentTest.extend({
  servers: async ({deployment}, provide) =>
    provide(
      await Promise.all([deployment.startServer(), deployment.startServer()]),
    ),
  gym: async ({servers}, provide) => provide(await createTestGym(servers[0])),
});

const createMany = (count, create) =>
  Promise.all(Array.from({length: count}, create));

const confirmTopUp = async (serverUrl, checkoutUrl) => {
  const {ok, status} = await completeCheckout(
    serverUrl,
    checkoutUrl,
    'succeeded',
  );
  if (!ok) {
    throw Object.assign(new Error('The confirmation failed'), {status});
  }
};

/** Books each class, uploads as many workouts and tops up as often, in three parallel streams. Returns the retry count. */
const runMemberTraffic = async (servers, member, classes, memberIndex) => {
  let retryCount = 0;
  const send = (writeIndex, sendRequest) =>
    sendUntilAcknowledged(attemptIndex => {
      const {url} = servers[(memberIndex + writeIndex + attemptIndex) % 2];
      retryCount += Number(attemptIndex > 0);
      return sendRequest(createHttpClient(url, member.accessToken), url);
    });
  const bookClass = index =>
    send(index, client => classes[index].bookAs(client));
  const uploadWorkout = index => {
    const workout = buildTestWorkout([['Bench press', 100, 5]]);
    return send(index, client => putWorkout(client, workout));
  };
  const topUpWallet = async index => {
    const {checkoutUrl} = await send(index, client =>
      client.callRoute(billingRoutes.createTopUp, {
        body: {amountMinor: TOP_UP_MINOR},
      }),
    );
    await send(index, (_client, url) => confirmTopUp(url, checkoutUrl));
  };

  await Promise.all(
    [bookClass, uploadWorkout, topUpWallet].map(async write => {
      for (const index of classes.keys()) {
        await write(index);
      }
    }),
  );
  return retryCount;
};

/** Calls `causeFault` while writes of each kind are in the middle of their transactions. */
const runTrafficWithFault = async ({deployment, servers, gym}, causeFault) => {
  await enableTopUps(gym.office);
  const members = await createMany(MEMBER_COUNT, () => createActiveMember(gym));
  const classes = await createMany(WRITE_COUNT, () =>
    createFutureClass(gym, CLASS_CAPACITY),
  );
  const pendingRetryCounts = await runWithTableLock(
    deployment,
    'push_messages',
    async () => {
      const traffic = members.map((member, index) =>
        runMemberTraffic(servers, member, classes, index),
      );
      await waitForBlockedQueries(deployment, INTERRUPTED_WRITE_COUNT);
      await causeFault();
      return traffic;
    },
  );

  expect(Math.max(...(await Promise.all(pendingRetryCounts)))).toBeGreaterThan(
    0,
  );
  return members;
};

const expectEachWriteStoredOnce = async member => {
  const workouts = await member.callRoute(workoutRoutes.listWorkouts, {});
  const wallet = await member.callRoute(billingRoutes.getWallet, {});
  const bookings = await member.callRoute(classRoutes.listBookings, {});

  expect(workouts.items).toHaveLength(WRITE_COUNT);
  expect(workouts.revision).toBe(WRITE_COUNT);
  expect(wallet.balanceMinor).toBe(WRITE_COUNT * TOP_UP_MINOR);
  expect(bookings.items).toHaveLength(WRITE_COUNT);
  for (const {id} of bookings.items) {
    expect(
      await member.callRoute(classRoutes.getBooking, {params: {id}}),
    ).toMatchObject({
      events: [{type: expect.toBeOneOf(['booked', 'waitlisted'])}],
      session: {
        bookedCount: CLASS_CAPACITY,
        waitlistCount: MEMBER_COUNT - CLASS_CAPACITY,
      },
    });
  }
};

/** Frees a seat through the first server, and returns the push that a poll on the second receives. */
const receivePromotionPush = async ({deployment, servers, gym}) => {
  const [seatHolder, waitingMember] = await createMany(2, () =>
    createActiveMember(gym),
  );
  const fullClass = await createFutureClass(gym, 1);
  await fullClass.bookAs(seatHolder);
  await fullClass.bookAs(waitingMember);
  const {pendingResponse} = await startLongPoll(
    deployment,
    servers[1],
    waitingMember,
  );

  await fullClass.cancelAs(seatHolder);

  return (await pendingResponse).json();
};

const PROMOTION_PUSH = {
  messages: [{alert: true, notification: {title: 'You’re in: Spin 45'}}],
};

test('no booking, workout or top-up is lost or doubled when one process is killed', async ({
  deployment,
  servers,
  gym,
}) => {
  const members = await runTrafficWithFault({deployment, servers, gym}, () =>
    servers[1].stop('SIGKILL'),
  );

  for (const member of members) {
    await expectEachWriteStoredOnce(member);
  }
});

test('no booking, workout or top-up is lost or doubled when the database connections are cut', async ({
  deployment,
  servers,
  gym,
}) => {
  const members = await runTrafficWithFault({deployment, servers, gym}, () =>
    cutConnections(deployment),
  );

  for (const member of members) {
    await expectEachWriteStoredOnce(member);
  }
  for (const {publicClient} of servers) {
    expect(await publicClient.callRoute(systemRoutes.getHealth, {})).toEqual({
      status: 'ok',
    });
  }
});

test('a push reaches a member who polls the other process', async ({
  deployment,
  servers,
  gym,
}) => {
  expect(await receivePromotionPush({deployment, servers, gym})).toMatchObject(
    PROMOTION_PUSH,
  );
});

test('pushes cross again after the database connections are cut', async ({
  deployment,
  servers,
  gym,
}) => {
  const reconnections = servers.map(server =>
    server.waitForLogLine(/push listener connected/),
  );
  await cutConnections(deployment);
  await Promise.all(reconnections);

  expect(await receivePromotionPush({deployment, servers, gym})).toMatchObject(
    PROMOTION_PUSH,
  );
});
