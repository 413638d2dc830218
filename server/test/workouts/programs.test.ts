import {randomUUID} from 'node:crypto';
import {
  workoutOfficeRoutes,
  workoutRoutes,
} from '@chalkspot/core/workouts/contract';
import {
  computeProgress,
  findCurrentProgram,
  findNextDay,
} from '@chalkspot/core/workouts/programs';
import fc from 'fast-check';
import {expect} from 'vitest';
import {
  buildTestProgram,
  buildTestWorkout,
  putProgram,
  putWorkout,
} from '../../../dev/harness/workouts';
import {test} from '../support/fixtures';

const assignProgram = (gym, member, programId) =>
  putProgram(
    gym.office,
    buildTestProgram(member.id, {
      Push: [['Bench press', 3, 5, 100]],
      Pull: [['Pull-up', 3, 8]],
    }),
    programId,
  );

const finishDays = (member, days) =>
  Promise.all(
    days.map((day, index) =>
      putWorkout(
        member,
        buildTestWorkout([['Bench press', 100, 5]], {
          programDayId: day.id,
          startedAt: `2027-01-0${index + 1}T17:00:00Z`,
        }),
      ),
    ),
  );

const listPrograms = async member =>
  (await member.callRoute(workoutRoutes.listPrograms, {})).items;

test('counts a day done twice once', async ({gym, member}) => {
  const {days} = await assignProgram(gym, member);
  await finishDays(member, [days[0], days[0]]);

  const [program] = await listPrograms(member);

  expect(program.roundWorkouts).toHaveLength(1);
  expect(findNextDay(program).title).toBe('Pull');
});

test('starts the next round when every day is done', async ({gym, member}) => {
  const {days} = await assignProgram(gym, member);
  await finishDays(member, [days[1], days[0]]);

  expect(await listPrograms(member)).toMatchObject([
    {round: 2, roundWorkouts: []},
  ]);
});

test('offers a newly assigned program before the one in progress', async ({
  gym,
  member,
}) => {
  await finishDays(member, (await assignProgram(gym, member)).days.slice(0, 1));
  const newProgram = await assignProgram(gym, member);

  expect(findCurrentProgram(await listPrograms(member)).id).toBe(newProgram.id);
});

test('saves a workout with its targets after its program is withdrawn', async ({
  gym,
  member,
}) => {
  const {id, days} = await assignProgram(gym, member);
  await gym.office.callRoute(workoutOfficeRoutes.deleteProgram, {params: {id}});
  const entry = {
    id: randomUUID(),
    note: '',
    target: {sets: 3, reps: 5, weightKg: 100},
  };

  const saved = await putWorkout(
    member,
    buildTestWorkout([['Bench press', 100, 5, {entryId: entry.id}]], {
      programDayId: days[0].id,
      entries: [entry],
    }),
  );

  expect(saved.entries).toEqual([entry]);
  expect(await listPrograms(member)).toEqual([]);
});

test('another gym cannot assign, overwrite or withdraw a member’s program', async ({
  gym,
  otherGym,
  member,
}) => {
  const program = await assignProgram(gym, member);
  const notFound = {status: 404};

  await expect(assignProgram(otherGym, member)).rejects.toMatchObject(notFound);
  await expect(
    assignProgram(otherGym, await otherGym.createMember(), program.id),
  ).rejects.toMatchObject(notFound);
  await expect(
    otherGym.office.callRoute(workoutOfficeRoutes.deleteProgram, {
      params: {id: program.id},
    }),
  ).rejects.toMatchObject(notFound);
  expect(await listPrograms(member)).toEqual([program]);
});

test('refuses a 21st program', async ({gym, member}) => {
  await Promise.all(Array.from({length: 20}, () => assignProgram(gym, member)));

  await expect(assignProgram(gym, member)).rejects.toMatchObject({
    code: 'program_limit',
  });
});

test('progress equals a full replay after each of 120 seeded saves, moves and deletes', async ({
  gym,
  member,
}) => {
  const {days} = await assignProgram(gym, member);
  const workoutsByIndex = new Map();
  const operations = fc.sample(
    fc.tuple(fc.nat(19), fc.nat(4), fc.integer({min: 10, max: 28})),
    {seed: 20270107, numRuns: 120, unbiased: true},
  );

  for (const [editIndex, [index, variant, startDay]] of operations.entries()) {
    const id = workoutsByIndex.get(index)?.id ?? randomUUID();
    if (variant === 4) {
      await member.fetchRoute(workoutRoutes.deleteWorkout, {params: {id}});
      workoutsByIndex.delete(index);
    } else {
      const workout = buildTestWorkout([], {
        id,
        programDayId: days[variant % 2].id,
        startedAt: `2026-12-${startDay}T17:00:00Z`,
        editedAt: new Date(editIndex).toISOString(),
      });
      workoutsByIndex.set(index, await putWorkout(member, workout));
    }

    expect(await listPrograms(member)).toMatchObject([
      computeProgress(days, [...workoutsByIndex.values()]),
    ]);
  }
});
