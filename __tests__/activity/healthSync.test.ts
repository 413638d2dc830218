import {activityRoutes} from '@chalkspot/core/activity/contract';
import {profileRoutes} from '@chalkspot/core/profile/contract';
import {MINUTE_MS} from '@chalkspot/core/time';
import {FakeHttpError} from '../../dev/fakes/fakeApi';
import {buildFixtureId, memberFixture} from '../../dev/fakes/fixtures/account';
import {connectHealthData} from '../../src/tasks/activity/healthState';
import {startHealthSync} from '../../src/tasks/activity/healthSync';
import {
  advanceTime,
  restartRuntime,
  startSignedInRuntime,
} from '../support/app';
import {buildStepReading, createServicesWithSteps} from './support';

const listUploadedSteps = ({api}) =>
  api.listRequests(activityRoutes.putActivity).map(({body}) => body.steps);

const runSync = async session => {
  startHealthSync(session);
  await advanceTime();
};

const signInAndConnect = async () => {
  const started = await startSignedInRuntime(createServicesWithSteps());
  await connectHealthData(started.session);
  return started;
};

test('reads today and the 29 days before it', async () => {
  jest.setSystemTime(new Date(2027, 0, 30, 23, 50));
  const {session, services} = await signInAndConnect();
  const listReadings = jest.spyOn(services.health, 'listReadings');

  await runSync(session);

  expect(listReadings).toHaveBeenCalledWith(
    new Date(2027, 0, 1),
    new Date(2027, 0, 31),
  );
});

test('uploads a day again only when its total changes', async () => {
  const {session, services} = await signInAndConnect();
  await runSync(session);
  await advanceTime(5 * MINUTE_MS);

  services.health.readings = [buildStepReading(7000)];
  await advanceTime(5 * MINUTE_MS);

  expect(listUploadedSteps(services)).toEqual([6240, 7000]);
});

test('a failed upload is repeated after the next read', async () => {
  const {session, services} = await signInAndConnect();
  services.api.setResponder(activityRoutes.putActivity, () => {
    throw new FakeHttpError(500);
  });
  await runSync(session);

  await advanceTime(3 * MINUTE_MS);

  expect(listUploadedSteps(services)).toEqual([6240, 6240]);
});

test('the connection survives a restart', async () => {
  const {services} = await signInAndConnect();

  await runSync((await restartRuntime(services)).session);

  expect(listUploadedSteps(services)).toEqual([6240]);
});

test('the next member on the phone uploads nothing until they connect', async () => {
  const {runtime, services} = await signInAndConnect();
  await runtime.signOut();
  services.api.setResponder(profileRoutes.getMember, () => ({
    ...memberFixture,
    id: buildFixtureId(99),
  }));

  await runSync((await startSignedInRuntime(services)).session);

  expect(listUploadedSteps(services)).toEqual([]);
});
