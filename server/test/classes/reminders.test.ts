import {notificationRoutes} from '@chalkspot/core/notifications/contract';
import {expect} from 'vitest';
import {createFullClass} from '../../../dev/harness/classes';
import {createDueRemindersJob} from '../../src/classes/jobs';
import {test} from '../support/fixtures';
import {
  listInbox,
  listInboxTitles,
  listPushMessages,
  registerDevice,
} from './support';

const runJobAt = (server, now) => {
  server.clock.setNow(now);
  return createDueRemindersJob.run(server.context);
};

test('writes one Inbox item, without an alert', async ({server, gym}) => {
  const {seatHolder} = await createFullClass(gym);
  await registerDevice(seatHolder);

  await runJobAt(server, '2027-01-07T16:00:00Z');
  await runJobAt(server, '2027-01-07T16:01:00Z');

  expect(await listPushMessages(seatHolder)).toMatchObject([
    {alert: false, notification: {title: 'Coming up: Spin 45'}},
  ]);
});

test('is due at 15:00 UTC for 18:00 in Berlin after the clocks change', async ({
  server,
  gym,
}) => {
  server.clock.setNow('2027-03-27T09:00:00Z');
  const {seatHolder} = await createFullClass(gym, {
    startsAt: '2027-03-29T18:00:00+02:00',
  });

  await runJobAt(server, '2027-03-29T14:59:00Z');
  await runJobAt(server, '2027-03-29T15:00:00Z');

  expect(await listInbox(seatHolder)).toMatchObject([
    {
      createdAt: '2027-03-29T15:00:00.000Z',
      body: 'Spin 45 starts on Mon 29 Mar 18:00 at Riverside.',
    },
  ]);
});

test('follows the lead time even when alerts are off', async ({
  server,
  gym,
}) => {
  const {seatHolder} = await createFullClass(gym);
  await seatHolder.callRoute(notificationRoutes.updatePrefs, {
    body: {reminders: false, reminderLeadMin: 120},
  });

  await runJobAt(server, '2027-01-07T15:00:00Z');

  expect(await listInboxTitles(seatHolder)).toEqual(['Coming up: Spin 45']);
});

test('skips a cancelled booking', async ({server, gym}) => {
  const spin = await createFullClass(gym);
  await spin.cancelAs(spin.seatHolder);

  await runJobAt(server, '2027-01-07T16:00:00Z');

  expect(await listInbox(spin.seatHolder)).toEqual([]);
});

test('skips the waitlist', async ({server, gym, member}) => {
  await (await createFullClass(gym)).bookAs(member);

  await runJobAt(server, '2027-01-07T16:00:00Z');

  expect(await listInbox(member)).toEqual([]);
});
