import {gymRoutes} from '@chalkspot/core/gyms/contract';
import {membershipRoutes} from '@chalkspot/core/membership/contract';
import {isLapsedStatus} from '@chalkspot/core/membership/status';
import {notificationRoutes} from '@chalkspot/core/notifications/contract';
import {QueryObserver} from '@tanstack/react-query';
import type {ApiClient} from '../../api/client';
import {createRouteQuery, type RouteQuery} from '../../api/routeQueries';
import type {ScheduledNotification} from '../../services/push';
import type {Unsubscribe} from '../../services/unsubscribe';
import {createSerialQueue} from '../../stores/serialQueue';
import type {SessionBase} from '../sessionBase';
import {combineUnsubscribes, subscribeToResume} from '../syncTriggers';
import {type CachedQuery, createUpcomingBookingsQuery} from './classQueries';
import {planReminders, REMINDER_ID_PREFIX} from './reminderPlan';

type SourceQueries = {
  gym: RouteQuery<typeof gymRoutes.getGym>;
  membership: RouteQuery<typeof membershipRoutes.getMembership>;
  prefs: RouteQuery<typeof notificationRoutes.getPrefs>;
  bookings: ReturnType<typeof createUpcomingBookingsQuery>;
};

const createSourceQueries = (api: ApiClient): SourceQueries => ({
  gym: createRouteQuery(api, gymRoutes.getGym, {}),
  membership: createRouteQuery(api, membershipRoutes.getMembership, {}),
  prefs: createRouteQuery(api, notificationRoutes.getPrefs, {}),
  bookings: createUpcomingBookingsQuery(api),
});

const listSourceQueries = (api: ApiClient): CachedQuery<unknown>[] =>
  Object.values(createSourceQueries(api));

/** Returns undefined while the cache lacks the bookings or the preferences. */
const planFromCache = (
  session: SessionBase,
): ScheduledNotification[] | undefined => {
  const {api, queryClient, snapshot} = session;
  const queries = createSourceQueries(api);
  const membership = queryClient.getQueryData(queries.membership.queryKey);
  // The server has released a lapsed member's seats, and refuses to list them.
  if (membership && isLapsedStatus(membership.status)) {
    return [];
  }
  const gym = queryClient.getQueryData(queries.gym.queryKey) ?? snapshot.gym;
  const bookings = queryClient.getQueryData(queries.bookings.queryKey);
  const prefs = queryClient.getQueryData(queries.prefs.queryKey);
  return bookings && prefs && planReminders(session, gym, bookings, prefs);
};

/** Makes the scheduled reminders match the cache. It schedules nothing once `isSignedIn` is false. */
const reconcileReminders = async (
  session: SessionBase,
  isSignedIn: () => boolean,
): Promise<void> => {
  const {push} = session;
  const scheduledIds = await push.listScheduledIds();
  const reminders = planFromCache(session);
  if (!reminders) {
    return;
  }
  const plannedIds = new Set(reminders.map(({id}) => id));
  await Promise.all(
    scheduledIds
      .filter(id => id.startsWith(REMINDER_ID_PREFIX) && !plannedIds.has(id))
      .map(id => push.cancelScheduled(id)),
  );
  for (const reminder of reminders) {
    if (isSignedIn()) {
      await push.schedule(reminder);
    }
  }
};

/** Refetches what reminders depend on and reconciles them once, for a background fetch. */
export const refreshReminders = async (
  session: SessionBase,
  isSignedIn: () => boolean,
): Promise<void> => {
  await Promise.all(
    listSourceQueries(session.api).map(query =>
      session.queryClient.prefetchQuery({...query, staleTime: 0}),
    ),
  );
  await reconcileReminders(session, isSignedIn);
};

/** Reconciles after each change, and on resume, since iOS triggers do not follow a change of zone. */
export const startReminders = (session: SessionBase): Unsubscribe => {
  const {api, queryClient, network, services} = session;
  const runSerially = createSerialQueue();
  let isRunning = true;
  const requestReconcile = (): void => {
    runSerially(() => reconcileReminders(session, () => isRunning)).catch(
      services.crashReporter.reportError,
    );
  };
  requestReconcile();
  return combineUnsubscribes([
    ...listSourceQueries(api).map(query =>
      new QueryObserver(queryClient, {
        ...query,
        notifyOnChangeProps: ['data'],
      }).subscribe(requestReconcile),
    ),
    subscribeToResume(requestReconcile),
    network.subscribe((state, previousState) => {
      if (state.clockOffsetMs !== previousState.clockOffsetMs) {
        requestReconcile();
      }
    }),
    () => {
      isRunning = false;
    },
  ]);
};
