import {authRoutes} from '@chalkspot/core/auth/contract';
import {profileRoutes} from '@chalkspot/core/profile/contract';
import {FakeHttpError} from '../../dev/fakes/fakeApi';
import {memberFixture} from '../../dev/fakes/fixtures/account';
import {
  advanceTime,
  restartRuntime,
  startSignedInRuntime,
} from '../support/app';

const startWithExpiredAccessToken = async () => {
  const started = await startSignedInRuntime();
  started.services.api.setResponder(
    profileRoutes.getMember,
    ({accessToken}) => {
      if (accessToken === 'access-1') {
        throw new FakeHttpError(401);
      }
      return memberFixture;
    },
  );
  return started;
};

const getMember = session => session.api.callRoute(profileRoutes.getMember, {});

test('parallel 401s share one refresh', async () => {
  const {session, services} = await startWithExpiredAccessToken();

  const members = await Promise.all([
    getMember(session),
    getMember(session),
    getMember(session),
  ]);

  expect(members).toEqual([memberFixture, memberFixture, memberFixture]);
  expect(services.api.listRequests(authRoutes.refreshTokens)).toHaveLength(1);
});

test('uses the refreshed tokens after a restart', async () => {
  const {session, services} = await startWithExpiredAccessToken();
  await getMember(session);

  await getMember((await restartRuntime(services)).session);

  expect(services.api.listRequests(authRoutes.refreshTokens)).toHaveLength(1);
});

test.each([
  ['a 401', new FakeHttpError(401), 'signedOut'],
  ['a 429', new FakeHttpError(429), 'signedIn'],
  ['a 500', new FakeHttpError(500), 'signedIn'],
  ['a timeout', new Error('timeout'), 'signedIn'],
])(
  'a refresh that ends in %s decides the account status',
  async (_name, refreshError, expectedStatus) => {
    const {runtime, session, services} = await startWithExpiredAccessToken();
    services.api.setResponder(authRoutes.refreshTokens, () =>
      Promise.reject(refreshError),
    );

    await expect(getMember(session)).rejects.toThrow();
    await advanceTime();

    expect(runtime.account.getState().status).toBe(expectedStatus);
  },
);
