import type {Page} from '@chalkspot/core/contract/schemas';
import {
  type EditableNotificationPrefs,
  type Notification,
  notificationRoutes,
} from '@chalkspot/core/notifications/contract';
import {type InfiniteData, useQuery} from '@tanstack/react-query';
import {createRouteQuery, getPagedRouteKey} from '../api/routeQueries';
import {useSession} from '../contexts/SessionContext';
import type {NotificationRestriction} from '../services/push';
import {getServerNow} from '../stores/networkStore';
import {INBOX_ROUTES} from '../tasks/queryRefresh';
import type {SessionBase} from '../tasks/sessionBase';
import {
  type PagedRouteQueryResult,
  type RouteMutationResult,
  type RouteQueryResult,
  usePagedRouteQuery,
  useRouteMutation,
  useRouteQuery,
} from './routeHooks';
import type {Setting} from './setting';

type Routes = typeof notificationRoutes;

const INBOX_INPUT = {query: {}};

export const useInbox = (): PagedRouteQueryResult<
  Routes['listNotifications']
> => usePagedRouteQuery(notificationRoutes.listNotifications, INBOX_INPUT);

export const useUnreadCount = (): number =>
  useRouteQuery(notificationRoutes.getUnreadCount, {}).data?.unreadCount ?? 0;

/** Shows a read mark without waiting for every loaded page to be refetched. */
const markCachedItemsRead = (
  {queryClient, network}: SessionBase,
  isMarked: (item: Notification) => boolean,
): void => {
  const readAt = getServerNow(network).toISOString();
  const markPage = (page: Page<Notification>): Page<Notification> => ({
    ...page,
    items: page.items.map(item =>
      item.readAt === null && isMarked(item) ? {...item, readAt} : item,
    ),
  });
  queryClient.setQueryData<InfiniteData<Page<Notification>>>(
    getPagedRouteKey(notificationRoutes.listNotifications, INBOX_INPUT),
    data => data && {...data, pages: data.pages.map(markPage)},
  );
};

export const useMarkRead = (): RouteMutationResult<Routes['markRead']> => {
  const session = useSession();
  return useRouteMutation(notificationRoutes.markRead, {
    invalidates: INBOX_ROUTES,
    onSuccess: (_response, {params}) =>
      markCachedItemsRead(session, item => item.id === params.id),
  });
};

export const useMarkAllRead = (): RouteMutationResult<
  Routes['markAllRead']
> => {
  const session = useSession();
  return useRouteMutation(notificationRoutes.markAllRead, {
    invalidates: INBOX_ROUTES,
    onSuccess: () => markCachedItemsRead(session, () => true),
  });
};

export const useNotificationPrefs = (): RouteQueryResult<Routes['getPrefs']> =>
  useRouteQuery(notificationRoutes.getPrefs, {});

export const useNotificationPref = <
  Name extends keyof EditableNotificationPrefs,
>(
  prefs: EditableNotificationPrefs,
  name: Name,
): Setting<EditableNotificationPrefs[Name]> => {
  const {api, queryClient} = useSession();
  const mutation = useRouteMutation(notificationRoutes.updatePrefs, {
    invalidates: [notificationRoutes.getPrefs],
    // The response may lack a concurrent change of another preference.
    onSuccess: (_response, {body}) =>
      queryClient.setQueryData(
        createRouteQuery(api, notificationRoutes.getPrefs, {}).queryKey,
        cachedPrefs => cachedPrefs && {...cachedPrefs, ...body},
      ),
  });
  const shownPrefs = mutation.isPending
    ? {...prefs, ...mutation.variables.body}
    : prefs;
  return {
    value: shownPrefs[name],
    isSaving: mutation.isPending,
    onChange: value => mutation.mutate({body: {[name]: value}}),
  };
};

/** Like every query, this is read again on resume, when the member returns from Settings. */
export const useNotificationRestriction =
  (): NotificationRestriction | null => {
    const {notifier} = useSession().services;
    const query = useQuery({
      queryKey: ['notificationRestriction'],
      queryFn: () => notifier.getRestriction(),
      staleTime: 0,
      meta: {isPersisted: false},
    });
    return query.data ?? null;
  };
