import {createAttendedClass, createTestClass} from '../../dev/harness/classes';
import {expect, test} from '../support/fixtures';
import {openSchedule} from './support';

const expectBookedInTaps = async (phone, tapCount) => {
  await expect(phone.getAlert('You’re booked for Spin 45')).toBeVisible();
  expect(phone.tapCount).toBe(tapCount);
};

test('the usual class books in 1 tap', async ({server, gym, member, phone}) => {
  for (const startsAt of ['2026-12-29T17:00:00Z', '2027-01-05T17:00:00Z']) {
    await createAttendedClass(server, gym, member, {startsAt});
  }
  await createTestClass(gym, {startsAt: '2027-01-12T17:00:00Z'});
  await phone.signIn(member);
  await expect(phone.getText('Your usual · 10 spots left')).toBeVisible();
  await phone.expectAccessible();

  await phone.tapButton('Book');

  await expectBookedInTaps(phone, 1);
  await expect(phone.getText('Next class, in 5 days')).toBeVisible();
});

test('a class today books in 2 taps, wherever the tab was left', async ({
  gym,
  member,
  phone,
}) => {
  await createTestClass(gym);
  const yoga = await createTestClass(gym, {
    name: 'Power Yoga',
    startsAt: '2027-01-09T09:00:00Z',
  });
  await yoga.bookAs(member);
  await openSchedule(phone, member);
  await phone.tapChip('Tomorrow');
  await phone.tapTab('My bookings');
  await phone.tapButton(/Power Yoga/);
  await phone.tapTab('Home');
  phone.tapCount = 0;

  await phone.tapTab('Classes');
  await phone.tapButton('Book');

  await expectBookedInTaps(phone, 2);
});

test('a class on another day books in 3 taps', async ({gym, member, phone}) => {
  await createTestClass(gym, {startsAt: '2027-01-20T17:00:00Z'});
  await phone.signIn(member);

  await phone.tapButton(/Find a class/);
  await phone.tapChip('Wednesday 20 January');
  await phone.tapButton('Book');

  await expectBookedInTaps(phone, 3);
});
