import {createFullClass} from '../../dev/harness/classes';
import {expect, test} from '../support/fixtures';
import {openUpcoming} from './support';

const expectReminderCount = (phone, count) =>
  expect.poll(() => phone.listScheduledNotifications()).toHaveLength(count);

test('asks again when the deadline passes while the sheet is open', async ({
  server,
  gym,
  phone,
}) => {
  server.clock.setNow('2027-01-07T14:55:00Z');
  const {seatHolder} = await createFullClass(gym);
  await openUpcoming(phone, seatHolder);
  await phone.tapButton('Cancel');
  const sheet = phone.getSheet('Cancel this booking?');
  await expect(sheet).toContainText('Free to cancel until Thu 16:00');
  server.clock.setNow('2027-01-07T15:00:01Z');
  phone.allowHttpStatus(409);

  await phone.tapButton('Cancel booking');

  await expect(sheet).toContainText('Free cancellation ended at 16:00.');
  await phone.expectAccessible();
  await phone.tapButton('Cancel booking');
  await expect(phone.getAlert('marked as a late cancel')).toBeVisible();
});

test('asks again when the member is promoted while the sheet is open', async ({
  gym,
  member,
  phone,
}) => {
  const spin = await createFullClass(gym);
  await spin.bookAs(member);
  await openUpcoming(phone, member);
  await phone.tapButton('Leave waitlist');
  await spin.cancelAs(spin.seatHolder);
  phone.allowHttpStatus(409);

  await phone.tapButton(
    'Leave waitlist',
    phone.getSheet('Leave the waitlist?'),
  );

  await expect(phone.getSheet('Cancel this booking?')).toContainText(
    'You just got a spot',
  );
  await phone.tapButton('Keep my spot');
  await expect(phone.getButton(/Spin 45.*Booked/)).toBeVisible();
});

test('cancelling removes the reminder here and on a second phone', async ({
  gym,
  phone,
  openPhone,
}) => {
  const {seatHolder} = await createFullClass(gym);
  const secondPhone = await openPhone();
  const firstPoll = secondPhone.page.waitForRequest('**/push/poll');
  await secondPhone.signIn(seatHolder);
  await firstPoll;
  await openUpcoming(phone, seatHolder);
  await expectReminderCount(phone, 1);
  await expectReminderCount(secondPhone, 1);

  await phone.tapButton('Cancel');
  await phone.tapButton('Cancel booking');

  await expect(phone.getText('Nothing booked')).toBeVisible();
  await expectReminderCount(phone, 0);
  await expectReminderCount(secondPhone, 0);
});

test('a tap on the reminder opens the booking', async ({
  server,
  gym,
  phone,
}) => {
  const {seatHolder} = await createFullClass(gym);
  await phone.signIn(seatHolder);
  await expectReminderCount(phone, 1);
  phone.allowHttpStatus(401);

  server.clock.setNow('2027-01-07T16:05:00Z');
  await phone.page.clock.setSystemTime(server.clock.getNow());
  await phone.tap(phone.getNotificationBanners());

  await expect(phone.getText('Today, 18:00–18:45')).toBeVisible();
  await expect(phone.getHeading('History')).toBeVisible();
  await phone.expectAccessible();
});

test('Add to calendar shares an .ics file', async ({gym, phone}) => {
  const {seatHolder} = await createFullClass(gym);
  await openUpcoming(phone, seatHolder);
  await expect(phone.getButton('Add to calendar')).toBeVisible();
  await phone.expectAccessible();

  await phone.tapButton('Add to calendar');

  const {fileName, content} = await phone.saveSharedFile();
  expect(fileName).toBe('class-2027-01-07.ics');
  expect(content.toString()).toContain('DTSTART:20270107T170000Z');
});
