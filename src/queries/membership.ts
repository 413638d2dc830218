import {classRoutes} from '@chalkspot/core/classes/contract';
import {
  type Membership,
  membershipRoutes,
} from '@chalkspot/core/membership/contract';
import {isLapsedStatus} from '@chalkspot/core/membership/status';
import {createRouteQuery} from '../api/routeQueries';
import {useSession} from '../contexts/SessionContext';
import {
  type RouteMutationResult,
  type RouteQueryResult,
  useRouteMutation,
  useRouteQuery,
} from './routeHooks';

export const useMembershipQuery = (): RouteQueryResult<
  typeof membershipRoutes.getMembership
> => useRouteQuery(membershipRoutes.getMembership, {});

/** Undefined only for a lapsed member who has never had a membership. */
export const useMembership = (): Membership | undefined => {
  const {snapshot, isTemporary} = useSession();
  return (
    useRouteQuery(membershipRoutes.getMembership, {}, {enabled: !isTemporary})
      .data ?? snapshot.membership
  );
};

/** True when the member may only read their billing and documents. */
export const useIsLapsed = (): boolean => {
  const membership = useMembership();
  return !membership || isLapsedStatus(membership.status);
};

export const useRequestFreeze = (): RouteMutationResult<
  typeof membershipRoutes.requestFreeze
> =>
  useRouteMutation(membershipRoutes.requestFreeze, {
    invalidates: [membershipRoutes.getMembership],
  });

/** Also refetches classes, since the server releases the bookings after the end date. */
export const useCancelAutoRenew = (): RouteMutationResult<
  typeof membershipRoutes.cancelAutoRenew
> => {
  const {api, queryClient} = useSession();
  const {queryKey} = createRouteQuery(api, membershipRoutes.getMembership, {});
  return useRouteMutation(membershipRoutes.cancelAutoRenew, {
    invalidates: [
      membershipRoutes.getMembership,
      ...Object.values(classRoutes),
    ],
    onSuccess: membership => queryClient.setQueryData(queryKey, membership),
  });
};
