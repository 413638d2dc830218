import {authRoutes} from '@chalkspot/core/auth/contract';
import {profileRoutes} from '@chalkspot/core/profile/contract';
import {fireEvent, screen} from '@testing-library/react-native';
import {createFakeServices} from '../../dev/fakes/fakeServices';
import {memberFixture} from '../../dev/fakes/fixtures/account';
import {createRuntime} from '../../src/tasks/runtime';
import {
  advanceTime,
  renderApp,
  renderSignedInApp,
  startSignedInRuntime,
} from '../support/app';

test('sends one sign-in request when the button is pressed twice', async () => {
  const services = createFakeServices();
  await renderApp(createRuntime(services));
  fireEvent.changeText(screen.getByLabelText('Gym code'), 'northside');
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'maya@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'a password');

  const button = screen.getByRole('button', {name: 'Sign in'});
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();

  expect(screen.getByText(/^Good \w+, Maya$/)).toBeOnTheScreen();
  expect(services.api.listRequests(authRoutes.signIn)).toHaveLength(1);
});

test('counts an unreachable server as offline until it answers again', async () => {
  const {runtime, services} = await startSignedInRuntime();
  services.api.faults.failure = 'unreachable';
  await renderApp(runtime);
  expect(screen.queryAllByText(/You're offline/)).not.toEqual([]);

  services.api.faults.failure = 'none';
  await advanceTime(3000);

  expect(screen.queryAllByText(/You're offline/)).toEqual([]);
});

test('shows when the data was last updated while a refresh is slow', async () => {
  const {session, services} = await renderSignedInApp();
  services.api.faults.delayMs = 10_000;

  session.queryClient.invalidateQueries();
  await advanceTime();
  await advanceTime(2000);

  expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
});

test('asks before signing out', async () => {
  const {runtime} = await renderSignedInApp();
  fireEvent.press(screen.getByRole('tab', {name: 'More'}));
  await advanceTime();

  fireEvent.press(screen.getByRole('button', {name: 'Sign out'}));
  fireEvent.press(screen.getByRole('button', {name: 'Stay signed in'}));
  await advanceTime();

  expect(runtime.account.getState().status).toBe('signedIn');
});

test('reports a render error and offers to try again', async () => {
  const consoleError = jest
    .spyOn(console, 'error')
    .mockImplementation(() => {});
  const services = createFakeServices();
  services.api.setResponder(profileRoutes.getMember, () => ({
    ...memberFixture,
    name: null,
  }));

  await renderSignedInApp(services);

  expect(screen.getByRole('button', {name: 'Try again'})).toBeOnTheScreen();
  expect(services.reportedErrors).toEqual([expect.any(TypeError)]);
  consoleError.mockRestore();
});
