import {membershipRoutes} from '@chalkspot/core/membership/contract';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {FakeHttpError} from '../../dev/fakes/fakeApi';
import {createFakeServices} from '../../dev/fakes/fakeServices';
import {membershipFixture} from '../../dev/fakes/fixtures/account';
import {renderSignedInApp} from '../support/app';
import {pressControl} from '../support/controls';

const renderWithMembership = async changes => {
  const services = createFakeServices();
  services.api.setResponder(membershipRoutes.getMembership, () => ({
    ...membershipFixture,
    ...changes,
  }));
  await renderSignedInApp(services);
  return services;
};

const openMembership = async changes => {
  const services = await renderWithMembership(changes);
  await pressControl('button', /^All-Access/);
  return services;
};

test.each([
  ['Renews 1 Jan 2028', {}],
  ['Ends 31 Dec', {autoRenew: false}],
  ['Renewal due 6 Jan', {endDate: '2027-01-05', renewalDate: '2027-01-06'}],
  ['Ended 30 Nov 2026', {status: 'expired', endDate: '2026-11-30'}],
  ['Starts 1 Feb', {status: 'expired', startDate: '2027-02-01'}],
])('the membership card reads "%s"', async (expectedText, changes) => {
  await renderWithMembership(changes);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [/no freeze days left/, {freezeDaysUsed: 10}],
  [/once your membership has renewed/, {endDate: '2027-01-07'}],
])('Freeze is disabled with the reason %s', async (expectedText, changes) => {
  await openMembership(changes);

  expect(screen.getByRole('button', {name: 'Freeze'})).toBeDisabled();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Freeze is disabled offline', async () => {
  const services = await openMembership();

  await act(async () => services.setConnected(false));

  expect(screen.getByRole('button', {name: 'Freeze'})).toBeDisabled();
});

test('a lapsed member’s membership has no actions', async () => {
  await openMembership({status: 'expired', endDate: '2026-11-30'});

  expect(screen.getByText('30 Nov 2026')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Freeze|auto-renew/})).toBeNull();
});

test('a refused freeze shows the server’s message and keeps the form', async () => {
  const {api} = await openMembership();
  api.setResponder(membershipRoutes.requestFreeze, () => {
    throw new FakeHttpError(409, 'freeze_pending', 'One is already waiting.');
  });
  await pressControl('button', 'Freeze');
  fireEvent.changeText(screen.getByLabelText('Number of days'), '7');

  await pressControl('button', 'Request freeze');

  expect(screen.getByText('One is already waiting.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Number of days')).toHaveDisplayValue('7');
});
