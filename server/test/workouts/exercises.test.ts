import {randomUUID} from 'node:crypto';
import {
  workoutOfficeRoutes,
  workoutRoutes,
} from '@chalkspot/core/workouts/contract';
import {expect} from 'vitest';
import {
  buildTestWorkout,
  getCatalogueId,
  putWorkout,
} from '../../../dev/harness/workouts';
import {test} from '../support/fixtures';

const listNames = async member =>
  (await member.callRoute(workoutRoutes.listExercises, {})).items.map(
    exercise => exercise.name,
  );

const putExercise = (member, id = randomUUID()) =>
  member.callRoute(workoutRoutes.putExercise, {
    params: {id},
    body: {name: 'Sled push'},
  });

test('a new gym has the catalogue', async ({member}) => {
  const names = await listNames(member);

  expect(names).toContain('Bench press');
  expect(names.length).toBeGreaterThanOrEqual(120);
});

test('a member’s own exercise is listed only for them', async ({
  gym,
  member,
}) => {
  await putExercise(member);

  expect(await listNames(member)).toContain('Sled push');
  expect(await listNames(await gym.createMember())).not.toContain('Sled push');
});

test('a gym’s exercise is listed only for its members', async ({
  gym,
  otherGym,
  member,
}) => {
  await gym.office.callRoute(workoutOfficeRoutes.putExercise, {
    params: {id: randomUUID()},
    body: {name: 'Tyre flip'},
  });

  expect(await listNames(member)).toContain('Tyre flip');
  expect(await listNames(await otherGym.createMember())).not.toContain(
    'Tyre flip',
  );
});

test('a workout with another member’s exercise answers 404', async ({
  gym,
  member,
}) => {
  const {id} = await putExercise(await gym.createMember());

  await expect(
    putWorkout(
      member,
      buildTestWorkout([['Sled push', 60, 5, {exerciseId: id}]]),
    ),
  ).rejects.toMatchObject({status: 404});
});

test('a member cannot rename a catalogue exercise', async ({member}) => {
  await expect(
    putExercise(member, getCatalogueId('Bench press')),
  ).rejects.toMatchObject({status: 404});
});

test('a 301st own exercise is refused with the limit', async ({
  server,
  gym,
  member,
}) => {
  const rows = Array.from({length: 299}, () => ({
    id: randomUUID(),
    gymId: gym.id,
    memberId: member.id,
    name: 'Own',
    muscle: 'other',
    equipment: 'other',
  }));
  await server.context.database.db
    .insertInto('exercises')
    .values(rows)
    .execute();
  await putExercise(member);

  await expect(putExercise(member)).rejects.toMatchObject({
    status: 409,
    message: 'You can add at most 300 exercises of your own.',
  });
});
