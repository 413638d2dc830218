import {randomUUID} from 'node:crypto';
import {expect, vi} from 'vitest';
import {putAnnouncement} from '../../../dev/harness/notifications';
import {
  ANNOUNCEMENT_BATCH_SIZE,
  deliverAnnouncementJob,
} from '../../src/notifications/announcementDelivery';
import {insertMembers} from '../support/bulkMembers';
import {test} from '../support/fixtures';
import {listInbox, pollMessages, registerDevice} from './support';

const runDeliveryJob = (server, {id}) =>
  deliverAnnouncementJob.run(server.context, {announcementId: id, delayMs: 0});

/** Sends an announcement and delivers its first batch, whether or not the worker already has. */
const sendAnnouncement = async (server, gym, fields) => {
  const announcement = await putAnnouncement(gym.office, fields);
  await runDeliveryJob(server, announcement);
  return announcement;
};

test('an announcement alerts the member', async ({server, gym, member}) => {
  await registerDevice(member);

  await sendAnnouncement(server, gym, {title: 'New racks'});

  expect(await pollMessages(member)).toMatchObject([
    {alert: true, notification: {type: 'announcement', title: 'New racks'}},
  ]);
});

test('a repeated PUT sends nothing twice', async ({server, gym, member}) => {
  const fields = {id: randomUUID()};

  await Promise.all([1, 2, 3].map(() => sendAnnouncement(server, gym, fields)));

  expect(await listInbox(member)).toHaveLength(1);
});

test('a changed text corrects the Inbox item without a second push', async ({
  server,
  gym,
  member,
}) => {
  const {id} = await sendAnnouncement(server, gym);
  await registerDevice(member);

  await sendAnnouncement(server, gym, {id, title: 'Sauna closed on Monday'});

  expect(await listInbox(member)).toMatchObject([
    {title: 'Sauna closed on Monday'},
  ]);
  expect(await pollMessages(member)).toEqual([]);
});

test('a correction does not reach a member who joined after delivery', async ({
  server,
  gym,
}) => {
  const {id} = await sendAnnouncement(server, gym);
  const newMember = await gym.createMember();

  await sendAnnouncement(server, gym, {id, title: 'Sauna closed on Monday'});

  expect(await listInbox(newMember)).toEqual([]);
});

test('a lapsed member gets no announcement', async ({server, gym, member}) => {
  await member.putMembership({endDate: '2026-06-30'});

  await sendAnnouncement(server, gym);

  await member.putMembership();
  expect(await listInbox(member)).toEqual([]);
});

test('another gym’s members get no announcement', async ({
  server,
  otherGym,
  member,
}) => {
  await sendAnnouncement(server, otherGym);

  expect(await listInbox(member)).toEqual([]);
});

test('another gym’s announcement answers 404', async ({gym, otherGym}) => {
  const {id} = await putAnnouncement(gym.office);

  await expect(putAnnouncement(otherGym.office, {id})).rejects.toMatchObject({
    status: 404,
  });
});

test('every member of a large gym gets one item, even when a job runs twice', async ({
  server,
  gym,
}) => {
  const memberIds = await insertMembers(
    server,
    gym,
    ANNOUNCEMENT_BATCH_SIZE * 3,
  );

  const announcement = await sendAnnouncement(server, gym);
  await vi.waitUntil(
    async () => (await putAnnouncement(gym.office, announcement)).deliveredAt,
    {timeout: 20_000},
  );

  const items = await server.context.database.db
    .selectFrom('notifications')
    .select('memberId')
    .where('announcementId', '=', announcement.id)
    .execute();
  expect(items.map(item => item.memberId).sort()).toEqual(memberIds.sort());
});
