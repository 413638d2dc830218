import {createTestClass} from '../../dev/harness/classes';
import {createTestGym} from '../../dev/harness/testGym';
import {expect, test} from '../support/fixtures';
import {openSchedule} from './support';

test('says plainly that the last spot was lost', async ({
  gym,
  member,
  phone,
}) => {
  const spin = await createTestClass(gym, {capacity: 1});
  const otherMember = await gym.createMember();
  await openSchedule(phone, member);
  await phone.page.route('**/booking', async route => {
    await spin.bookAs(otherMember);
    await route.continue();
  });

  await phone.tapButton('Book');

  await expect(
    phone.getAlert(
      'Someone just took the last spot. You’re on the waitlist at position 1.',
    ),
  ).toBeVisible();
});

test('remembers the branch and category after a restart', async ({
  gym,
  member,
  phone,
}) => {
  const branchId = await gym.createBranch('Harbour');
  await createTestClass(gym, {branchId});
  await createTestClass(gym, {category: 'Yoga', name: 'Riverside Yoga'});
  await createTestClass(gym, {
    category: 'Yoga',
    name: 'Harbour Yoga',
    branchId,
  });
  await openSchedule(phone, member);
  await phone.tapButton('Branch: All branches');
  await phone.expectAccessible();
  await phone.tapChip('Harbour');
  await phone.tapChip('Yoga');

  await phone.restartApp();
  await phone.tapTab('Classes');

  await expect(phone.getButton(/45 min/)).toHaveText([
    /Harbour Yoga.*Not in your plan/,
  ]);
});

test('a day that was never opened is readable offline', async ({
  gym,
  member,
  phone,
}) => {
  await createTestClass(gym, {
    startsAt: '2027-01-21T06:00:00Z',
    description: 'Hills and sprints.',
  });
  const prefetchEnd = phone.page.waitForResponse('**/classes/categories');
  await phone.signIn(member);
  await prefetchEnd;
  await phone.setControls({isOffline: true});
  await phone.restartApp();

  await phone.tapTab('Classes');
  await phone.tapChip('Thursday 21 January');

  await expect(phone.getButton('Book')).toBeDisabled();
  await expect(
    phone.getText(/^You're offline · Last updated/).last(),
  ).toBeVisible();
  await phone.tapButton(/Spin 45/);
  await expect(phone.getText('Hills and sprints.')).toBeVisible();
  await expect(phone.getText("You're offline")).toBeVisible();
  await phone.expectAccessible();
});

test('a Los Angeles phone shows a Melbourne class in gym time', async ({
  server,
  openPhone,
}) => {
  const gym = await createTestGym(server, {timezone: 'Australia/Melbourne'});
  await createTestClass(gym, {startsAt: '2027-01-10T19:30:00Z'});
  const phone = await openPhone({timezoneId: 'America/Los_Angeles'});
  await openSchedule(phone, await gym.createMember());

  await phone.tapChip('Monday 11 January');

  await expect(phone.getText('Times are in gym time (GMT+11)')).toBeVisible();
  await phone.tapButton(/06:30.*Spin 45/);
  await expect(
    phone.getText('Monday 11 January, 06:30–07:15 gym time'),
  ).toBeVisible();
});
