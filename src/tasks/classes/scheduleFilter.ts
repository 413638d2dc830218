import type {Gym} from '@chalkspot/core/gyms/contract';
import {z} from 'zod';
import type {AccountSnapshot} from '../../stores/savedAccount';
import type {SessionBase} from '../sessionBase';
import {type CachedQuery, defineQuery} from './classQueries';

const RECORD_NAME = 'scheduleFilter';

/** A gym with more branches than this is fetched one branch at a time. */
const MAX_BRANCHES_PER_FETCH = 5;

const scheduleFilterSchema = z.object({
  branchId: z.string().nullable(),
  category: z.string().nullable(),
});

/** Null matches every branch or category. */
export type ScheduleFilter = z.infer<typeof scheduleFilterSchema>;

const isLargeChain = ({branches}: Gym): boolean =>
  branches.length > MAX_BRANCHES_PER_FETCH;

export const getDefaultFilter = ({
  gym,
  member,
}: AccountSnapshot): ScheduleFilter => ({
  branchId: isLargeChain(gym) ? member.homeBranchId : null,
  category: null,
});

/** Returns the branch by which the server filters. The phone applies the rest of `filter`. */
export const getFetchedBranchId = (
  {gym}: AccountSnapshot,
  {branchId}: ScheduleFilter,
): string | undefined => (isLargeChain(gym) && branchId ? branchId : undefined);

export const readScheduleFilter = async ({
  records,
  snapshot,
}: SessionBase): Promise<ScheduleFilter> =>
  (await records.readRecord(RECORD_NAME, scheduleFilterSchema)) ??
  getDefaultFilter(snapshot);

export const createScheduleFilterQuery = (
  session: SessionBase,
): CachedQuery<ScheduleFilter> =>
  defineQuery([RECORD_NAME], () => readScheduleFilter(session));

export const saveScheduleFilter = (
  session: SessionBase,
  filter: ScheduleFilter,
): void => {
  const {queryKey} = createScheduleFilterQuery(session);
  session.queryClient.setQueryData(queryKey, filter);
  session.records.writeRecord(RECORD_NAME, filter);
};
