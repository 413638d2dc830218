import {membershipRoutes} from '@chalkspot/core/membership/contract';
import {useSession} from '../contexts/SessionContext';
import {type RouteQueryResult, useRouteQuery} from './routeHooks';

type HomeQuery = Omit<
  RouteQueryResult<typeof membershipRoutes.getMembership>,
  'refetch'
> & {refetch(): Promise<void>};

/** Home's cards each have their own query. The membership's gives the screen its status, and `refetch` reloads them all. */
export const useHomeQuery = (): HomeQuery => {
  const {queryClient} = useSession();
  const query = useRouteQuery(membershipRoutes.getMembership, {});
  return {
    ...query,
    refetch: () =>
      queryClient.refetchQueries({type: 'active'}, {cancelRefetch: false}),
  };
};
