import type {Page} from '@chalkspot/core/contract/schemas';
import type {NewReview, Review} from '@chalkspot/core/reviews/contract';
import type {MemberCaller} from '../auth/callers';
import {findBookingStatus} from '../classes/bookings';
import {getClass} from '../classes/schedule';
import type {Queryable} from '../database/connection';
import {HttpError} from '../http/errors';
import {buildPage, decodeSequenceCursor, PAGE_SIZE} from '../http/paging';

const assertAttended = async (
  db: Queryable,
  caller: MemberCaller,
  sessionId: string,
): Promise<void> => {
  const session = await getClass(db, caller, sessionId);
  const status = await findBookingStatus(db, caller.memberId, session.id);
  if (status !== 'attended') {
    throw new HttpError(
      409,
      'not_attended',
      'You can only review a class that you attended.',
    );
  }
};

/** Returns the member's review of the class, or today's review of the gym. */
const getStoredReview = (
  db: Queryable,
  {memberId, today}: MemberCaller,
  sessionId: string | null,
): Promise<Review> => {
  const reviews = db
    .selectFrom('reviews')
    .selectAll()
    .where('memberId', '=', memberId);
  const query = sessionId
    ? reviews.where('sessionId', '=', sessionId)
    : reviews.where('sessionId', 'is', null).where('createdDate', '=', today);
  return query.executeTakeFirstOrThrow();
};

/** Sending the same review again returns the stored one. A different one answers 409. */
export const createReview = async (
  db: Queryable,
  caller: MemberCaller,
  {sessionId = null, rating, text: typedText}: NewReview,
): Promise<Review> => {
  if (sessionId) {
    await assertAttended(db, caller, sessionId);
  }
  const text = typedText || null;
  await db
    .insertInto('reviews')
    .values({
      gymId: caller.gymId,
      memberId: caller.memberId,
      sessionId,
      rating,
      text,
      createdAt: caller.now,
      createdDate: caller.today,
    })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const review = await getStoredReview(db, caller, sessionId);
  if (review.rating !== rating || review.text !== text) {
    throw new HttpError(
      409,
      'already_reviewed',
      sessionId
        ? 'You’ve already reviewed this class.'
        : 'You’ve already reviewed the gym today.',
    );
  }
  return review;
};

export const listReviews = async (
  db: Queryable,
  gymId: string,
  cursor: string | undefined,
): Promise<Page<Review>> => {
  const rows = await db
    .selectFrom('reviews')
    .selectAll()
    .where('gymId', '=', gymId)
    .where('sequenceNumber', '<', decodeSequenceCursor(cursor))
    .orderBy('sequenceNumber', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return buildPage(rows, row => row.sequenceNumber);
};
