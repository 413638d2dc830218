import {
  profileOfficeRoutes,
  profileRoutes,
} from '@chalkspot/core/profile/contract';
import {expect} from 'vitest';
import {test} from '../support/fixtures';

const PROFILE = {
  name: 'Maya O. Lind',
  phone: '+353851234567',
  birthDate: '1992-02-29',
  fitnessGoal: 'Deadlift 120 kg',
  stepGoal: 12_000,
  leaderboardOptIn: true,
};

const updateMember = (member, body) =>
  member.callRoute(profileRoutes.updateMember, {body});

const putMember = (gym, {id, email}, name) =>
  gym.office.callRoute(profileOfficeRoutes.putMember, {
    params: {id},
    body: {name, email, homeBranchId: gym.branchId},
  });

test('a member’s edits survive a repeated PUT', async ({gym, member}) => {
  await updateMember(member, PROFILE);

  expect(await putMember(gym, member, 'Maya Okafor')).toMatchObject(PROFILE);
});

test('the back office can correct a name that the member never edited', async ({
  gym,
  member,
}) => {
  await updateMember(member, {phone: PROFILE.phone});

  expect((await putMember(gym, member, 'Maia Okafor')).name).toBe(
    'Maia Okafor',
  );
});

test('an empty edit changes nothing', async ({member}) => {
  await updateMember(member, PROFILE);

  expect(await updateMember(member, {})).toMatchObject(PROFILE);
});

test('null or blank text clears only that field', async ({member}) => {
  await updateMember(member, PROFILE);

  expect(
    await updateMember(member, {birthDate: null, phone: ' '}),
  ).toMatchObject({...PROFILE, birthDate: null, phone: null});
});

test.for([
  ['name', ' '],
  ['phone', 'call me'],
  ['birthDate', '2027-01-08'],
  ['birthDate', '1991-02-29'],
  ['stepGoal', 999],
  ['stepGoal', 50_001],
])('refuses %s=%j and names the field', async ([field, value], {member}) => {
  await expect(updateMember(member, {[field]: value})).rejects.toMatchObject({
    status: 400,
    message: expect.stringContaining(`${field}: `),
  });
});

test('a member cannot change their e-mail', async ({member}) => {
  expect((await updateMember(member, {email: 'new@example.com'})).email).toBe(
    member.email,
  );
});
