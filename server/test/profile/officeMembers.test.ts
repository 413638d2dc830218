import {randomUUID} from 'node:crypto';
import {profileOfficeRoutes} from '@chalkspot/core/profile/contract';
import {expect} from 'vitest';
import {test} from '../support/fixtures';

const putMember = (gym, id, email) =>
  gym.office.callRoute(profileOfficeRoutes.putMember, {
    params: {id},
    body: {name: 'Leo Brennan', email, homeBranchId: gym.branchId},
  });

test('parallel identical requests create one member', async ({gym}) => {
  const id = randomUUID();

  const members = await Promise.all(
    Array.from({length: 8}, () => putMember(gym, id, 'leo@example.com')),
  );

  expect(members).toEqual(Array(8).fill(members[0]));
});

test('an e-mail is unique within a gym, whatever its case', async ({
  gym,
  member,
}) => {
  await expect(
    putMember(gym, randomUUID(), member.email.toUpperCase()),
  ).rejects.toMatchObject({status: 409, code: 'email_taken'});
});

test('a new member is off the leaderboard, with a goal of 8,000 steps', async ({
  gym,
}) => {
  expect(await putMember(gym, randomUUID(), 'leo@example.com')).toMatchObject({
    leaderboardOptIn: false,
    stepGoal: 8000,
  });
});
