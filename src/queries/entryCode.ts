import {membershipRoutes} from '@chalkspot/core/membership/contract';
import {
  ENTRY_CODE_VALIDITY_MS,
  entryRoutes,
  MEMBERSHIP_FROZEN_CODE,
} from '@chalkspot/core/membership/entryContract';
import {SECOND_MS} from '@chalkspot/core/time';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {hasErrorCode} from '../api/errors';
import {getRouteKey, invalidateRoutes} from '../api/routeQueries';
import {useIsOffline} from '../contexts/RuntimeContext';
import {useSession} from '../contexts/SessionContext';
import type {MemberSession} from '../tasks/memberSession';

/** The next code is requested this long before the current one expires. */
const REFRESH_LEAD_MS = 10 * SECOND_MS;
const RETRY_INTERVAL_MS = 2 * SECOND_MS;

export interface TimedEntryCode {
  code: string;
  /** A time on the session's `monotonicClock`. */
  deadlineMs: number;
}

const fetchEntryCode = async ({
  api,
  queryClient,
  monotonicClock,
}: MemberSession): Promise<TimedEntryCode> => {
  // Counted from the request, so that the deadline is never later than the server's.
  const deadlineMs = monotonicClock.getNowMs() + ENTRY_CODE_VALIDITY_MS;
  try {
    const {code} = await api.callRoute(entryRoutes.getEntryCode, {});
    return {code, deadlineMs};
  } catch (error) {
    if (hasErrorCode(error, MEMBERSHIP_FROZEN_CODE)) {
      invalidateRoutes(queryClient, [membershipRoutes.getMembership]);
    }
    throw error;
  }
};

/** Keeps a valid entry code in memory while `isEnabled` and online. */
export const useEntryCodeQuery = (
  isEnabled = true,
): UseQueryResult<TimedEntryCode> => {
  const session = useSession();
  const isOffline = useIsOffline();
  return useQuery({
    queryKey: getRouteKey(entryRoutes.getEntryCode),
    queryFn: () => fetchEntryCode(session),
    enabled: isEnabled && !isOffline,
    meta: {isPersisted: false},
    refetchInterval: ({state}) =>
      Math.max(
        (state.data?.deadlineMs ?? 0) -
          REFRESH_LEAD_MS -
          session.monotonicClock.getNowMs(),
        RETRY_INTERVAL_MS,
      ),
  });
};
