import type {Page} from '@chalkspot/core/contract/schemas';
import type {Notification} from '@chalkspot/core/notifications/contract';
import {z} from 'zod';
import type {Queryable} from '../database/connection';
import {buildPage, decodeCursor, PAGE_SIZE} from '../http/paging';

export const listNotifications = async (
  db: Queryable,
  memberId: string,
  cursor: string | undefined,
): Promise<Page<Notification>> => {
  const beforeSequenceNumber =
    decodeCursor(cursor, z.int()) ?? Number.MAX_SAFE_INTEGER;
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
