import {activityRoutes} from '@chalkspot/core/activity/contract';
import {profileRoutes} from '@chalkspot/core/profile/contract';
import {fireEvent, screen} from '@testing-library/react-native';
import {FakeHttpError} from '../../dev/fakes/fakeApi';
import {leaderboardFixture} from '../../dev/fakes/fixtures/activity';
import {renderSignedInApp} from '../support/app';
import {pressControl} from '../support/controls';
import {createServicesWithSteps} from './support';

/** Opens Activity from the ring on Home, with `healthChanges` applied to the health service. */
const openActivity = async healthChanges => {
  const services = createServicesWithSteps();
  Object.assign(services.health, healthChanges);
  await renderSignedInApp(services);
  await pressControl('button', /No step data today/);
  return services;
};

const saveGoal = async text => {
  await pressControl('button', /Step goal/);
  fireEvent.changeText(screen.getByLabelText('Steps a day'), text);
  await pressControl('button', 'Save');
};

test('connecting shows today’s steps against the goal', async () => {
  await openActivity();

  await pressControl('button', 'Connect');

  expect(screen.getByLabelText('6,240 of 8,000 steps today')).toBeOnTheScreen();
});

test('an empty health store gets the explanation and the Settings link', async () => {
  const {health} = await openActivity({
    readings: [],
    openSettings: jest.fn(async () => {}),
  });
  await pressControl('button', 'Connect');

  await pressControl('button', 'Open Settings');

  expect(screen.getByText(/^Access may be off/)).toBeOnTheScreen();
  expect(health.openSettings).toHaveBeenCalled();
});

test('an unreadable health store offers a retry', async () => {
  await openActivity({
    listReadings: jest.fn().mockRejectedValue(new Error('Phone is locked')),
  });

  await pressControl('button', 'Connect');

  expect(
    screen.getByRole('button', {name: /couldn’t read Health Connect/}),
  ).toBeOnTheScreen();
});

test.each([
  ['unavailable', 'No health data on this device'],
  ['installRequired', 'Get Health Connect'],
])(
  'with the access %s, shows "%s" instead of Connect',
  async (access, expectedText) => {
    await openActivity({access});

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText('Connect')).toBeNull();
  },
);

test('30 days adds the calendar grid', async () => {
  await openActivity();
  await pressControl('button', 'Connect');

  await pressControl('radio', '30 days');

  expect(
    screen.getByLabelText(/^Calendar of the last 30 days/),
  ).toBeOnTheScreen();
});

test('a goal outside the limits is refused at the field, which keeps its text', async () => {
  await openActivity();

  await saveGoal('999');

  expect(
    screen.getByText('Choose a goal from 1,000 to 50,000 steps.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Steps a day')).toHaveDisplayValue('999');
});

test('a goal that the server refuses shows its reason', async () => {
  const {api} = await openActivity();
  api.setResponder(profileRoutes.updateMember, () => {
    throw new FakeHttpError(400);
  });

  await saveGoal('9000');

  expect(
    screen.getByText('Your new goal wasn’t saved. Refused.'),
  ).toBeOnTheScreen();
});

test('the leaderboard shows the member’s rank below the top 50', async () => {
  const {api} = await openActivity();
  api.setResponder(activityRoutes.getLeaderboard, () => ({
    ...leaderboardFixture,
    items: [{rank: 1, name: 'Sam K.', steps: 58_902, isMe: false}],
    me: {rank: 73, name: 'Maya O.', steps: 1200, isMe: true},
  }));

  await pressControl('tab', 'Leaderboard');

  expect(screen.getByLabelText('Rank 73, You, 1,200 steps')).toBeOnTheScreen();
});

test('an empty leaderboard still offers the opt-in', async () => {
  await openActivity();

  await pressControl('tab', 'Leaderboard');

  expect(
    screen.getByRole('switch', {name: 'Show me on the leaderboard'}),
  ).toBeEnabled();
});
