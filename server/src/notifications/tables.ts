import type {
  DeviceToken,
  Notification,
  NotificationPrefs,
} from '@chalkspot/core/notifications/contract';
import type {Generated, GeneratedAlways} from 'kysely';
import type {InstantColumn} from '../database/columns';

export interface NotificationTables {
  announcements: {
    id: string;
    gymId: string;
    title: string;
    body: string;
    createdAt: InstantColumn;
    lastMemberId: string | null;
    deliveredAt: InstantColumn | null;
  };
  notifications: {
    id: Generated<string>;
    sequenceNumber: GeneratedAlways<number>;
    memberId: string;
    type: Notification['type'];
    title: string;
    body: string;
    link: string | null;
    announcementId: string | null;
    readAt: InstantColumn | null;
    createdAt: InstantColumn;
  };
  notificationPrefs: NotificationPrefs;
  devices: DeviceToken & {authSessionId: string; memberId: string};
  pushMessages: {
    id: Generated<string>;
    authSessionId: string;
    notificationId: string | null;
    alert: boolean;
  };
}
