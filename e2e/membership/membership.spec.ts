import {membershipOfficeRoutes} from '@chalkspot/core/membership/contract';
import {createDocument} from '../../dev/harness/documents';
import {
  createApprovedFreeze,
  decideFreeze,
  getMembership,
} from '../../dev/harness/membership';
import {getImage, selectDate, signInToMoreItem} from '../support/account';
import {expect, test} from '../support/fixtures';

test('a requested freeze is pending until the gym approves it', async ({
  gym,
  member,
  phone,
}) => {
  await signInToMoreItem(phone, member, 'Membership');
  await phone.tapButton('Freeze');
  await selectDate(phone, 'Start date', '2027-07-01');
  await phone.getField('Number of days').fill('7');
  await phone.tapButton('Request freeze');
  await expect(phone.getText(/Pending until your gym approves/)).toBeVisible();
  await expect(phone.getButton('Freeze')).toBeDisabled();
  await phone.expectAccessible();
  await phone.tapButton('Back');

  await decideFreeze(gym, (await getMembership(member)).freezes[0], 'approved');
  await phone.tap(
    phone.getNotificationBanners().filter({hasText: 'Freeze approved'}),
  );

  await expect(
    phone.getText('Freeze approved for 1 Jul 2027 – 7 Jul 2027.'),
  ).toBeVisible();
  await expect(phone.getText('7 Jan 2028')).toBeVisible();
});

test('shortening an overlapping freeze clears the error', async ({
  gym,
  member,
  phone,
}) => {
  await createApprovedFreeze(gym, member, '2027-01-12', 2);
  await signInToMoreItem(phone, member, 'Membership');
  await phone.tapButton('Freeze');
  await phone.getField('Number of days').fill('5');
  await phone.tapButton('Request freeze');
  await expect(phone.getAlert('overlaps')).toBeVisible();

  await phone.getField('Number of days').fill('4');

  await expect(phone.getAlert('overlaps')).toBeHidden();
});

test('auto-renew is cancelled only after confirmation', async ({
  gym,
  phone,
}) => {
  const member = await gym.createMember({membership: {autoRenew: true}});
  await phone.signIn(member);
  await phone.tapButton(/^All-Access/);
  await phone.tapButton('Cancel auto-renew');
  await phone.expectAccessible();
  expect((await getMembership(member)).autoRenew).toBe(true);

  await phone.tapButton(
    'Cancel auto-renew',
    phone.getSheet('Cancel auto-renew?'),
  );

  await expect(phone.getButton('Cancel auto-renew')).toHaveCount(0);
  await expect(phone.getAlert('Auto-renew is off')).toBeVisible();
  expect((await getMembership(member)).autoRenew).toBe(false);
});

test('a frozen member sees a greyed code and the reason', async ({
  server,
  gym,
  member,
  openPhone,
}) => {
  await createApprovedFreeze(gym, member, '2027-01-08', 3);
  server.clock.setNow('2027-01-09T09:00:00Z');
  const phone = await openPhone();
  await phone.signIn(member);

  await phone.tapButton('Entry code');

  await expect(getImage(phone, 'Entry QR code, not valid')).toBeVisible();
  await expect(
    phone.getText('Your membership is frozen until 10 Jan 2027.'),
  ).toBeVisible();
  await phone.expectAccessible();
});

test('a membership that lapses while the code is shown greys it', async ({
  gym,
  member,
  phone,
}) => {
  phone.allowHttpStatus(403);
  await phone.signIn(member);
  await phone.tapButton('Entry code');
  await expect(getImage(phone, 'Entry QR code')).toBeVisible();

  await gym.office.callRoute(membershipOfficeRoutes.cancelMembership, {
    params: {id: member.membershipId},
  });

  await expect(phone.getButton('Documents')).toBeVisible();
  await expect(phone.getText('Your membership was cancelled.')).toBeVisible();
  await expect(getImage(phone, 'Entry QR code, not valid')).toBeVisible();
  await phone.expectAccessible();
});

test('an expired member opens a document from Sign in', async ({
  gym,
  phone,
}) => {
  const member = await gym.createMember({membership: {endDate: '2026-11-30'}});
  await createDocument(gym, member.id, {title: 'Waiver'});
  await phone.submitSignIn(member.credentials);
  await phone.tapButton('View billing and documents');

  await phone.tapButton('Documents');
  await phone.tapButton(/^Waiver/);

  await expect(phone.page.getByTitle('Waiver.pdf')).toBeVisible();
});
