import {membershipRoutes} from '@chalkspot/core/membership/contract';
import {profileRoutes} from '@chalkspot/core/profile/contract';
import {z} from 'zod';
import {createFakeServices} from '../../dev/fakes/fakeServices';
import {
  buildFixtureId,
  memberFixture,
  membershipFixture,
} from '../../dev/fakes/fixtures/account';
import {ConnectionError} from '../../src/api/errors';
import {createRouteQuery} from '../../src/api/routeQueries';
import {
  advanceTime,
  createDeferred,
  restartRuntime,
  startSignedInRuntime,
} from '../support/app';

const getMemberQuery = session =>
  createRouteQuery(session.api, profileRoutes.getMember, {});

const cacheMember = async session => {
  await session.queryClient.fetchQuery(getMemberQuery(session));
  await advanceTime();
};

describe('restart', () => {
  test('restores the session and its cache without the network', async () => {
    const {session, services} = await startSignedInRuntime();
    await cacheMember(session);
    services.setConnected(false);

    const restarted = await restartRuntime(services);

    expect(
      restarted.session.queryClient.getQueryData(
        getMemberQuery(session).queryKey,
      ),
    ).toEqual(memberFixture);
  });

  test('opens with a truncated cache entry', async () => {
    const {session, services} = await startSignedInRuntime();
    await cacheMember(session);
    const cacheKey = (await services.storage.getAllKeys()).find(key =>
      key.startsWith('cache:'),
    );
    await services.storage.setItem(
      cacheKey,
      (await services.storage.getItem(cacheKey)).slice(0, 40),
    );

    const {runtime} = await restartRuntime(services);

    expect(runtime.account.getState().status).toBe('signedIn');
  });

  test('clears tokens that outlived a reinstall', async () => {
    const {services} = await startSignedInRuntime();
    await services.storage.removeMany(await services.storage.getAllKeys());

    const {runtime} = await restartRuntime(services);

    expect(runtime.account.getState().status).toBe('signedOut');
    expect(await services.tokenVault.readSecret()).toBeNull();
  });

  test('stays signed in when the vault is briefly inaccessible', async () => {
    const {services} = await startSignedInRuntime();
    jest
      .spyOn(services.tokenVault, 'readSecret')
      .mockRejectedValueOnce(new Error('locked'));

    const {runtime} = await restartRuntime(services);
    expect(runtime.account.getState().status).toBe('restoreFailed');
    await runtime.restoreSession();

    expect(runtime.account.getState().status).toBe('signedIn');
  });
});

describe('sign-out', () => {
  test('clears tokens, caches, downloads and reminders, and keeps durable records', async () => {
    const {runtime, session, services} = await startSignedInRuntime();
    const removeAllFiles = jest.spyOn(services.files, 'removeAllFiles');
    await cacheMember(session);
    await session.records.writeRecord('note', 'kept');
    await session.push.schedule({
      id: 'reminder',
      title: 'Spin',
      body: '',
      link: null,
      triggerAtMs: Date.now() + 1000,
    });

    await runtime.signOut();

    expect(await services.tokenVault.readSecret()).toBeNull();
    expect(await services.storage.getAllKeys()).toEqual([
      `member:${memberFixture.id}:note`,
    ]);
    expect(services.notifier.scheduled.size).toBe(0);
    expect(removeAllFiles).toHaveBeenCalled();
  });

  test('hides one member’s records from the next member', async () => {
    const {runtime, session, services} = await startSignedInRuntime();
    await session.records.writeRecord('note', 'private');
    await runtime.signOut();
    services.api.setResponder(profileRoutes.getMember, () => ({
      ...memberFixture,
      id: buildFixtureId(99),
    }));

    const next = await startSignedInRuntime(services);

    expect(await next.session.records.listRecords('', z.string())).toEqual([]);
  });

  test('drops a reply that arrives afterwards', async () => {
    const {runtime, session, services} = await startSignedInRuntime();
    const reply = createDeferred();
    services.api.setResponder(profileRoutes.getMember, () => reply.promise);
    const request = session.api.callRoute(profileRoutes.getMember, {});

    await runtime.signOut();
    reply.resolve(memberFixture);

    await expect(request).rejects.toThrow(ConnectionError);
  });
});

test('a lapsed member’s session stores nothing', async () => {
  const services = createFakeServices();
  services.api.setResponder(membershipRoutes.getMembership, () => ({
    ...membershipFixture,
    status: 'expired',
  }));

  const {session} = await startSignedInRuntime(services);
  await cacheMember(session);

  expect(await services.storage.getAllKeys()).toEqual([]);
  expect(await services.tokenVault.readSecret()).toBeNull();
});
