import {
  type Membership,
  membershipRoutes,
} from '@chalkspot/core/membership/contract';
import {isLapsedStatus} from '@chalkspot/core/membership/status';
import {useSession} from '../contexts/SessionContext';
import {useRouteQuery} from './routeHooks';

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
