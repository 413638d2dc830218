import {MEMBERSHIP_LAPSED_CODE} from '@chalkspot/core/membership/status';
import {getRetryDelayMs} from '../../api/backoff';
import {ApiError, describeError, isRequestError} from '../../api/errors';
import type {Unsubscribe} from '../../services/unsubscribe';
import type {QueueItem} from '../../stores/uploadQueue';
import {getUploadKey, type Upload} from '../../stores/uploads';
import type {MemberSession} from '../memberSession';
import {combineUnsubscribes, subscribeToSyncTriggers} from '../syncTriggers';
import {sendUpload} from './sendUpload';

const RETRYABLE_CLIENT_STATUS_CODES = [401, 408, 429];

const isPermanentRefusal = (error: unknown): boolean =>
  error instanceof ApiError &&
  error.statusCode < 500 &&
  !RETRYABLE_CLIENT_STATUS_CODES.includes(error.statusCode) &&
  error.code !== MEMBERSHIP_LAPSED_CODE;

const isWaiting = (item: QueueItem): boolean => item.refusalMessage === null;

/** Runs `send` under the queue's send lock, and resolves to whether it succeeded. */
const attemptSend = (
  {uploadQueue, services}: MemberSession,
  send: () => Promise<void>,
): Promise<boolean> =>
  uploadQueue.runWithSendLock(send).then(
    () => true,
    error => {
      if (!isRequestError(error)) {
        services.crashReporter.reportError(error);
      }
      return false;
    },
  );

const sendItem = async (
  session: MemberSession,
  item: QueueItem,
): Promise<void> => {
  try {
    await sendUpload(session, item.upload);
    await session.uploadQueue.removeItem(item);
  } catch (error) {
    if (!isPermanentRefusal(error)) {
      throw error;
    }
    await session.uploadQueue.setRefusal(
      item,
      describeError(error, session.i18n.t),
    );
  }
};

/** Sends the waiting items in order. It stops at the first retryable failure and resolves to false; it never rejects. */
export const flushUploadQueue = (session: MemberSession): Promise<boolean> =>
  attemptSend(session, async () => {
    const findNextItem = (): QueueItem | undefined =>
      session.uploadQueue.items.getState().find(isWaiting);
    for (let item = findNextItem(); item; item = findNextItem()) {
      await sendItem(session, item);
    }
  });

/** Queues `upload`, or sends it at once when the disk is full. Resolves to false if neither worked. */
export const submitUpload = async (
  session: MemberSession,
  upload: Upload,
): Promise<boolean> => {
  const {uploadQueue} = session;
  if (await uploadQueue.addUpload(upload)) {
    return true;
  }
  const sendDirectly = async (): Promise<void> => {
    const parkedItem = uploadQueue.items
      .getState()
      .find(item => item.key === getUploadKey(upload));
    await sendUpload(session, upload);
    if (parkedItem) {
      await uploadQueue.removeItem(parkedItem);
    }
  };
  return (
    (await flushUploadQueue(session)) && attemptSend(session, sendDirectly)
  );
};

/** Resumes every parked item, since a workout may depend on a parked exercise. */
export const retryParkedUploads = async ({
  uploadQueue,
}: MemberSession): Promise<void> => {
  for (const item of uploadQueue.items.getState()) {
    if (!isWaiting(item)) {
      await uploadQueue.setRefusal(item, null);
    }
  }
};

/** Flushes the queue now, for each new item, on resume and on reconnect, and retries with back-off. */
export const startUploader = (session: MemberSession): Unsubscribe => {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  const flushWithRetry = async (): Promise<void> => {
    const isFlushed = await flushUploadQueue(session);
    clearTimeout(retryTimer);
    failureCount = isFlushed ? 0 : failureCount + 1;
    if (!isFlushed && !isStopped) {
      retryTimer = setTimeout(flushWithRetry, getRetryDelayMs(failureCount));
    }
  };

  flushWithRetry();
  return combineUnsubscribes([
    subscribeToSyncTriggers(session.network, flushWithRetry),
    session.uploadQueue.items.subscribe((items, previousItems) => {
      if (
        items.some(item => isWaiting(item) && !previousItems.includes(item))
      ) {
        flushWithRetry();
      }
    }),
    () => {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  ]);
};
