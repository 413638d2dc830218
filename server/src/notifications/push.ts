import {once} from 'node:events';
import {
  type DeviceToken,
  MAX_MESSAGES_PER_POLL,
  type PushMessage,
} from '@chalkspot/core/notifications/contract';
import {SECOND_MS} from '@chalkspot/core/time';
import type {MemberCaller} from '../auth/callers';
import type {Queryable} from '../database/connection';
import type {PushListener} from './pushListener';

interface PollRequest {
  acknowledgedIds: string[];
  waitSeconds: number;
}

export const registerDevice = async (
  db: Queryable,
  {authSessionId}: MemberCaller,
  {token, platform}: DeviceToken,
): Promise<void> => {
  await db
    .insertInto('devices')
    .columns(['authSessionId', 'memberId', 'token', 'platform'])
    // Selecting the locked session inserts nothing if it is being signed out.
    .expression(builder =>
      builder
        .selectFrom('authSessions')
        .select([
          'id',
          'memberId',
          builder.val(token).as('token'),
          builder.val(platform).as('platform'),
        ])
        .where('id', '=', authSessionId)
        .forKeyShare(),
    )
    .onConflict(conflict =>
      conflict.column('authSessionId').doUpdateSet({token, platform}),
    )
    .execute();
};

const listPushMessages = async (
  db: Queryable,
  authSessionId: string,
): Promise<PushMessage[]> => {
  const messages = await db
    .selectFrom('pushMessages')
    .leftJoin(
      'notifications',
      'notifications.id',
      'pushMessages.notificationId',
    )
    .select(['pushMessages.id', 'alert', 'notificationId'])
    .where('authSessionId', '=', authSessionId)
    .orderBy('notifications.sequenceNumber')
    .limit(MAX_MESSAGES_PER_POLL)
    .execute();
  const notificationIds = messages.flatMap(
    message => message.notificationId ?? [],
  );
  const notifications =
    notificationIds.length > 0
      ? await db
          .selectFrom('notifications')
          .selectAll()
          .where('id', 'in', notificationIds)
          .execute()
      : [];
  return messages.map(({id, alert, notificationId}) => ({
    id,
    alert,
    notification:
      notifications.find(notification => notification.id === notificationId) ??
      null,
  }));
};

/** Deletes the acknowledged messages and returns the rest, waiting up to `waitSeconds` if there are none. */
export const pollPushMessages = async (
  db: Queryable,
  listener: PushListener,
  authSessionId: string,
  {acknowledgedIds, waitSeconds}: PollRequest,
): Promise<PushMessage[]> => {
  if (acknowledgedIds.length > 0) {
    await db
      .deleteFrom('pushMessages')
      .where('authSessionId', '=', authSessionId)
      .where('id', 'in', acknowledgedIds)
      .execute();
  }
  // Subscribe before reading, so that a message committed in between still ends the wait.
  const wait = new AbortController();
  const waitEnded = once(wait.signal, 'abort');
  const unsubscribe = listener.subscribe(authSessionId, () => wait.abort());
  const timeout = setTimeout(() => wait.abort(), waitSeconds * SECOND_MS);
  try {
    const messages = await listPushMessages(db, authSessionId);
    if (messages.length > 0 || waitSeconds === 0) {
      return messages;
    }
    await waitEnded;
    return await listPushMessages(db, authSessionId);
  } finally {
    clearTimeout(timeout);
    unsubscribe();
  }
};
