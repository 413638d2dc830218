import {
  type EntryBlocker,
  findEntryBlocker,
} from '@chalkspot/core/membership/milestones';
import {useGymClock} from '../../queries/gymClock';
import {useMembership} from '../../queries/membership';

export const useEntryBlocker = (): EntryBlocker | undefined => {
  const membership = useMembership();
  const {today} = useGymClock();
  return membership && findEntryBlocker(membership, today);
};
