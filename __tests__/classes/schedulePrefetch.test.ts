import {classRoutes} from '@chalkspot/core/classes/contract';
import {gymRoutes} from '@chalkspot/core/gyms/contract';
import {DAY_MS, HOUR_MS} from '@chalkspot/core/time';
import {createFakeServices} from '../../dev/fakes/fakeServices';
import {
  buildFixtureId,
  gymFixture,
  memberFixture,
} from '../../dev/fakes/fixtures/account';
import {getScheduleDayKey} from '../../src/tasks/classes/classQueries';
import {startSchedulePrefetch} from '../../src/tasks/classes/schedulePrefetch';
import {
  advanceTime,
  restartRuntime,
  startSignedInRuntime,
} from '../support/app';

const runPrefetch = async session => {
  const stopPrefetch = startSchedulePrefetch(session);
  await advanceTime();
  stopPrefetch();
};

const listQueries = ({api}) =>
  api.listRequests(classRoutes.listClasses).map(({query}) => query);

test('fetches the strip once across launches an hour apart', async () => {
  const {session, services} = await startSignedInRuntime();
  await runPrefetch(session);
  await advanceTime(HOUR_MS);

  await runPrefetch((await restartRuntime(services)).session);

  expect(listQueries(services)).toEqual([{date: '2027-01-07', days: '15'}]);
});

test('fetches only the home branch of a 20-branch chain', async () => {
  const services = createFakeServices();
  const branches = Array.from({length: 20}, (_value, index) => ({
    ...gymFixture.branches[0],
    id: buildFixtureId(2 + index),
  }));
  services.api.setResponder(gymRoutes.getGym, () => ({
    ...gymFixture,
    branches,
  }));

  await runPrefetch((await startSignedInRuntime(services)).session);

  expect(listQueries(services)).toMatchObject([
    {branchId: memberFixture.homeBranchId},
  ]);
});

test('drops the days that have passed from the cache', async () => {
  const {session} = await startSignedInRuntime();
  await runPrefetch(session);
  await advanceTime(DAY_MS);

  await runPrefetch(session);

  const countEntries = date =>
    session.queryClient.getQueriesData({queryKey: getScheduleDayKey(date)})
      .length;
  expect(['2027-01-07', '2027-01-08'].map(countEntries)).toEqual([0, 1]);
});
