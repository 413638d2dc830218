import {type Member, profileRoutes} from '@chalkspot/core/profile/contract';
import {createRouteQuery} from '../../api/routeQueries';
import type {SessionBase} from '../sessionBase';

type ActivitySettings = Pick<Member, 'stepGoal' | 'leaderboardOptIn'>;

export const sendActivitySettings = async (
  {api, queryClient}: SessionBase,
  changes: Partial<ActivitySettings>,
): Promise<void> => {
  const member = await api.callRoute(profileRoutes.updateMember, {
    body: changes,
  });
  const {queryKey} = createRouteQuery(api, profileRoutes.getMember, {});
  // A fetch that started before the change would restore the old values.
  await queryClient.cancelQueries({queryKey});
  queryClient.setQueryData(queryKey, member);
};
