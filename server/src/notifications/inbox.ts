import type {Page} from '@chalkspot/core/contract/schemas';
import type {Notification} from '@chalkspot/core/notifications/contract';
import type {MemberCaller} from '../auth/callers';
import type {Queryable} from '../database/connection';
import {createNotFoundError} from '../http/errors';
import {buildPage, decodeSequenceCursor, PAGE_SIZE} from '../http/paging';
import {requestDeviceSync} from './notifications';

export const listNotifications = async (
  db: Queryable,
  memberId: string,
  cursor: string | undefined,
): Promise<Page<Notification>> => {
  const beforeSequenceNumber = decodeSequenceCursor(cursor);
  const rows = await db
    .selectFrom('notifications')
    .selectAll()
    .where('memberId', '=', memberId)
    .where('sequenceNumber', '<', beforeSequenceNumber)
    .orderBy('sequenceNumber', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return buildPage(rows, row => row.sequenceNumber);
};

export const countUnreadNotifications = (
  db: Queryable,
  memberId: string,
): Promise<{unreadCount: number}> =>
  db
    .selectFrom('notifications')
    .select(builder => builder.fn.countAll<number>().as('unreadCount'))
    .where('memberId', '=', memberId)
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();

const getSequenceNumber = async (
  db: Queryable,
  memberId: string,
  notificationId: string,
): Promise<number> => {
  const {sequenceNumber} = await db
    .selectFrom('notifications')
    .select('sequenceNumber')
    .where('id', '=', notificationId)
    .where('memberId', '=', memberId)
    .executeTakeFirstOrThrow(() => createNotFoundError('message'));
  return sequenceNumber;
};

/** Marks an inclusive range of sequence numbers as read, and syncs the member's other devices. */
const markRangeRead = (
  db: Queryable,
  {memberId, authSessionId, now}: MemberCaller,
  minSequenceNumber: number,
  maxSequenceNumber: number,
): Promise<void> =>
  db.transaction().execute(async transaction => {
    const {numUpdatedRows} = await transaction
      .updateTable('notifications')
      .set({readAt: now})
      .where('memberId', '=', memberId)
      .where('readAt', 'is', null)
      .where('sequenceNumber', '>=', minSequenceNumber)
      .where('sequenceNumber', '<=', maxSequenceNumber)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) {
      await requestDeviceSync(transaction, memberId, authSessionId);
    }
  });

export const markNotificationRead = async (
  db: Queryable,
  caller: MemberCaller,
  notificationId: string,
): Promise<void> => {
  const sequenceNumber = await getSequenceNumber(
    db,
    caller.memberId,
    notificationId,
  );
  await markRangeRead(db, caller, sequenceNumber, sequenceNumber);
};

export const markAllNotificationsRead = async (
  db: Queryable,
  caller: MemberCaller,
  newestId: string | undefined,
): Promise<void> => {
  const maxSequenceNumber = newestId
    ? await getSequenceNumber(db, caller.memberId, newestId)
    : Number.MAX_SAFE_INTEGER;
  await markRangeRead(db, caller, 0, maxSequenceNumber);
};
