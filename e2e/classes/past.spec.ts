import {addCalendarDays} from '@chalkspot/core/time';
import {createAttendedClass, createTestClass} from '../../dev/harness/classes';
import {expect, test} from '../support/fixtures';
import {openPast} from './support';

test.beforeEach(async ({server, gym, member}) => {
  await createAttendedClass(server, gym, member, {
    startsAt: '2027-01-05T17:00:00Z',
  });
});

test('with nothing upcoming, Past lists 5 January before 1 January', async ({
  server,
  gym,
  member,
  phone,
}) => {
  await createAttendedClass(server, gym, member, {
    startsAt: '2027-01-01T17:00:00Z',
  });

  await openPast(phone, member);

  await expect(phone.getButton(/Spin 45/)).toHaveText([/^Tue5/, /^Fri1/]);
  await expect(phone.getText('2 attended')).toBeVisible();
  await phone.expectAccessible();
});

test('Past refreshes after a restart', async ({gym, member, phone}) => {
  await openPast(phone, member);
  await expect(phone.getButton(/Spin 45/)).toHaveCount(1);
  await phone.restartApp();
  const spin = await createTestClass(gym);
  await spin.bookAs(member);
  await spin.cancelAs(member);

  for (const tabName of ['Classes', 'My bookings', 'Past']) {
    await phone.tapTab(tabName);
  }

  await expect(phone.getButton(/Spin 45/)).toHaveCount(2);
});

test('a status filter hides the other bookings', async ({member, phone}) => {
  await openPast(phone, member);

  await phone.tapChip('No-show');

  await expect(phone.getText('No bookings match')).toBeVisible();
});

test('scrolls to the very first booking', async ({
  server,
  gym,
  member,
  phone,
}) => {
  for (let index = 0; index < 32; index += 1) {
    const startsAt = `${addCalendarDays('2026-11-01', index)}T17:00:00Z`;
    await createAttendedClass(server, gym, member, {
      startsAt,
      name: `Visit ${index + 1}`,
    });
  }
  await openPast(phone, member);
  await phone.getButton(/Spin 45/).hover();

  await expect
    .poll(async () => {
      await phone.page.mouse.wheel(0, 3000);
      return phone.getButton(/Visit 1 ·/).count();
    })
    .toBe(1);
});

test('a review shows as the rating on its row', async ({member, phone}) => {
  await openPast(phone, member);
  await phone.tapButton('Review');
  await phone.tapChip('4 stars');
  await phone.getField('Your review (optional)').fill('Great playlist');
  await phone.expectAccessible();

  await phone.tapButton('Send review');

  await expect(
    phone.getButton(/Spin 45.*You rated this 4 out of 5/),
  ).toBeVisible();
  await expect(phone.getButton('Review')).toHaveCount(0);
});

test('Book again books the next time that the class runs', async ({
  gym,
  member,
  phone,
}) => {
  await createTestClass(gym, {startsAt: '2027-01-08T06:00:00Z'});
  await openPast(phone, member);

  await phone.tapButton(/Spin 45/);
  await phone.tapButton('Book again');
  await expect(phone.getSheet('Book Spin 45 again')).toContainText(
    'Tomorrow, 07:00–07:45',
  );
  await phone.expectAccessible();
  await phone.tapButton('Book');

  await phone.tapButton('Back');
  await phone.tapTab('Upcoming');
  await expect(phone.getButton(/Spin 45 · 07:00.*Booked/)).toBeVisible();
});
