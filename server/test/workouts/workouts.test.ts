import {randomUUID} from 'node:crypto';
import {workoutRoutes} from '@chalkspot/core/workouts/contract';
import {describe, expect} from 'vitest';
import {
  buildTestWorkout,
  getCatalogueId,
  putWorkout,
} from '../../../dev/harness/workouts';
import {test} from '../support/fixtures';

const BENCH_SETS = [['Bench press', 100, 5]];

const listWorkouts = (member, cursor) =>
  member.callRoute(workoutRoutes.listWorkouts, {query: {cursor}});

const deleteWorkout = (member, {id}) =>
  member.callRoute(workoutRoutes.deleteWorkout, {params: {id}});

describe('saving', () => {
  test('accepts a body with only the required fields, and orders its sets', async ({
    member,
  }) => {
    const {id, startedAt, finishedAt, editedAt} = buildTestWorkout([]);
    const sets = [2, 1].map(order => ({
      id: randomUUID(),
      exerciseId: getCatalogueId('Bench press'),
      order,
      reps: 5,
      weightKg: 100,
      done: order === 1,
    }));
    await putWorkout(member, {id, startedAt, finishedAt, editedAt, sets});

    expect(
      await member.callRoute(workoutRoutes.getWorkout, {params: {id}}),
    ).toMatchObject({setCount: 1, volumeKg: 500, sets: [sets[1], sets[0]]});
  });

  test('keeps one workout when the same upload arrives several times at once', async ({
    member,
  }) => {
    const workout = buildTestWorkout(BENCH_SETS);

    await Promise.all(
      Array.from({length: 5}, () => putWorkout(member, workout)),
    );

    expect(await listWorkouts(member)).toMatchObject({
      items: [{id: workout.id}],
      revision: 1,
    });
  });

  test('keeps the later edit when an earlier one arrives after it', async ({
    member,
  }) => {
    const workout = buildTestWorkout(BENCH_SETS);
    await putWorkout(member, {
      ...workout,
      title: 'Later',
      editedAt: '2027-01-05T10:00:00Z',
    });

    const saved = await putWorkout(member, {
      ...workout,
      title: 'Earlier',
      editedAt: '2027-01-05T11:00:00+02:00',
    });

    expect(saved.title).toBe('Later');
  });

  test.for([
    ['2026-12-18T00:55:00+05:30', '2026-12-18'],
    ['2026-12-17T22:50:00Z', '2026-12-17'],
    ['2026-12-17T23:10:00Z', '2026-12-18'],
  ])(
    'dates a workout started at %s as %s',
    async ([startedAt, expected], {member}) => {
      const saved = await putWorkout(member, {
        ...buildTestWorkout(BENCH_SETS, {startedAt}),
        startedAt,
        date: undefined,
      });
      expect(saved.date).toBe(expected);
    },
  );

  test.for([
    ['Use 16 or 16.5', buildTestWorkout([['Bench press', 16.25, 5]])],
    ['from 1 to 100', buildTestWorkout([['Bench press', 60, 101]])],
    ['at most 500 sets', buildTestWorkout(Array(501).fill(BENCH_SETS[0]))],
    [
      'finish before it starts',
      buildTestWorkout(BENCH_SETS, {finishedAt: '2027-01-04T16:00:00Z'}),
    ],
    [
      'date on which the workout started',
      buildTestWorkout(BENCH_SETS, {date: '2026-01-04'}),
    ],
  ])('refuses a workout with "%s"', async ([message, workout], {member}) => {
    await expect(putWorkout(member, workout)).rejects.toMatchObject({
      status: 400,
      message: expect.stringContaining(message),
    });
  });

  test('accepts 500 sets at the largest weight and reps', async ({member}) => {
    const saved = await putWorkout(
      member,
      buildTestWorkout(Array(500).fill(['Bench press', 500, 100])),
    );
    expect(saved.volumeKg).toBe(25_000_000);
  });
});

describe('deleting', () => {
  test('keeps a workout deleted when its upload arrives again', async ({
    member,
  }) => {
    const workout = buildTestWorkout(BENCH_SETS);
    await putWorkout(member, workout);
    await deleteWorkout(member, workout);

    await expect(putWorkout(member, workout)).rejects.toMatchObject({
      code: 'workout_deleted',
    });
    expect((await listWorkouts(member)).items).toEqual([]);
  });

  test('keeps a workout deleted when the deletion overtakes its first upload', async ({
    member,
  }) => {
    const workout = buildTestWorkout(BENCH_SETS);
    await expect(deleteWorkout(member, workout)).rejects.toMatchObject({
      status: 404,
    });

    await expect(putWorkout(member, workout)).rejects.toMatchObject({
      code: 'workout_deleted',
    });
  });

  test('changes nothing when a deletion is repeated', async ({member}) => {
    const workout = await putWorkout(member, buildTestWorkout(BENCH_SETS));
    expect(await deleteWorkout(member, workout)).toEqual(
      await deleteWorkout(member, workout),
    );
  });
});

test.for(['getWorkout', 'putWorkout', 'deleteWorkout'])(
  '%s answers 404 for another member’s workout and leaves it intact',
  async (routeName, {gym, member}) => {
    const saved = await putWorkout(member, buildTestWorkout(BENCH_SETS));
    const params = {id: saved.id};
    const body =
      routeName === 'putWorkout'
        ? buildTestWorkout([], {editedAt: '2027-02-01T00:00:00Z'})
        : undefined;
    const otherMember = await gym.createMember();

    await expect(
      otherMember.callRoute(workoutRoutes[routeName], {params, body}),
    ).rejects.toMatchObject({status: 404});
    expect(await member.callRoute(workoutRoutes.getWorkout, {params})).toEqual(
      saved,
    );
  },
);

test('pages through workouts with one start time without a gap', async ({
  member,
}) => {
  const workouts = await Promise.all(
    Array.from({length: 35}, () =>
      putWorkout(member, buildTestWorkout(BENCH_SETS)),
    ),
  );

  const firstPage = await listWorkouts(member);
  const lastPage = await listWorkouts(member, firstPage.nextCursor);

  expect([...firstPage.items, ...lastPage.items].map(({id}) => id)).toEqual(
    workouts
      .map(({id}) => id)
      .sort()
      .reverse(),
  );
  expect(lastPage.nextCursor).toBeNull();
});

test('lists only the recent weeks for the trend', async ({member}) => {
  await putWorkout(
    member,
    buildTestWorkout(BENCH_SETS, {startedAt: '2026-06-01T17:00:00Z'}),
  );
  const {id} = await putWorkout(member, buildTestWorkout(BENCH_SETS));

  expect(
    (await member.callRoute(workoutRoutes.listTrendWorkouts, {})).items,
  ).toEqual([{id, date: '2027-01-04', volumeKg: 500}]);
});

describe('export', () => {
  const exportLines = async member =>
    (await (await member.fetchRoute(workoutRoutes.exportWorkouts, {})).text())
      .trim()
      .split('\n');

  test('has a row for every set of every workout', async ({member}) => {
    await Promise.all(
      Array.from({length: 55}, () =>
        putWorkout(
          member,
          buildTestWorkout([...BENCH_SETS, ['Pull-up', 0, 10]]),
        ),
      ),
    );
    expect(await exportLines(member)).toHaveLength(1 + 110);
  });

  test('keeps a formula as text', async ({member}) => {
    const entryId = randomUUID();
    await putWorkout(
      member,
      buildTestWorkout([['Bench press', 62.5, 5, {entryId}]], {
        title: '=SUM(A1)',
        entries: [{id: entryId, note: 'wide;=1+1'}],
      }),
    );

    expect((await exportLines(member))[1]).toBe(
      '2027-01-04,2027-01-04T17:00:00.000Z,2027-01-04T17:45:00.000Z,\'=SUM(A1),Bench press,1,62.5,5,No,Yes,"wide;=1+1"',
    );
  });
});
