import {act, render} from '@testing-library/react-native';
import {createFakeServices} from '../../dev/fakes/fakeServices';
import App from '../../src/App';
import {authenticateMember} from '../../src/tasks/authenticate';
import {createRuntime} from '../../src/tasks/runtime';

const CREDENTIALS = {
  gymCode: 'NORTHSIDE',
  email: 'maya@example.com',
  password: 'a password',
};

/** Signs in without a screen, as the member that the fake API returns. */
export const startSignedInRuntime = async (services = createFakeServices()) => {
  const runtime = createRuntime(services);
  const {account} = await authenticateMember(runtime.transport, CREDENTIALS);
  await runtime.startSession(account);
  return {runtime, services, session: runtime.account.getState().session};
};

/** Builds a new runtime on the same storage, as after a force-quit. */
export const restartRuntime = async services => {
  const runtime = createRuntime(services);
  await runtime.restoreSession();
  return {runtime, session: runtime.account.getState().session};
};

/** Advances the fake timers and flushes promises and React updates. */
export const advanceTime = (durationMs = 0) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

export const renderApp = async runtime => {
  render(<App runtime={runtime} />);
  await advanceTime();
};

export const renderSignedInApp = async (services = createFakeServices()) => {
  const started = await startSignedInRuntime(services);
  await renderApp(started.runtime);
  return started;
};

export const createDeferred = () => {
  const deferred = {};
  deferred.promise = new Promise((resolve, reject) =>
    Object.assign(deferred, {resolve, reject}),
  );
  return deferred;
};
