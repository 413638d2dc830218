import {billingRoutes} from '@chalkspot/core/billing/contract';
import {enableTopUps, putInvoice, topUpWallet} from '../../dev/harness/billing';
import {sendConfirmation} from '../../dev/payments/paymentPage';
import {expect, test} from '../support/fixtures';
import {
  getBalance,
  openBilling,
  signInToBilling,
  startCheckout,
} from './support';

test.beforeEach(({gym}) => enableTopUps(gym.office));

test('resolves a top-up that a force-quit interrupted', async ({
  server,
  member,
  phone,
}) => {
  await signInToBilling(phone, member);
  await startCheckout(phone);
  await expect(phone.getSheet('Test payment')).toBeVisible();

  await phone.restartApp();
  await openBilling(phone);
  await phone.tapTab('Wallet activity');
  await expect(phone.getText('Confirming payment')).toBeVisible();
  await phone.expectAccessible();
  const {latestTopUp} = await member.callRoute(billingRoutes.getWallet, {});
  await sendConfirmation(server.url, {
    paymentRef: latestTopUp.paymentRef,
    status: 'succeeded',
    amountMinor: 2000,
    currency: 'EUR',
  });

  await expect(phone.getAlert('€20.00 added to your wallet')).toBeVisible();
  await expect(getBalance(phone)).toHaveText('€20.00');
  await expect(phone.getText('Confirming payment')).toHaveCount(0);
});

test('stops confirming a top-up that the member did not pay', async ({
  member,
  phone,
}) => {
  await signInToBilling(phone, member);
  await phone.tapTab('Wallet activity');
  await startCheckout(phone);
  await phone.tapButton('Leave without an answer');

  await phone.tapButton('I didn’t pay');

  await expect(phone.getText('Not completed')).toBeVisible();
  await expect(phone.getText('Confirming payment')).toHaveCount(0);
});

test('pays a failed invoice from Home after topping up the difference', async ({
  server,
  gym,
  member,
  phone,
}) => {
  await topUpWallet(server.url, member, 3450);
  await putInvoice(gym.office, member.id, {
    status: 'failed',
    failureReason: 'Your card has expired.',
  });
  await phone.signIn(member);

  await phone.tapButton('Payment failed: All-Access Monthly, €49.00');
  await expect(phone.getText(/Your card has expired/)).toBeVisible();
  await phone.expectAccessible();
  await phone.tapButton('Top up €14.50');
  await phone.expectAccessible();
  await phone.tapButton('Pay €14.50');
  await phone.tapButton('Test card that succeeds');
  await phone.tapButton('Pay from wallet');
  await phone.expectAccessible();
  await phone.tapButton('Pay €49.00');

  await expect(phone.getText('Paid')).toBeVisible();
  expect(phone.tapCount).toBe(6);
  expect(await member.callRoute(billingRoutes.getWallet, {})).toMatchObject({
    balanceMinor: 0,
  });
});
