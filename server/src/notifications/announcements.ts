import type {
  Announcement,
  AnnouncementContent,
} from '@chalkspot/core/notifications/contract';
import type {GymCaller} from '../auth/callers';
import type {Queryable} from '../database/connection';
import {runWithRecordLock} from '../database/locks';
import {createNotFoundError} from '../http/errors';
import {enqueueJob} from '../jobs/job';
import {deliverAnnouncementJob} from './announcementDelivery';

/** Stores the announcement and, if it is new or its text changed, starts a pass over the gym's members. */
export const saveAnnouncement = (
  db: Queryable,
  {gymId, now}: GymCaller,
  id: string,
  {title, body}: AnnouncementContent,
): Promise<Announcement> =>
  runWithRecordLock(db, id, async transaction => {
    const stored = await transaction
      .selectFrom('announcements')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (stored && stored.gymId !== gymId) {
      throw createNotFoundError('announcement');
    }
    if (stored?.title === title && stored.body === body) {
      return stored;
    }
    await enqueueJob(transaction, deliverAnnouncementJob, {
      announcementId: id,
      delayMs: 0,
    });
    return transaction
      .insertInto('announcements')
      .values({id, gymId, title, body, createdAt: now})
      .onConflict(conflict =>
        conflict.column('id').doUpdateSet({title, body, lastMemberId: null}),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
  });
