import {
  idSchema,
  instantSchema,
  type Page,
} from '@chalkspot/core/contract/schemas';
import type {
  CancelledRenewal,
  FreezeRequestQuery,
  OfficeFreezeRequest,
} from '@chalkspot/core/membership/contract';
import {type Expression, type NotNull, sql} from 'kysely';
import {z} from 'zod';
import type {Queryable} from '../database/connection';
import {buildPage, decodeCursor, PAGE_SIZE} from '../http/paging';
import {FREEZE_COLUMNS} from './memberships';

const memberNameColumn =
  sql<string>`(SELECT name FROM members WHERE members.id = member_id)`.as(
    'memberName',
  );

/** Matches the rows that follow `cursor` in descending order of `instantColumn` and id. */
const buildCursorFilter = (
  instantColumn: string,
  cursor: string | undefined,
): Expression<boolean> => {
  const lastKey = decodeCursor(cursor, z.tuple([instantSchema, idSchema]));
  return lastKey
    ? sql`(${sql.ref(instantColumn)}, id) < (${sql.join(lastKey)})`
    : sql`true`;
};

export const listFreezeRequests = async (
  db: Queryable,
  gymId: string,
  {status, cursor}: FreezeRequestQuery,
): Promise<Page<OfficeFreezeRequest>> => {
  let query = db
    .selectFrom('freezeRequests')
    .select([...FREEZE_COLUMNS, 'createdAt', memberNameColumn])
    .where('gymId', '=', gymId)
    .where(buildCursorFilter('createdAt', cursor))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1);
  if (status) {
    query = query.where('status', '=', status);
  }
  return buildPage(await query.execute(), row => [row.createdAt, row.id]);
};

export const listCancelledRenewals = async (
  db: Queryable,
  gymId: string,
  cursor: string | undefined,
): Promise<Page<CancelledRenewal>> => {
  const rows = await db
    .selectFrom('memberships')
    .select([
      'id as membershipId',
      'memberId',
      memberNameColumn,
      'planName',
      'endDate',
      'autoRenewCancelledAt',
    ])
    .where('gymId', '=', gymId)
    .where('autoRenewCancelledAt', 'is not', null)
    .where(buildCursorFilter('autoRenewCancelledAt', cursor))
    .orderBy('autoRenewCancelledAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1)
    .$narrowType<{autoRenewCancelledAt: NotNull}>()
    .execute();
  return buildPage(rows, row => [row.autoRenewCancelledAt, row.membershipId]);
};
