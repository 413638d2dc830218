import {setTimeout} from 'node:timers/promises';
import {buildLink} from '@chalkspot/core/links';
import type {Announcement} from '@chalkspot/core/notifications/contract';
import {type CalendarDate, getCalendarDate} from '@chalkspot/core/time';
import {sql} from 'kysely';
import type {Queryable} from '../database/connection';
import {runWithRecordLock} from '../database/locks';
import {enqueueJob, type Job} from '../jobs/job';
import {notifyMembers} from './notifications';

export const ANNOUNCEMENT_BATCH_SIZE = 200;

/** Every open app sends requests after a push. This delay between batches spreads them out. */
const BATCH_DELAY_MS = 300;

interface BatchMember {
  id: string;
  isLapsed: boolean;
}

const listNextMembers = (
  db: Queryable,
  gymId: string,
  lastMemberId: string | null,
  today: CalendarDate,
): Promise<BatchMember[]> =>
  db
    .selectFrom('members')
    .select([
      'id',
      sql<boolean>`NOT EXISTS (SELECT FROM list_valid_terms(members.id, ${today}))`.as(
        'isLapsed',
      ),
    ])
    .where('gymId', '=', gymId)
    .$if(lastMemberId !== null, query => query.where('id', '>', lastMemberId))
    .orderBy('id')
    .limit(ANNOUNCEMENT_BATCH_SIZE)
    .execute();

/** Rewrites the Inbox items that `members` already have, and returns the members who have none. */
const updateExistingItems = async (
  db: Queryable,
  {id, title, body}: Announcement,
  members: BatchMember[],
): Promise<BatchMember[]> => {
  const items = await db
    .updateTable('notifications')
    .set({title, body})
    .where('announcementId', '=', id)
    .where(sql<boolean>`member_id = ANY(${members.map(member => member.id)})`)
    .returning('memberId')
    .execute();
  const notifiedIds = new Set(items.map(item => item.memberId));
  return members.filter(member => !notifiedIds.has(member.id));
};

/** Handles the members after `lastMemberId` and advances it. Resolves to whether that was the last batch. */
const deliverNextBatch = async (
  transaction: Queryable,
  announcementId: string,
  now: Date,
): Promise<boolean> => {
  const announcement = await transaction
    .selectFrom('announcements')
    .innerJoin('gyms', 'gyms.id', 'gymId')
    .selectAll('announcements')
    .select('timezone')
    .where('announcements.id', '=', announcementId)
    .executeTakeFirstOrThrow();
  const {gymId, title, body, lastMemberId, deliveredAt} = announcement;
  const today = getCalendarDate(now, announcement.timezone);
  const members = await listNextMembers(
    transaction,
    gymId,
    lastMemberId,
    today,
  );
  const unnotifiedMembers = await updateExistingItems(
    transaction,
    announcement,
    members,
  );
  // A correction after delivery must not reach members who joined since.
  if (deliveredAt === null) {
    await notifyMembers(
      transaction,
      unnotifiedMembers
        .filter(member => !member.isLapsed)
        .map(member => member.id),
      {
        type: 'announcement',
        title,
        body,
        link: buildLink('inbox'),
        urgency: 'normal',
        announcementId,
      },
      now,
    );
  }
  const isLastBatch = members.length < ANNOUNCEMENT_BATCH_SIZE;
  await transaction
    .updateTable('announcements')
    .set({
      lastMemberId: members.at(-1)?.id ?? lastMemberId,
      deliveredAt: deliveredAt ?? (isLastBatch ? now : null),
    })
    .where('id', '=', announcementId)
    .execute();
  return isLastBatch;
};

/** A batch, its progress and the next job commit together, so a repeated run sends nothing twice. */
export const deliverAnnouncementJob: Job<{
  announcementId: string;
  delayMs: number;
}> = {
  name: 'deliverAnnouncement',
  run: async ({database: {db}, clock}, {announcementId, delayMs}) => {
    await setTimeout(delayMs);
    await runWithRecordLock(db, announcementId, async transaction => {
      const isLastBatch = await deliverNextBatch(
        transaction,
        announcementId,
        clock.getNow(),
      );
      if (!isLastBatch) {
        await enqueueJob(transaction, deliverAnnouncementJob, {
          announcementId,
          delayMs: BATCH_DELAY_MS,
        });
      }
    });
  },
};
