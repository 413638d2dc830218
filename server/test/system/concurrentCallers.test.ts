import {profileRoutes} from '@chalkspot/core/profile/contract';
import {expect} from 'vitest';
import {createTestClass} from '../../../dev/harness/classes';
import {createHttpClient} from '../../../dev/harness/httpClient';
import {TEST_NOW} from '../../../dev/harness/testServer';
import {createSeatService} from '../../src/classes/seats';
import {insertMembers} from '../support/bulkMembers';
import {test} from '../support/fixtures';

test('requests that arrive together are each answered for their own token', async ({
  server,
  gym,
  otherGym,
}) => {
  const stranger = {id: undefined, ...createHttpClient(server.url, 'unknown')};
  const distinctCallers = [
    await gym.createMember(),
    stranger,
    await gym.createMember(),
    await otherGym.createMember(),
  ];
  const callers = Array(25).fill(distinctCallers).flat();

  const answeredIds = await Promise.all(
    callers.map(async caller => {
      const response = await caller.fetchRoute(profileRoutes.getMember, {});
      return (await response.json()).id;
    }),
  );

  expect(answeredIds).toEqual(callers.map(({id}) => id));
});

test('two processes that book the same classes in opposite orders do not deadlock', async ({
  server,
  gym,
}) => {
  const classCount = 30;
  const classes = await Promise.all(
    Array.from({length: classCount}, () => createTestClass(gym, {capacity: 1})),
  );
  const [firstMemberId, secondMemberId] = await insertMembers(server, gym, 2);
  const bookInOneBatch = (memberId, orderedClasses) => {
    const seats = createSeatService(server.context.database.pool);
    const caller = {
      gymId: gym.id,
      memberId,
      now: new Date(TEST_NOW),
      today: TEST_NOW.slice(0, 10),
    };
    return orderedClasses.map(({id}) => seats.bookClass(caller, id));
  };

  const bookings = await Promise.all([
    ...bookInOneBatch(firstMemberId, classes),
    ...bookInOneBatch(secondMemberId, classes.toReversed()),
  ]);

  expect(bookings.filter(({status}) => status === 'booked')).toHaveLength(
    classCount,
  );
});
