import {classRoutes} from '@chalkspot/core/classes/contract';
import {listScheduleDates} from '@chalkspot/core/classes/rules';
import {getCalendarDate, HOUR_MS} from '@chalkspot/core/time';
import {QueryObserver} from '@tanstack/react-query';
import {isRequestError} from '../../api/errors';
import {createRouteQuery, getRouteKey} from '../../api/routeQueries';
import type {Unsubscribe} from '../../services/unsubscribe';
import {getServerNow} from '../../stores/networkStore';
import {createSerialQueue} from '../../stores/serialQueue';
import type {SessionBase} from '../sessionBase';
import {combineUnsubscribes, subscribeToSyncTriggers} from '../syncTriggers';
import {createScheduleQuery, fetchClasses} from './classQueries';
import {
  createScheduleFilterQuery,
  getFetchedBranchId,
  readScheduleFilter,
} from './scheduleFilter';

/** The day on screen is always refetched, so this only bounds the age of what is read offline. */
const MAX_PREFETCH_AGE_MS = 3 * HOUR_MS;

/** Fetches the strip from its first outdated day on, and caches it one day per query. */
const prefetchSchedule = async (session: SessionBase): Promise<void> => {
  const {api, queryClient, network, snapshot} = session;
  const branchId = getFetchedBranchId(
    snapshot,
    await readScheduleFilter(session),
  );
  const today = getCalendarDate(getServerNow(network), snapshot.gym.timezone);
  const startedAtMs = Date.now();
  const getUpdatedAtMs = (date: string): number =>
    queryClient.getQueryState(createScheduleQuery(api, date, branchId).queryKey)
      ?.dataUpdatedAt ?? 0;

  const stripDates = listScheduleDates(today);
  const firstDate = stripDates.find(
    date => startedAtMs - getUpdatedAtMs(date) > MAX_PREFETCH_AGE_MS,
  );
  if (!firstDate) {
    return;
  }
  const dates = stripDates.filter(date => date >= firstDate);
  const classes = await fetchClasses(api, {
    date: firstDate,
    days: dates.length,
    branchId,
  });
  for (const date of dates) {
    if (getUpdatedAtMs(date) < startedAtMs) {
      queryClient.setQueryData(
        createScheduleQuery(api, date, branchId).queryKey,
        classes.filter(scheduledClass => scheduledClass.date === date),
      );
    }
  }
  await queryClient.prefetchQuery(
    createRouteQuery(api, classRoutes.listCategories, {}),
  );
  queryClient.removeQueries({
    queryKey: getRouteKey(classRoutes.listClasses),
    type: 'inactive',
    predicate: ({queryKey: [, date]}) => String(date) < today,
  });
};

/** Keeps the whole day strip readable offline. */
export const startSchedulePrefetch = (session: SessionBase): Unsubscribe => {
  const runSerially = createSerialQueue();
  const requestPrefetch = (): void => {
    runSerially(() => prefetchSchedule(session)).catch(error => {
      // The next resume or reconnect repeats a failed request.
      if (!isRequestError(error)) {
        session.services.crashReporter.reportError(error);
      }
    });
  };
  const filterObserver = new QueryObserver(session.queryClient, {
    ...createScheduleFilterQuery(session),
    notifyOnChangeProps: ['data'],
  });
  requestPrefetch();
  return combineUnsubscribes([
    filterObserver.subscribe(requestPrefetch),
    subscribeToSyncTriggers(session.network, requestPrefetch),
  ]);
};
