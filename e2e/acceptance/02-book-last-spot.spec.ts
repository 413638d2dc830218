import {createTestClass} from '../../dev/harness/classes';
import {openSchedule} from '../classes/support';
import {expect, test} from '../support/fixtures';

test('check 2: booking the last spot shows under Upcoming and leaves 0 spots', async ({
  gym,
  member,
  phone,
}) => {
  const spin = await createTestClass(gym, {
    capacity: 2,
    description: 'Hills and sprints.',
  });
  await spin.bookAs(await gym.createMember());
  await openSchedule(phone, member);
  await expect(phone.getText('1 spot left')).toBeVisible();
  await phone.expectAccessible();

  await phone.tapButton('Book');

  await expect(phone.getText('0 spots left')).toBeVisible();
  await phone.tapButton(/Spin 45/);
  await expect(phone.getText('0 spots left of 2')).toBeVisible();
  await phone.tapButton('Back');
  await phone.tapTab('My bookings');
  await expect(phone.getButton(/Spin 45 · 18:00.*Booked/)).toBeVisible();
});
