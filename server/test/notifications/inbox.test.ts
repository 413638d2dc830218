import {notificationRoutes} from '@chalkspot/core/notifications/contract';
import {expect} from 'vitest';
import {TEST_NOW} from '../../../dev/harness/testServer';
import {test} from '../support/fixtures';
import {listInbox, notifyMember, pollMessages, registerDevice} from './support';

const createItem = async (server, member) => {
  await notifyMember(server, member);
  return (await listInbox(member))[0];
};

const markRead = (member, {id}) =>
  member.callRoute(notificationRoutes.markRead, {params: {id}});

const markAllRead = (member, newestId) =>
  member.callRoute(notificationRoutes.markAllRead, {query: {newestId}});

const getUnreadCount = async member =>
  (await member.callRoute(notificationRoutes.getUnreadCount, {})).unreadCount;

test('reading one item leaves the others unread', async ({server, member}) => {
  await createItem(server, member);
  const item = await createItem(server, member);
  await createItem(server, member);

  await markRead(member, item);

  expect((await listInbox(member)).map(({readAt}) => readAt)).toEqual([
    null,
    TEST_NOW,
    null,
  ]);
  expect(await getUnreadCount(member)).toBe(2);
});

test('reading an item again keeps the first time', async ({server, member}) => {
  const item = await createItem(server, member);
  await markRead(member, item);
  server.clock.advanceBy(60_000);

  await markRead(member, item);

  expect(await listInbox(member)).toMatchObject([{readAt: TEST_NOW}]);
});

test('Mark all read spares an item that the member has not seen', async ({
  server,
  member,
}) => {
  await createItem(server, member);
  const newestSeenItem = await createItem(server, member);
  await createItem(server, member);

  await markAllRead(member, newestSeenItem.id);

  expect((await listInbox(member)).map(({readAt}) => readAt)).toEqual([
    null,
    TEST_NOW,
    TEST_NOW,
  ]);
});

test('Mark all read changes only the member’s own Inbox', async ({
  server,
  gym,
  member,
}) => {
  const otherMember = await gym.createMember();
  await createItem(server, otherMember);
  await createItem(server, member);

  await markAllRead(member);

  expect(await getUnreadCount(member)).toBe(0);
  expect(await getUnreadCount(otherMember)).toBe(1);
});

test('another member’s item answers 404', async ({server, gym, member}) => {
  const item = await createItem(server, await gym.createMember());

  await expect(markRead(member, item)).rejects.toMatchObject({status: 404});
});

test('reading an item updates the member’s other phone', async ({
  server,
  member,
}) => {
  const item = await createItem(server, member);
  const otherDevice = await member.signIn();
  await registerDevice(otherDevice);

  await markRead(member, item);

  expect(await pollMessages(otherDevice)).toMatchObject([{notification: null}]);
});
