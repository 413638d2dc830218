import {
  MAX_POLL_WAIT_SECONDS,
  notificationRoutes,
  type PushMessage,
} from '@chalkspot/core/notifications/contract';
import {SECOND_MS} from '@chalkspot/core/time';
import {v4 as createUuid} from 'uuid';
import {getRetryDelayMs} from '../api/backoff';
import type {ApiClient} from '../api/client';
import type {Services} from '../services';
import type {PushService} from '../services/push';
import type {Unsubscribe} from '../services/unsubscribe';
import type {NetworkStore} from '../stores/networkStore';
import {combineUnsubscribes, subscribeToSyncTriggers} from './syncTriggers';

const POLL_TIMEOUT_MARGIN_SECONDS = 10;

/** Builds the member's `PushService`: the server's long poll, shown through `services.notifier`. */
export const createPushService = (
  api: ApiClient,
  {notifier, crashReporter}: Services,
  network: NetworkStore,
): PushService => {
  const listeners = new Set<(messages: PushMessage[]) => void>();
  let isDeviceRegistered = false;
  let handledIds: string[] = [];

  const handleMessages = async (messages: PushMessage[]): Promise<void> => {
    // A background fetch and the long poll can both receive a message before either acknowledges it.
    const newMessages = messages.filter(
      message => !handledIds.includes(message.id),
    );
    handledIds = messages.map(message => message.id);
    for (const {alert, notification} of newMessages) {
      if (alert && notification) {
        await notifier
          .showNotification(notification)
          .catch(crashReporter.reportError);
      }
    }
    if (newMessages.length > 0) {
      listeners.forEach(listener => listener(newMessages));
    }
  };

  /** Acknowledges the previous batch, handles the next one and returns its size. */
  const pollOnce = async (
    waitSeconds: number,
    signal?: AbortSignal,
  ): Promise<number> => {
    if (!isDeviceRegistered) {
      await api.callRoute(notificationRoutes.registerDevice, {
        body: {token: createUuid(), platform: notifier.platform},
      });
      isDeviceRegistered = true;
    }
    const {messages} = await api.callRoute(
      notificationRoutes.pollPush,
      {body: {acknowledgedIds: handledIds, waitSeconds}},
      {
        signal,
        timeoutMs: (waitSeconds + POLL_TIMEOUT_MARGIN_SECONDS) * SECOND_MS,
      },
    );
    await handleMessages(messages);
    return messages.length;
  };

  const startLongPoll = (): Unsubscribe => {
    const controller = new AbortController();
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    const pollRepeatedly = (failureCount: number): void => {
      pollOnce(MAX_POLL_WAIT_SECONDS, controller.signal).then(
        () => pollRepeatedly(0),
        () => {
          if (!controller.signal.aborted) {
            retryTimer = setTimeout(
              () => pollRepeatedly(failureCount + 1),
              getRetryDelayMs(failureCount + 1),
            );
          }
        },
      );
    };
    pollRepeatedly(0);
    return () => {
      controller.abort();
      clearTimeout(retryTimer);
    };
  };

  return {
    schedule: notifier.schedule,
    cancelScheduled: notifier.cancelScheduled,
    listScheduledIds: notifier.listScheduledIds,
    register: () => {
      notifier.requestPermission().catch(crashReporter.reportError);
      let stopLongPoll = startLongPoll();
      // A request that was open while the app was suspended or offline may never settle.
      const restartLongPoll = (): void => {
        stopLongPoll();
        stopLongPoll = startLongPoll();
      };
      return combineUnsubscribes([
        subscribeToSyncTriggers(network, restartLongPoll),
        () => stopLongPoll(),
      ]);
    },
    onMessage: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    receivePendingMessages: async () => {
      let messageCount: number;
      do {
        messageCount = await pollOnce(0);
      } while (messageCount > 0);
    },
  };
};
