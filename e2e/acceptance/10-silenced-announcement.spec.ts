import {notificationRoutes} from '@chalkspot/core/notifications/contract';
import {putAnnouncement} from '../../dev/harness/notifications';
import {openNotificationSettings} from '../notifications/support';
import {expect, test} from '../support/fixtures';

test('check 10: with announcements off, no push shows and the Inbox item is unread', async ({
  gym,
  member,
  phone,
}) => {
  await openNotificationSettings(phone, member);
  await phone.tap(phone.page.getByRole('switch', {name: 'Announcements'}));
  await expect
    .poll(() => member.callRoute(notificationRoutes.getPrefs, {}))
    .toMatchObject({announcements: false});
  await phone.tapTab('Home');

  await putAnnouncement(gym.office, {title: 'New racks'});

  await phone.tapButton('Inbox, 1 unread');
  await expect(phone.getButton(/^New racks.*Unread$/)).toBeVisible();
  // A retrying assertion would pass once a banner had timed out.
  expect(await phone.getNotificationBanners().count()).toBe(0);
  await phone.expectAccessible();
});
