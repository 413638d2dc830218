import {authRoutes} from '@chalkspot/core/auth/contract';
import {profileRoutes} from '@chalkspot/core/profile/contract';
import {workoutRoutes} from '@chalkspot/core/workouts/contract';
import {buildFixtureId, memberFixture} from '../../dev/fakes/fixtures/account';
import {
  addWorkoutFixtures,
  buildWorkoutFixture,
} from '../../dev/fakes/fixtures/workouts';
import {buildTestWorkout} from '../../dev/harness/workouts';
import {
  flushUploadQueue,
  startUploader,
  submitUpload,
} from '../../src/tasks/uploads/uploader';
import {startWorkoutPrefetch} from '../../src/tasks/workouts/workoutCache';
import {
  advanceTime,
  createDeferred,
  restartRuntime,
  startSignedInRuntime,
} from '../support/app';
import {
  buildDraft,
  listUploadedWorkouts,
  refuseRoute,
} from '../support/workouts';

const SETS = [['Bench press', 100, 5]];

const queueWorkout = async (session, changes) => {
  const workout = buildTestWorkout(SETS, changes);
  await submitUpload(session, {kind: 'workout', workout});
  return workout;
};

const listItems = session => session.uploadQueue.items.getState();

const getDraft = session => session.workouts.drafts.active.getState().draft;

test.each([[429], [500], [403, 'membership_lapsed']])(
  'an upload refused with %d is retried after a delay',
  async (...errorArguments) => {
    const {session, services} = await startSignedInRuntime();
    refuseRoute(services, workoutRoutes.putWorkout, ...errorArguments);
    const stopUploader = startUploader(session);
    await queueWorkout(session);
    await advanceTime();
    expect(listItems(session)).toMatchObject([{refusalMessage: null}]);

    addWorkoutFixtures(services.api);
    await advanceTime(1000);

    expect(listItems(session)).toEqual([]);
    stopUploader();
  },
);

test('any other refusal parks the item and the rest go on', async () => {
  const {session, services} = await startSignedInRuntime();
  refuseRoute(
    services,
    workoutRoutes.putWorkout,
    410,
    'workout_deleted',
    'Deleted.',
  );
  await queueWorkout(session);
  await submitUpload(session, {
    kind: 'workoutDeletion',
    workoutId: buildFixtureId(50),
  });

  await flushUploadQueue(session);

  expect(listItems((await restartRuntime(services)).session)).toMatchObject([
    {upload: {kind: 'workout'}, refusalMessage: 'Deleted.'},
  ]);
});

test('a workout waits for the new exercise queued before it', async () => {
  const {session, services} = await startSignedInRuntime();
  refuseRoute(services, workoutRoutes.putExercise, 500);
  await submitUpload(session, {
    kind: 'exercise',
    exercise: {
      id: buildFixtureId(51),
      name: 'Sled push',
      muscle: 'other',
      equipment: 'other',
      memberId: memberFixture.id,
    },
  });
  await queueWorkout(session);

  expect(await flushUploadQueue((await restartRuntime(services)).session)).toBe(
    false,
  );
  expect(listUploadedWorkouts(services)).toEqual([]);
});

test('an answer clears only the version that was sent', async () => {
  const {session, services} = await startSignedInRuntime();
  const reply = createDeferred();
  services.api.setResponder(workoutRoutes.putWorkout, () => reply.promise);
  const workout = await queueWorkout(session, {title: 'First'});
  const flush = flushUploadQueue(session);
  await advanceTime();

  await queueWorkout(session, {id: workout.id, title: 'Second'});
  reply.resolve(buildWorkoutFixture(workout, 1));
  await flush;

  expect(listUploadedWorkouts(services).map(({title}) => title)).toEqual([
    'First',
    'Second',
  ]);
});

test('a queued and an open workout both survive a refused refresh', async () => {
  const {runtime, session, services} = await startSignedInRuntime();
  const workout = await queueWorkout(session);
  const draft = buildDraft(SETS);
  session.workouts.drafts.active.setDraft(draft);
  refuseRoute(services, workoutRoutes.putWorkout, 401);
  refuseRoute(services, authRoutes.refreshTokens, 401);
  await flushUploadQueue(session);
  await advanceTime();
  expect(runtime.account.getState().status).toBe('signedOut');

  addWorkoutFixtures(services.api);
  const {session: nextSession} = await startSignedInRuntime(services);
  await flushUploadQueue(nextSession);

  expect(getDraft(nextSession)).toEqual(draft);
  expect(listUploadedWorkouts(services)).toEqual([workout, workout]);
});

test('the next member neither sees nor uploads the last member’s workouts', async () => {
  const {runtime, session, services} = await startSignedInRuntime();
  await queueWorkout(session);
  session.workouts.drafts.active.setDraft(buildDraft(SETS));
  await runtime.signOut();
  services.api.setResponder(profileRoutes.getMember, () => ({
    ...memberFixture,
    id: buildFixtureId(52),
  }));

  const {session: nextSession} = await startSignedInRuntime(services);
  await flushUploadQueue(nextSession);

  expect(getDraft(nextSession)).toBeNull();
  expect(listUploadedWorkouts(services)).toEqual([]);
});

test('a truncated draft leaves the queue intact', async () => {
  const {session, services} = await startSignedInRuntime();
  session.workouts.drafts.active.setDraft(buildDraft(SETS));
  await queueWorkout(session);
  const key = `member:${memberFixture.id}:workoutDraft`;
  await services.storage.setItem(
    key,
    (await services.storage.getItem(key)).slice(0, 60),
  );

  const restarted = await restartRuntime(services);

  expect(getDraft(restarted.session)).toBeNull();
  expect(listItems(restarted.session)).toHaveLength(1);
});

test('a draft that was queued just before a kill does not reopen', async () => {
  const {session, services} = await startSignedInRuntime();
  const draft = buildDraft(SETS);
  session.workouts.drafts.active.setDraft(draft);
  await queueWorkout(session, {id: draft.id});

  expect(getDraft((await restartRuntime(services)).session)).toBeNull();
});

test('a receipt is dropped at the launch after the cache includes it', async () => {
  const {session, services} = await startSignedInRuntime();
  await queueWorkout(session);
  await flushUploadQueue(session);
  for (const route of [
    workoutRoutes.listWorkouts,
    workoutRoutes.listPrograms,
    workoutRoutes.listExerciseSummaries,
  ]) {
    services.api.setResponder(route, () => ({
      items: [],
      nextCursor: null,
      revision: 1,
    }));
  }
  startWorkoutPrefetch(session);
  await advanceTime();

  const restarted = await restartRuntime(services);

  expect(session.workouts.receipts.items.getState()).toHaveLength(1);
  expect(restarted.session.workouts.receipts.items.getState()).toEqual([]);
});
