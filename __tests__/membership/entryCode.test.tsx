import {membershipRoutes} from '@chalkspot/core/membership/contract';
import {entryRoutes} from '@chalkspot/core/membership/entryContract';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '@chalkspot/core/time';
import {act, screen} from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import {FakeHttpError} from '../../dev/fakes/fakeApi';
import {membershipFixture} from '../../dev/fakes/fixtures/account';
import {advanceTime, renderSignedInApp} from '../support/app';
import {pressControl} from '../support/controls';
import {installAppStateEmitter} from './support';

const getShownCode = () =>
  screen.queryByLabelText('Entry QR code') &&
  screen.UNSAFE_getByType(QRCode).props.value;

const openEntryCode = async () => {
  const setAppState = installAppStateEmitter();
  const {services} = await renderSignedInApp();
  await pressControl('button', 'Entry code');
  const setConnected = isConnected =>
    act(async () => services.setConnected(isConnected));
  return {services, setAppState, setConnected};
};

/** Moves `Date` without `performance.now()`, as a clock change or sleep does. */
const shiftWallClock = durationMs =>
  jest.setSystemTime(Date.now() + durationMs);

test('opens with the code that Home fetched, without waiting for the network', async () => {
  const {services} = await renderSignedInApp();
  await advanceTime(20 * SECOND_MS);
  services.api.faults.delayMs = 5 * SECOND_MS;

  await pressControl('button', 'Entry code');

  expect(getShownCode()).toBe('entry-1');
});

test('shows a valid code in every second on a slow connection', async () => {
  const {services} = await openEntryCode();
  services.api.faults.delayMs = 6 * SECOND_MS;
  const shownCodes = new Set();

  for (let second = 0; second < 120; second += 1) {
    await advanceTime(SECOND_MS);
    shownCodes.add(getShownCode());
  }

  expect([...shownCodes]).toEqual(['entry-1', 'entry-2', 'entry-3']);
});

test('retries a failed refresh before the code expires', async () => {
  const {services} = await openEntryCode();
  const responder = jest
    .fn()
    .mockRejectedValueOnce(new FakeHttpError(500))
    .mockResolvedValue({code: 'retried'});
  services.api.setResponder(entryRoutes.getEntryCode, responder);

  await advanceTime(58 * SECOND_MS);

  expect(getShownCode()).toBe('retried');
});

test.each([HOUR_MS, -HOUR_MS])(
  'a clock change of %d ms leaves the window at 60 s',
  async durationMs => {
    const {setConnected} = await openEntryCode();
    await setConnected(false);

    shiftWallClock(durationMs);

    await advanceTime(59 * SECOND_MS);
    expect(getShownCode()).toBe('entry-1');
    await advanceTime(SECOND_MS);
    expect(getShownCode()).toBeNull();
  },
);

test('time that the phone sleeps counts against the code', async () => {
  const {setConnected, setAppState} = await openEntryCode();
  await setConnected(false);

  await setAppState('background');
  shiftWallClock(5 * MINUTE_MS);
  await setAppState('active');

  expect(screen.getByText('Connect to refresh')).toBeOnTheScreen();
});

test('reconnecting replaces an expired code at once', async () => {
  const {setConnected} = await openEntryCode();
  await setConnected(false);
  await advanceTime(MINUTE_MS);

  await setConnected(true);
  await advanceTime(100);

  expect(screen.getByText('Valid for 60 s')).toBeOnTheScreen();
});

test('greys the code when a freeze starts while it is shown', async () => {
  const {api} = (await openEntryCode()).services;
  api.setResponder(entryRoutes.getEntryCode, () => {
    throw new FakeHttpError(403, 'membership_frozen');
  });
  api.setResponder(membershipRoutes.getMembership, () => ({
    ...membershipFixture,
    status: 'frozen',
    freezes: [{status: 'approved', endDate: '2027-01-10'}],
  }));

  await advanceTime(MINUTE_MS);

  expect(
    screen.getByText('Your membership is frozen until 10 Jan 2027.'),
  ).toBeOnTheScreen();
  expect(getShownCode()).toBeNull();
});

test('requests no codes while another tab is shown', async () => {
  const {services} = await renderSignedInApp();
  await pressControl('tab', 'More');

  await advanceTime(5 * MINUTE_MS);

  expect(services.api.listRequests(entryRoutes.getEntryCode)).toHaveLength(1);
});

test('raises the brightness until the screen is left', async () => {
  const {brightness} = (await openEntryCode()).services;
  expect(await brightness.getLevel()).toBe(1);

  await pressControl('button', 'Back');

  expect(await brightness.getLevel()).toBe(0.5);
});

test('restores the brightness while the app is in the background', async () => {
  const {services, setAppState} = await openEntryCode();

  await setAppState('background');
  expect(await services.brightness.getLevel()).toBe(0.5);

  await setAppState('active');
  expect(await services.brightness.getLevel()).toBe(1);
});
