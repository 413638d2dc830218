import {profileRoutes} from '@chalkspot/core/profile/contract';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {memberFixture} from '../../dev/fakes/fixtures/account';
import {advanceTime, renderSignedInApp} from '../support/app';
import {pressControl} from '../support/controls';

const openProfile = async () => {
  const {services} = await renderSignedInApp();
  const member = {...memberFixture};
  services.api.setResponder(profileRoutes.getMember, () => ({...member}));
  services.api.setResponder(profileRoutes.updateMember, ({body}) => ({
    ...Object.assign(member, body),
  }));
  await pressControl('tab', 'More');
  await pressControl('button', 'Edit profile');
  return services;
};

const enterText = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

const listSentChanges = api =>
  api.listRequests(profileRoutes.updateMember).map(({body}) => body);

test('sends only the fields that changed', async () => {
  const {api} = await openProfile();
  await enterText('Phone number', '085 123 4567');

  await pressControl('button', 'Save');

  expect(listSentChanges(api)).toEqual([{phone: '0851234567'}]);
});

test('invalid fields get their messages and keep their text', async () => {
  const {api} = await openProfile();
  await enterText('Name', ' ');
  await enterText('Phone number', '12ab');

  await pressControl('button', 'Save');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(screen.getByText(/6 to 15 digits/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('12ab');
  expect(listSentChanges(api)).toEqual([]);
});

test('text typed during a slow save is kept for the next save', async () => {
  const {api} = await openProfile();
  api.faults.delayMs = 2000;
  await enterText('Name', 'Maya Lind');
  await pressControl('button', 'Save');

  await enterText('Fitness goal', 'Run a 10K');
  await advanceTime(5000);
  await pressControl('button', 'Save');
  await advanceTime(5000);

  expect(listSentChanges(api)).toEqual([
    {name: 'Maya Lind'},
    {fitnessGoal: 'Run a 10K'},
  ]);
});

test('Back asks before it discards an edit', async () => {
  await openProfile();
  await enterText('Fitness goal', 'Run a 10K');

  await pressControl('button', 'Back');
  await pressControl('button', 'Keep editing');

  expect(screen.getByLabelText('Fitness goal')).toHaveDisplayValue('Run a 10K');
});

test('Discard leaves the screen', async () => {
  await openProfile();
  await enterText('Fitness goal', 'Run a 10K');

  await pressControl('button', 'Back');
  await pressControl('button', 'Discard');

  expect(screen.getByRole('heading', {name: 'More'})).toBeOnTheScreen();
});

test('a missing camera is explained', async () => {
  const {photos} = await openProfile();
  jest
    .spyOn(photos, 'pickPhoto')
    .mockResolvedValue({status: 'cameraUnavailable'});

  await pressControl('button', 'Take photo');

  expect(photos.pickPhoto).toHaveBeenCalledWith('camera');
  expect(screen.getByText(/camera isn’t available/)).toBeOnTheScreen();
});
