import {authRoutes} from '@chalkspot/core/auth/contract';
import {workoutRoutes} from '@chalkspot/core/workouts/contract';
import {createCorrectionDraft} from '@chalkspot/core/workouts/draftCreation';
import {overlayHistory} from '@chalkspot/core/workouts/overlay';
import fc from 'fast-check';
import {FakeHttpError} from '../../dev/fakes/fakeApi';
import {createFakeServices} from '../../dev/fakes/fakeServices';
import {buildWorkoutFixture} from '../../dev/fakes/fixtures/workouts';
import {
  getWorkoutChanges,
  listLocalUploads,
} from '../../src/stores/workouts/localChanges';
import {flushUploadQueue, submitUpload} from '../../src/tasks/uploads/uploader';
import {submitDraft} from '../../src/tasks/workouts/submitDraft';
import {
  createDeferred,
  restartRuntime,
  startSignedInRuntime,
} from '../support/app';
import {buildDraft, refuseRoute} from '../support/workouts';

const stepArbitrary = fc.record({
  action: fc.constantFrom('finish', 'finish', 'correct', 'delete', 'idle'),
  fault: fc.constantFrom(
    'none',
    'none',
    'lostReply',
    'lostReply',
    'unreachable',
    'serverError',
    'expiredSignIn',
  ),
  /** The number of storage writes that succeed before the app is killed. */
  writeBudget: fc.oneof(fc.constant(Infinity), fc.nat(4)),
});

/** A model of the server: the later `editedAt` wins and a deletion is final. */
const createServerModel = services => {
  const server = {
    workouts: new Map(),
    deletedIds: new Set(),
    revision: 0,
    isSignInExpired: false,
  };
  const beginWrite = () => {
    if (server.isSignInExpired) {
      throw new FakeHttpError(401);
    }
    server.revision += 1;
  };
  refuseRoute(services, authRoutes.refreshTokens, 401);
  services.api.setResponder(
    workoutRoutes.putWorkout,
    ({params: {id}, body}) => {
      beginWrite();
      if (server.deletedIds.has(id)) {
        throw new FakeHttpError(410);
      }
      if (body.editedAt > (server.workouts.get(id)?.editedAt ?? '')) {
        server.workouts.set(id, {...body, id});
      }
      return buildWorkoutFixture(server.workouts.get(id), server.revision);
    },
  );
  services.api.setResponder(workoutRoutes.deleteWorkout, ({params: {id}}) => {
    beginWrite();
    server.workouts.delete(id);
    server.deletedIds.add(id);
    return {revision: server.revision};
  });
  return server;
};

/** Opens the app, signing in if needed. Past `app.writeBudget`, writes never complete, as in a killed process. */
const launchApp = async services => {
  const app = {writeBudget: Infinity, killed: createDeferred()};
  const limitWrites =
    write =>
    (...writeArguments) => {
      app.writeBudget -= 1;
      if (app.writeBudget >= 0) {
        return write(...writeArguments);
      }
      app.killed.resolve();
      return new Promise(() => {});
    };
  const {storage} = services;
  const appServices = {
    ...services,
    storage: {
      ...storage,
      setItem: limitWrites(storage.setItem),
      removeMany: limitWrites(storage.removeMany),
    },
  };
  app.session =
    (await restartRuntime(appServices)).session ??
    (await startSignedInRuntime(appServices)).session;
  return app;
};

const listVisibleWorkouts = ({workouts, uploadQueue}) => {
  const changes = getWorkoutChanges(
    listLocalUploads(
      workouts.receipts.items.getState(),
      uploadQueue.items.getState(),
    ),
  );
  return overlayHistory([], changes).map(({id}) => changes.get(id));
};

const listTitles = workouts => [...workouts].map(({title}) => title).sort();

/** Updates `expectedTitles`, and returns the tap that the member repeats after a kill if it is still offered. */
const prepareAction = (session, action, title, expectedTitles) => {
  const [latest] = listVisibleWorkouts(session);
  const prepareSubmission = (slot, draft) => {
    session.workouts.drafts[slot].setDraft({...draft, title});
    expectedTitles.set(draft.id, title);
    return current =>
      submitDraft(current, current.workouts.drafts[slot], new Date());
  };
  if (action === 'finish') {
    return prepareSubmission('active', buildDraft([['Bench press', 100, 5]]));
  }
  if (action === 'correct' && latest) {
    return prepareSubmission('correction', createCorrectionDraft(latest));
  }
  if (action === 'delete' && latest) {
    expectedTitles.delete(latest.id);
    return async current =>
      listVisibleWorkouts(current).some(({id}) => id === latest.id) &&
      submitUpload(current, {kind: 'workoutDeletion', workoutId: latest.id});
  }
  return async () => {};
};

const expectNoLossOrDuplicate = async steps => {
  const services = createFakeServices();
  const server = createServerModel(services);
  const expectedTitles = new Map();
  let app = await launchApp(services);

  for (const [index, {action, fault, writeBudget}] of steps.entries()) {
    const {session} = app;
    const performAction = prepareAction(
      session,
      action,
      `Version ${index}`,
      expectedTitles,
    );
    await jest.advanceTimersByTimeAsync(1);
    server.isSignInExpired = fault === 'expiredSignIn';
    services.api.faults.failure = server.isSignInExpired ? 'none' : fault;
    app.writeBudget = writeBudget;

    await Promise.race([
      Promise.all([
        flushUploadQueue(session),
        performAction(session).then(() => flushUploadQueue(session)),
      ]),
      app.killed.promise,
    ]);
    await jest.advanceTimersByTimeAsync(1);

    services.api.faults.failure = 'none';
    if (writeBudget < Infinity || server.isSignInExpired) {
      session.close();
      server.isSignInExpired = false;
      app = await launchApp(services);
      await performAction(app.session);
    }
    expect(listTitles(listVisibleWorkouts(app.session))).toEqual(
      [...expectedTitles.values()].sort(),
    );
  }

  await flushUploadQueue(app.session);
  expect(listTitles(server.workouts.values())).toEqual(
    [...expectedTitles.values()].sort(),
  );
  expect(app.session.uploadQueue.items.getState()).toEqual([]);
  expect(services.reportedErrors).toEqual([]);
};

test('1,000 runs of lost replies, kills and expired sign-ins lose or double no workout', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, {minLength: 3, maxLength: 8}),
      steps => expectNoLossOrDuplicate(steps),
    ),
    {seed: 20270107, numRuns: 1000},
  );
}, 240_000);
