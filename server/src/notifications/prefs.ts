import type {
  EditableNotificationPrefs,
  NotificationPrefs,
} from '@chalkspot/core/notifications/contract';
import type {MemberCaller} from '../auth/callers';
import type {Queryable} from '../database/connection';
import {requestDeviceSync} from './notifications';

export const getNotificationPrefs = (
  db: Queryable,
  memberId: string,
): Promise<NotificationPrefs> =>
  db
    .selectFrom('notificationPrefs')
    .selectAll()
    .where('memberId', '=', memberId)
    .executeTakeFirstOrThrow();

export const updateNotificationPrefs = (
  db: Queryable,
  {memberId, authSessionId}: MemberCaller,
  changes: Partial<EditableNotificationPrefs>,
): Promise<NotificationPrefs> =>
  db.transaction().execute(async transaction => {
    const prefs = await transaction
      .updateTable('notificationPrefs')
      // memberId keeps the SET list valid when `changes` is empty.
      .set({...changes, memberId})
      .where('memberId', '=', memberId)
      .returningAll()
      .executeTakeFirstOrThrow();
    await requestDeviceSync(transaction, memberId, authSessionId);
    return prefs;
  });
