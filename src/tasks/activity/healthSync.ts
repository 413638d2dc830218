import {activityRoutes} from '@chalkspot/core/activity/contract';
import {
  type HealthReading,
  listChangedDays,
} from '@chalkspot/core/activity/days';
import {MINUTE_MS} from '@chalkspot/core/time';
import {QueryObserver} from '@tanstack/react-query';
import {createRouteQuery, invalidateRoutes} from '../../api/routeQueries';
import type {Unsubscribe} from '../../services/unsubscribe';
import {isOffline} from '../../stores/networkStore';
import {createSerialQueue} from '../../stores/serialQueue';
import type {SessionBase} from '../sessionBase';
import {createHealthQuery} from './healthState';

const READ_INTERVAL_MS = 2 * MINUTE_MS;

/** A day that fails to upload still differs after the next read, so it needs no queue. */
const uploadChangedDays = async (
  {api, queryClient, services}: SessionBase,
  readings: HealthReading[],
): Promise<void> => {
  const storedQuery = createRouteQuery(api, activityRoutes.listActivity, {
    query: {},
  });
  await queryClient.prefetchQuery({...storedQuery, staleTime: Infinity});
  const storedDays = queryClient.getQueryData(storedQuery.queryKey)?.items;
  if (!storedDays) {
    return;
  }
  const results = await Promise.allSettled(
    listChangedDays(storedDays, readings).map(({date, ...totals}) =>
      api.callRoute(activityRoutes.putActivity, {
        params: {date},
        body: {...totals, source: services.health.source},
      }),
    ),
  );
  if (results.some(result => result.status === 'fulfilled')) {
    await invalidateRoutes(queryClient, [
      activityRoutes.listActivity,
      activityRoutes.getLeaderboard,
    ]);
  }
};

/** Reads the health store periodically and with every refresh of the queries, and uploads what changed. */
export const startHealthSync = (session: SessionBase): Unsubscribe => {
  const runSerially = createSerialQueue();
  const observer = new QueryObserver(session.queryClient, {
    ...createHealthQuery(session),
    refetchInterval: READ_INTERVAL_MS,
    notifyOnChangeProps: ['isFetching'],
  });
  const uploadLatestReadings = async (): Promise<void> => {
    const readings = observer.getCurrentResult().data?.readings ?? [];
    if (readings.length > 0 && !isOffline(session.network.getState())) {
      await uploadChangedDays(session, readings);
    }
  };
  return observer.subscribe(({isSuccess, isFetching}) => {
    if (isSuccess && !isFetching) {
      runSerially(uploadLatestReadings).catch(
        session.services.crashReporter.reportError,
      );
    }
  });
};
