import {invalidateQueries} from '../api/routeQueries';
import type {Unsubscribe} from '../services/unsubscribe';
import type {SessionBase} from './sessionBase';
import {combineUnsubscribes, subscribeToSyncTriggers} from './syncTriggers';

/** Refetches the observed queries on resume, on reconnect and after each push. */
export const startQueryRefresh = ({
  queryClient,
  network,
  push,
}: SessionBase): Unsubscribe => {
  const refreshQueries = (): Promise<void> => invalidateQueries(queryClient);
  return combineUnsubscribes([
    subscribeToSyncTriggers(network, refreshQueries),
    push.onMessage(refreshQueries),
  ]);
};
