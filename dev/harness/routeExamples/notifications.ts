import {randomUUID} from 'node:crypto';
import {
  notificationOfficeRoutes,
  notificationRoutes,
} from '@chalkspot/core/notifications/contract';
import {putInvoice} from '../billing';
import {defineEmptyExample, defineExample, type Scenario} from './example';

/** Sends an invoice, and returns the id of its Inbox item. */
const createNotification = async ({
  office,
  member,
  today,
}: Scenario): Promise<string> => {
  await putInvoice(office, member.id, {date: today});
  const {items} = await member.callRoute(notificationRoutes.listNotifications, {
    query: {},
  });
  return items[0]?.id ?? '';
};

export const notificationExamples = [
  defineEmptyExample(notificationRoutes.listNotifications, createNotification),
  defineEmptyExample(notificationRoutes.getUnreadCount, createNotification),
  defineExample(notificationRoutes.markRead, async scenario => ({
    params: {id: await createNotification(scenario)},
  })),
  defineExample(notificationRoutes.markAllRead, async scenario => ({
    query: {newestId: await createNotification(scenario)},
  })),
  defineEmptyExample(notificationRoutes.getPrefs),
  defineExample(notificationRoutes.updatePrefs, async () => ({
    body: {announcements: false, reminderLeadMin: 30 as const},
  })),
  defineExample(notificationRoutes.registerDevice, async () => ({
    body: {token: 'device-token', platform: 'android'},
  })),
  defineExample(notificationRoutes.pollPush, async () => ({
    body: {acknowledgedIds: [], waitSeconds: 0},
  })),
  defineExample(notificationOfficeRoutes.putAnnouncement, async () => ({
    params: {id: randomUUID()},
    body: {title: 'Sauna closed on Friday', body: 'It reopens at 16:00.'},
  })),
];
