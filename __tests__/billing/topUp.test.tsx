import {billingRoutes} from '@chalkspot/core/billing/contract';
import {fireEvent, screen} from '@testing-library/react-native';
import {pendingTopUpFixture} from '../../dev/fakes/fixtures/billing';
import {advanceTime} from '../support/app';
import {pressControl} from '../support/controls';
import {renderBilling, setWallet} from './support';

const typeAmount = async text => {
  await pressControl('button', 'Top up');
  fireEvent.changeText(screen.getByLabelText('Amount'), text);
  await advanceTime();
};

test('shows 1,000 on the Pay button and starts one top-up on a double tap', async () => {
  const {api} = await renderBilling();
  await typeAmount('1.000');

  const button = screen.getByRole('button', {name: 'Pay €1,000.00'});
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();

  expect(api.listRequests(billingRoutes.createTopUp)).toMatchObject([
    {body: {amountMinor: 100_000}},
  ]);
});

test('refuses an amount above the limit at the field', async () => {
  const {api} = await renderBilling();
  await typeAmount('1001');

  await pressControl('button', 'Pay');

  expect(
    screen.getByText('Enter an amount from €1 to €1,000.'),
  ).toBeOnTheScreen();
  expect(api.listRequests(billingRoutes.createTopUp)).toEqual([]);
});

test('fills the amount from a preset chip', async () => {
  await renderBilling();
  await pressControl('button', 'Top up');

  await pressControl('radio', '€50');

  expect(screen.getByRole('button', {name: 'Pay €50.00'})).toBeOnTheScreen();
});

test('keeps the balance until the server confirms, even without a push', async () => {
  const services = await renderBilling();
  await pressControl('button', 'Top up');
  setWallet(services, {latestTopUp: pendingTopUpFixture});
  await pressControl('button', 'Pay €20.00');
  await advanceTime(10_000);
  expect(screen.getByText('Confirming payment')).toBeOnTheScreen();
  expect(screen.getByText('€0.00')).toBeOnTheScreen();

  setWallet(services, {
    balanceMinor: 2000,
    latestTopUp: {...pendingTopUpFixture, status: 'succeeded'},
  });
  await advanceTime(3000);

  expect(screen.getByText('€20.00 added to your wallet')).toBeOnTheScreen();
});

test.each([
  ['is cancelled', async () => 'cancelled'],
  ['cannot be opened', () => Promise.reject(new Error('No browser'))],
])(
  'abandons the top-up and keeps the amount when the checkout %s',
  async (_name, openCheckout) => {
    const services = await renderBilling();
    services.checkout.openCheckout = openCheckout;
    await typeAmount('19,99');

    await pressControl('button', 'Pay €19.99');

    expect(services.api.listRequests(billingRoutes.abandonTopUp)).toHaveLength(
      1,
    );
    expect(screen.getByRole('button', {name: 'Pay €19.99'})).toBeEnabled();
  },
);

test('says why Top up is off when the gym has no payment page', async () => {
  await renderBilling({wallet: {hasPaymentPage: false}});

  expect(screen.getByRole('button', {name: 'Top up'})).toBeDisabled();
  expect(screen.getByText(/doesn’t take top-ups/)).toBeOnTheScreen();
});
