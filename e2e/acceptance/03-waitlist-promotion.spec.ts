import {createFullClass} from '../../dev/harness/classes';
import {openSchedule, openUpcoming} from '../classes/support';
import {expect, test} from '../support/fixtures';

test('check 3: a cancel books the first on the waitlist and pushes to them', async ({
  gym,
  member,
  phone,
  openPhone,
}) => {
  const {seatHolder} = await createFullClass(gym);
  const seatHolderPhone = await openPhone();
  await openUpcoming(seatHolderPhone, seatHolder);
  await openSchedule(phone, member);

  await phone.tapButton('Join waitlist');
  await expect(phone.getButton(/Spin 45.*Waitlisted Position 1/)).toBeVisible();
  await seatHolderPhone.tapButton('Cancel');
  await seatHolderPhone.tapButton('Cancel booking');

  const banner = phone.getNotificationBanners();
  await expect(banner).toContainText('You’re in: Spin 45');
  await expect(phone.getButton(/Spin 45.*Booked/)).toBeVisible();
  await phone.tap(banner);
  await expect(phone.getText('Got a spot from the waitlist')).toBeVisible();
  await expect
    .poll(() => phone.listScheduledNotifications())
    .toMatchObject([{title: 'Coming up: Spin 45'}]);
});
