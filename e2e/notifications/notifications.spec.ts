import {notificationRoutes} from '@chalkspot/core/notifications/contract';
import {putAnnouncement} from '../../dev/harness/notifications';
import {expect, test} from '../support/fixtures';
import {openNotificationSettings} from './support';

test('an announcement’s alert opens the Inbox', async ({
  gym,
  member,
  phone,
}) => {
  await Promise.all([
    phone.page.waitForRequest('**/push/poll'),
    phone.signIn(member),
  ]);

  await putAnnouncement(gym.office, {title: 'New racks'});

  await phone.tap(phone.getNotificationBanners());
  await expect(phone.getButton(/^New racks.*Unread$/)).toBeVisible();
});

test('reading one item and then all lowers the unread count', async ({
  gym,
  member,
  phone,
}) => {
  for (const title of ['New racks', 'Sauna closed', 'Guest day']) {
    await putAnnouncement(gym.office, {title});
  }
  await expect
    .poll(() => member.callRoute(notificationRoutes.getUnreadCount, {}))
    .toEqual({unreadCount: 3});
  await phone.signIn(member);
  await phone.tapButton('Inbox, 3 unread');

  await phone.tapButton(/^New racks/);
  await expect(phone.getText('2 unread')).toBeVisible();
  await phone.tapButton('Mark all read');

  await expect(phone.getText('All read')).toBeVisible();
  await expect(phone.getText('Unread')).toHaveCount(0);
});

test('the reminder lead time is saved', async ({member, phone}) => {
  await openNotificationSettings(phone, member);

  await phone.page.getByLabel('Remind me').selectOption('2 hours before');

  await expect
    .poll(() => member.callRoute(notificationRoutes.getPrefs, {}))
    .toMatchObject({reminderLeadMin: 120});
});

test('the warning about blocked notifications clears after a visit to Settings', async ({
  member,
  phone,
}) => {
  await phone.setControls({notificationPermission: 'blocked'});
  await openNotificationSettings(phone, member);
  const warning = phone.getText(/^Your phone blocks notifications/);
  await expect(warning).toBeVisible();
  await phone.expectAccessible();

  await phone.tapButton('Allow notifications');
  await phone.tapButton('Allow');

  await expect(warning).toBeHidden();
});
