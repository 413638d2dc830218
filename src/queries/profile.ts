import {type Member, profileRoutes} from '@chalkspot/core/profile/contract';
import {useSession} from '../contexts/SessionContext';
import {useRouteQuery} from './routeHooks';

export const useMember = (): Member => {
  const {snapshot} = useSession();
  return useRouteQuery(profileRoutes.getMember, {}).data ?? snapshot.member;
};
