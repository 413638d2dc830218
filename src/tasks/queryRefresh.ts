import {buildLink} from '@chalkspot/core/links';
import {
  notificationRoutes,
  type PushMessage,
} from '@chalkspot/core/notifications/contract';
import {invalidateQueries, invalidateRoutes} from '../api/routeQueries';
import type {Unsubscribe} from '../services/unsubscribe';
import type {SessionBase} from './sessionBase';
import {combineUnsubscribes, subscribeToSyncTriggers} from './syncTriggers';

export const INBOX_ROUTES = [
  notificationRoutes.listNotifications,
  notificationRoutes.getUnreadCount,
];

/** An announcement reaches every open app of a gym, and changes only the Inbox. */
const isAnnouncement = ({notification}: PushMessage): boolean =>
  notification?.link === buildLink('inbox');

/** Refetches the observed queries on resume, on reconnect and after each push. */
export const startQueryRefresh = ({
  queryClient,
  network,
  push,
}: SessionBase): Unsubscribe => {
  const refreshQueries = (): Promise<void> => invalidateQueries(queryClient);
  return combineUnsubscribes([
    subscribeToSyncTriggers(network, refreshQueries),
    push.onMessage(messages =>
      messages.every(isAnnouncement)
        ? invalidateRoutes(queryClient, INBOX_ROUTES)
        : refreshQueries(),
    ),
  ]);
};
