import {activityRoutes} from '@chalkspot/core/activity/contract';
import {
  type ActivityTotals,
  mergeReadings,
  type TotalsByDate,
} from '@chalkspot/core/activity/days';
import {type CalendarDate, getLocalDate} from '@chalkspot/core/time';
import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useStore} from 'zustand';
import {invalidateRoutes} from '../api/routeQueries';
import {useSession} from '../contexts/SessionContext';
import {useToast} from '../contexts/ToastContext';
import {useServerNow} from '../contexts/useServerNow';
import {sendActivitySettings} from '../tasks/activity/activitySettings';
import {
  createHealthQuery,
  type HealthState,
} from '../tasks/activity/healthState';
import {useMember} from './profile';
import {type RouteQueryResult, useRouteQuery} from './routeHooks';
import type {Setting} from './setting';

interface Activity {
  /** The stored days give the status, and `refetch` also reads the health store. */
  query: Omit<
    RouteQueryResult<typeof activityRoutes.listActivity>,
    'refetch'
  > & {refetch(): Promise<unknown>};
  today: CalendarDate;
  todayTotals: ActivityTotals | undefined;
  totalsByDate: TotalsByDate;
}

interface StepGoal {
  stepGoal: number;
  isQueued: boolean;
  /** Why the server refused the last change. */
  refusalMessage: string | null;
}

export const useHealthState = (): UseQueryResult<HealthState> =>
  useQuery(createHealthQuery(useSession()));

/** Returns the server's days merged with this phone's readings, so that they are current offline too. */
export const useActivity = (): Activity => {
  const query = useRouteQuery(activityRoutes.listActivity, {query: {}});
  const health = useHealthState();
  const today = getLocalDate(useServerNow());
  const totalsByDate = useMemo(
    () => mergeReadings(query.data?.items ?? [], health.data?.readings ?? []),
    [query.data, health.data],
  );
  return {
    query: {
      ...query,
      refetch: () => Promise.all([query.refetch(), health.refetch()]),
    },
    today,
    todayTotals: totalsByDate.get(today),
    totalsByDate,
  };
};

export const useStepGoal = (): StepGoal => {
  const member = useMember();
  const {upload, refusalMessage = null} =
    useStore(useSession().uploadQueue.items, items =>
      items.find(item => item.upload.kind === 'stepGoal'),
    ) ?? {};
  const isQueued = upload?.kind === 'stepGoal' && refusalMessage === null;
  return {
    stepGoal: isQueued ? upload.stepGoal : member.stepGoal,
    isQueued,
    refusalMessage,
  };
};

export const useLeaderboard = (): RouteQueryResult<
  typeof activityRoutes.getLeaderboard
> => useRouteQuery(activityRoutes.getLeaderboard, {});

export const useLeaderboardOptIn = (): Setting<boolean> => {
  const session = useSession();
  const member = useMember();
  const mutation = useMutation({
    mutationFn: (leaderboardOptIn: boolean) =>
      sendActivitySettings(session, {leaderboardOptIn}),
    onError: useToast().showErrorToast,
    onSettled: () => {
      invalidateRoutes(session.queryClient, [activityRoutes.getLeaderboard]);
    },
  });
  return {
    value: mutation.isPending ? mutation.variables : member.leaderboardOptIn,
    isSaving: mutation.isPending,
    onChange: mutation.mutate,
  };
};
