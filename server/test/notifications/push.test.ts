import {authRoutes} from '@chalkspot/core/auth/contract';
import {notificationRoutes} from '@chalkspot/core/notifications/contract';
import {expect} from 'vitest';
import {requestDeviceSync} from '../../src/notifications/notifications';
import {test} from '../support/fixtures';
import {notifyMember, pollMessages, registerDevice} from './support';

const listTitles = messages =>
  messages.map(message => message.notification.title);

test('a waiting poll receives a new notification', async ({server, member}) => {
  await registerDevice(member);
  const poll = pollMessages(member, {waitSeconds: 25});
  await pollMessages(member);

  await notifyMember(server, member);

  expect(await poll).toMatchObject([
    {alert: true, notification: {title: 'Paid'}},
  ]);
});

test('a message is sent again until the device acknowledges it', async ({
  server,
  member,
}) => {
  await registerDevice(member);
  await notifyMember(server, member);
  const messages = await pollMessages(member);

  expect(await pollMessages(member)).toEqual(messages);
  expect(await pollMessages(member, {acknowledged: messages})).toEqual([]);
});

test('skips nothing when transactions commit out of order', async ({
  server,
  member,
}) => {
  await registerDevice(member);
  const transaction = await server.context.database.db
    .startTransaction()
    .execute();
  await notifyMember(server, member, {title: 'First'}, transaction);
  await notifyMember(server, member, {title: 'Second'});
  const earlyMessages = await pollMessages(member);

  await transaction.commit().execute();

  const lateMessages = await pollMessages(member, {
    acknowledged: earlyMessages,
  });
  expect(listTitles([...earlyMessages, ...lateMessages])).toEqual([
    'Second',
    'First',
  ]);
});

test('a preference silences the alert and the Inbox still gets the item', async ({
  server,
  member,
}) => {
  await registerDevice(member);
  await member.callRoute(notificationRoutes.updatePrefs, {
    body: {payments: false},
  });

  await notifyMember(server, member);

  expect(await pollMessages(member)).toMatchObject([{alert: false}]);
  expect(
    (await member.callRoute(notificationRoutes.listNotifications, {query: {}}))
      .items,
  ).toMatchObject([{title: 'Paid', readAt: null}]);
});

test('an urgent notification alerts and is mailed whatever the preferences', async ({
  server,
  member,
}) => {
  await registerDevice(member);
  await member.callRoute(notificationRoutes.updatePrefs, {
    body: {reminders: false},
  });

  await notifyMember(server, member, {
    type: 'reminder',
    title: 'Class moved',
    urgency: 'urgent',
  });

  expect(await pollMessages(member)).toMatchObject([{alert: true}]);
  expect((await server.mailbox.takeMail(member.email)).subject).toBe(
    'Class moved',
  );
});

test('acknowledging one sync request does not delete the next', async ({
  server,
  member,
}) => {
  await registerDevice(member);
  await requestDeviceSync(server.context.database.db, member.id);
  const firstMessages = await pollMessages(member);

  await requestDeviceSync(server.context.database.db, member.id);

  expect(
    await pollMessages(member, {acknowledged: firstMessages}),
  ).toMatchObject([{alert: false, notification: null}]);
});

test('a signed-out device gets no further push', async ({server, member}) => {
  const device = await member.signIn();
  await registerDevice(device);
  await member.callRoute(authRoutes.signOutAllDevices, {});

  await notifyMember(server, member);

  const messages = await server.context.database.db
    .selectFrom('pushMessages')
    .innerJoin('notifications', 'notifications.id', 'notificationId')
    .select('title')
    .where('memberId', '=', member.id)
    .execute();
  expect(messages).toEqual([]);
});

test('the Inbox pages to its first item', async ({server, member}) => {
  const titles = Array.from({length: 35}, (_value, index) => `Item ${index}`);
  for (const title of titles) {
    await notifyMember(server, member, {title});
  }

  const firstPage = await member.callRoute(
    notificationRoutes.listNotifications,
    {query: {}},
  );
  const lastPage = await member.callRoute(
    notificationRoutes.listNotifications,
    {query: {cursor: firstPage.nextCursor}},
  );

  expect(
    [...firstPage.items, ...lastPage.items].map(item => item.title),
  ).toEqual(titles.toReversed());
  expect(lastPage.nextCursor).toBeNull();
});
