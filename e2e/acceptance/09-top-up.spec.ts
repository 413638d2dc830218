import {enableTopUps} from '../../dev/harness/billing';
import {getBalance, signInToBilling, startCheckout} from '../billing/support';
import {expect, test} from '../support/fixtures';

test('check 9: a card that succeeds adds 20, and one that declines adds nothing', async ({
  gym,
  member,
  phone,
}) => {
  await enableTopUps(gym.office);
  await signInToBilling(phone, member);
  await expect(getBalance(phone)).toHaveText('€0.00');

  await startCheckout(phone);
  await phone.tapButton('Test card that succeeds');

  await expect(getBalance(phone)).toHaveText('€20.00');
  await phone.tapTab('Wallet activity');
  await expect(phone.getText('Top-up')).toBeVisible();
  await expect(phone.getText('+€20.00')).toBeVisible();

  await startCheckout(phone);
  await phone.tapButton('Test card that declines');

  await expect(phone.getAlert('Your payment was declined')).toBeVisible();
  await expect(phone.getText('Declined')).toBeVisible();
  await expect(getBalance(phone)).toHaveText('€20.00');
});
