import {MINUTE_MS} from '@chalkspot/core/time';
import {scanEntryCode} from '../../dev/harness/membership';
import {decodeVisibleQr, getImage} from '../support/account';
import {expect, test} from '../support/fixtures';

const openEntryCode = async (phone, member) => {
  await phone.signIn(member);
  await phone.tapButton('Entry code');
  await expect(getImage(phone, 'Entry QR code').locator('svg')).toBeVisible();
};

test('check 5: after 60 s a new code is shown, which the turnstile admits', async ({
  server,
  gym,
  member,
  phone,
}) => {
  await openEntryCode(phone, member);
  const firstCode = await decodeVisibleQr(phone);
  expect((await scanEntryCode(gym, firstCode)).admitted).toBe(true);
  await phone.expectAccessible();

  server.clock.advanceBy(MINUTE_MS);
  await phone.page.clock.runFor(MINUTE_MS);

  await expect(phone.getText(/^Valid for \d\d s$/)).toBeVisible();
  const secondCode = await decodeVisibleQr(phone);
  expect((await scanEntryCode(gym, secondCode)).admitted).toBe(true);
  expect((await scanEntryCode(gym, firstCode)).reason).toBe('expired_code');
});

test('check 5: offline, the code lasts until its window ends and then asks to connect', async ({
  gym,
  member,
  phone,
}) => {
  await openEntryCode(phone, member);
  await phone.setControls({isOffline: true});
  expect(
    (await scanEntryCode(gym, await decodeVisibleQr(phone))).admitted,
  ).toBe(true);

  await phone.page.clock.runFor(MINUTE_MS);

  await expect(phone.getText('Connect to refresh')).toBeVisible();
  await expect(getImage(phone, 'Entry QR code')).toBeHidden();
  await phone.expectAccessible();
});
