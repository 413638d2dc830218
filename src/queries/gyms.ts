import {type Gym, gymRoutes} from '@chalkspot/core/gyms/contract';
import {HOUR_MS} from '@chalkspot/core/time';
import {useSession} from '../contexts/SessionContext';
import {useRouteQuery} from './routeHooks';

/** List rows call this hook, so a long `staleTime` keeps each new row from refetching. */
export const useGym = (): Gym => {
  const {snapshot} = useSession();
  return (
    useRouteQuery(gymRoutes.getGym, {}, {staleTime: HOUR_MS}).data ??
    snapshot.gym
  );
};
