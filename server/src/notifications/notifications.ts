import type {Notification} from '@chalkspot/core/notifications/contract';
import {sql} from 'kysely';
import type {Queryable} from '../database/connection';

export interface NewNotification extends Pick<
  Notification,
  'type' | 'title' | 'body' | 'link'
> {
  /** `silent` never alerts, `normal` follows the member's preferences, `urgent` always alerts and is mailed. */
  urgency: 'silent' | 'normal' | 'urgent';
  announcementId?: string;
}

/** Writes an Inbox item for each of `memberIds` and pushes it when the transaction commits. */
export const notifyMembers = async (
  db: Queryable,
  memberIds: string[],
  {type, title, body, link, urgency, announcementId}: NewNotification,
  now: Date,
): Promise<void> => {
  await sql`SELECT create_notifications(${memberIds}, ${type}, ${title}, ${body}, ${link}, ${urgency}, ${now}, ${announcementId ?? null})`.execute(
    db,
  );
};

/** Makes the member's devices reload their data, without an Inbox item. */
export const requestDeviceSync = async (
  db: Queryable,
  memberId: string,
  exceptAuthSessionId: string | null = null,
): Promise<void> => {
  await sql`SELECT request_device_sync(${memberId}, ${exceptAuthSessionId})`.execute(
    db,
  );
};
