import {activityRoutes} from '@chalkspot/core/activity/contract';
import {expect} from 'vitest';
import {
  createRankedMember,
  setLeaderboardOptIn,
  uploadSteps,
} from '../../../dev/harness/activity';
import {insertMembers} from '../support/bulkMembers';
import {test} from '../support/fixtures';

const getLeaderboard = member =>
  member.callRoute(activityRoutes.getLeaderboard, {});

test('a member is hidden and has no rank before opting in', async ({
  member,
}) => {
  await uploadSteps(member, 9000);

  expect(await getLeaderboard(member)).toMatchObject({items: [], me: null});
});

test('opting in lists the steps already uploaded, under first name and initial', async ({
  member,
}) => {
  await uploadSteps(member, 9000);

  await setLeaderboardOptIn(member, true);

  expect((await getLeaderboard(member)).items).toEqual([
    {rank: 1, name: 'Maya O.', steps: 9000, isMe: true},
  ]);
});

test('opting out hides the member from others at once', async ({gym}) => {
  const leader = await createRankedMember(gym, 'Sam Kelly', 9000);
  const viewer = await createRankedMember(gym, 'Jo Patel', 5000);

  await setLeaderboardOptIn(leader, false);

  expect((await getLeaderboard(viewer)).items).toMatchObject([
    {rank: 1, name: 'Jo P.'},
  ]);
});

test('an opt-out that races the week’s first upload still hides the member', async ({
  gym,
  member,
}) => {
  const members = await Promise.all(
    Array.from({length: 10}, () => gym.createMember()),
  );

  for (const other of members) {
    await setLeaderboardOptIn(other, true);
    await Promise.all([
      setLeaderboardOptIn(other, false),
      uploadSteps(other, 9000),
    ]);
  }

  expect((await getLeaderboard(member)).items).toEqual([]);
});

test('ties share a rank', async ({gym, member}) => {
  for (const steps of [9000, 7000, 7000, 5000]) {
    await createRankedMember(gym, 'Sam Kelly', steps);
  }

  const {items} = await getLeaderboard(member);

  expect(items.map(entry => entry.rank)).toEqual([1, 2, 2, 4]);
});

test('a member below the top 50 gets their own rank', async ({server, gym}) => {
  const {db} = server.context.database;
  const memberIds = await insertMembers(server, gym, 60);
  await db
    .updateTable('members')
    .set({leaderboardOptIn: true})
    .where('id', 'in', memberIds.slice(0, 55))
    .execute();
  const day = {
    date: '2027-01-05',
    steps: 9000,
    calories: 0,
    activeMin: 0,
    source: 'healthKit',
  };
  await db
    .insertInto('dailyActivity')
    .values(memberIds.map(memberId => ({...day, memberId})))
    .execute();
  const member = await createRankedMember(gym, 'Jo Patel', 100);

  const {items, me} = await getLeaderboard(member);

  expect(items).toHaveLength(50);
  expect(me).toMatchObject({rank: 56, steps: 100});
});

test('the week’s total equals its days after concurrent replacements', async ({
  member,
}) => {
  await setLeaderboardOptIn(member, true);

  await Promise.all(
    Array.from({length: 24}, (_value, index) =>
      uploadSteps(member, 1000 + index * 37, `2027-01-0${4 + (index % 4)}`),
    ),
  );

  const {items} = await member.callRoute(activityRoutes.listActivity, {
    query: {},
  });
  expect((await getLeaderboard(member)).me.steps).toBe(
    items.reduce((sum, day) => sum + day.steps, 0),
  );
});

test.for([
  [
    '2027-01-10T22:59:59Z',
    {weekStart: '2027-01-04', weekEnd: '2027-01-10', me: {steps: 110}},
  ],
  [
    '2027-01-10T23:00:00Z',
    {weekStart: '2027-01-11', weekEnd: '2027-01-17', me: {steps: 0}},
  ],
])(
  'at %s the week runs Monday to Sunday in Berlin',
  async ([now, expected], {server, member}) => {
    server.clock.setNow(now);
    await setLeaderboardOptIn(member, true);
    await uploadSteps(member, 1, '2027-01-03');
    await uploadSteps(member, 10, '2027-01-04');
    await uploadSteps(member, 100, '2027-01-10');

    expect(await getLeaderboard(member)).toMatchObject(expected);
  },
);

test('another gym’s members are not listed', async ({otherGym, member}) => {
  await createRankedMember(otherGym, 'Sam Kelly', 9000);

  expect((await getLeaderboard(member)).items).toEqual([]);
});

test('the rank function agrees with the list after concurrent uploads and opt-outs', async ({
  server,
  gym,
}) => {
  const members = await Promise.all(
    Array.from({length: 8}, () => createRankedMember(gym, 'Sam Kelly', 250)),
  );

  await Promise.all(
    members.flatMap((member, index) => [
      uploadSteps(member, index * 125),
      uploadSteps(member, 900 - index * 110),
      setLeaderboardOptIn(member, index % 3 > 0),
      uploadSteps(member, index * 83, '2027-01-06'),
      uploadSteps(member, index * 300, '2026-12-30'),
    ]),
  );

  const {items} = await getLeaderboard(members[0]);
  const {rows} = await server.context.database.pool.query(
    "SELECT get_step_rank($1, '2027-01-04', steps) AS rank FROM unnest($2::int[]) AS steps",
    [gym.id, items.map(entry => entry.steps)],
  );
  expect(items).toHaveLength(5);
  expect(items).toMatchObject(rows);
});
