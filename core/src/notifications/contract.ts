import {z} from 'zod';
import {defineRoute} from '../contract/route';
import {
  createPageSchema,
  createRequiredTextSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from '../contract/schemas';

export const MAX_POLL_WAIT_SECONDS = 25;
export const MAX_MESSAGES_PER_POLL = 100;
export const REMINDER_LEAD_MINUTES = [30, 60, 120] as const;

const notificationSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  type: z.enum(['reminder', 'payment', 'announcement']),
  title: z.string(),
  body: z.string(),
  link: z.string().nullable(),
  readAt: instantSchema.nullable(),
  createdAt: instantSchema,
});

const editablePrefsSchema = z.object({
  reminders: z.boolean(),
  payments: z.boolean(),
  announcements: z.boolean(),
  reminderLeadMin: z.literal(REMINDER_LEAD_MINUTES),
});

const notificationPrefsSchema = editablePrefsSchema.extend({
  memberId: idSchema,
});

const pushMessageSchema = z.object({
  id: idSchema.describe(
    'Send this in acknowledgedIds once the message is handled.',
  ),
  alert: z.boolean().describe('Whether the device shows the notification.'),
  notification: notificationSchema
    .nullable()
    .describe('Null when the device should only reload its data.'),
});

const deviceTokenSchema = z.object({
  token: createRequiredTextSchema(200),
  platform: createRequiredTextSchema(20),
});

const announcementContentSchema = z.object({
  title: createRequiredTextSchema(200),
  body: createRequiredTextSchema(4000),
});

const announcementSchema = announcementContentSchema.extend({
  id: idSchema,
  createdAt: instantSchema,
  deliveredAt: instantSchema
    .nullable()
    .describe('Null until every member has the Inbox item.'),
});

export type AnnouncementContent = z.infer<typeof announcementContentSchema>;
export type Announcement = z.infer<typeof announcementSchema>;
export type Notification = z.infer<typeof notificationSchema>;
export type NotificationPrefs = z.infer<typeof notificationPrefsSchema>;
export type EditableNotificationPrefs = z.infer<typeof editablePrefsSchema>;
export type PushMessage = z.infer<typeof pushMessageSchema>;
export type DeviceToken = z.infer<typeof deviceTokenSchema>;

export const notificationRoutes = {
  listNotifications: defineRoute({
    method: 'GET',
    path: '/notifications',
    summary: 'The Inbox, newest first',
    access: 'activeMember',
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
  }),
  getUnreadCount: defineRoute({
    method: 'GET',
    path: '/notifications/unread-count',
    summary: 'The number of unread Inbox items',
    access: 'activeMember',
    response: z.object({unreadCount: z.int()}),
  }),
  markRead: defineRoute({
    method: 'POST',
    path: '/notifications/:id/read',
    summary: 'Marks one Inbox item as read',
    access: 'activeMember',
    params: idParamsSchema,
  }),
  markAllRead: defineRoute({
    method: 'POST',
    path: '/notifications/read-all',
    summary: 'Marks every Inbox item as read',
    access: 'activeMember',
    query: z.object({
      newestId: idSchema
        .optional()
        .describe('Items that arrived after this one stay unread.'),
    }),
  }),
  getPrefs: defineRoute({
    method: 'GET',
    path: '/notification-prefs',
    summary: 'The member’s notification preferences',
    access: 'activeMember',
    response: notificationPrefsSchema,
  }),
  updatePrefs: defineRoute({
    method: 'PATCH',
    path: '/notification-prefs',
    summary: 'Changes the given notification preferences',
    access: 'activeMember',
    body: editablePrefsSchema.partial(),
    response: notificationPrefsSchema,
  }),
  registerDevice: defineRoute({
    method: 'POST',
    path: '/devices',
    summary: 'Registers this sign-in’s device for push',
    access: 'activeMember',
    body: deviceTokenSchema,
  }),
  pollPush: defineRoute({
    method: 'POST',
    path: '/push/poll',
    summary: 'Acknowledges messages and waits for this device’s next ones',
    access: 'activeMember',
    body: z.object({
      acknowledgedIds: z.array(idSchema).max(MAX_MESSAGES_PER_POLL),
      waitSeconds: z.int().min(0).max(MAX_POLL_WAIT_SECONDS),
    }),
    response: z.object({messages: z.array(pushMessageSchema)}),
  }),
};

export const notificationOfficeRoutes = {
  putAnnouncement: defineRoute({
    method: 'PUT',
    path: '/office/announcements/:id',
    summary:
      'Sends an announcement once; a changed text corrects the Inbox items',
    access: 'office',
    params: idParamsSchema,
    body: announcementContentSchema,
    response: announcementSchema,
  }),
};
