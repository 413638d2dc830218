import {
  type EntryBlocker,
  findEntryBlocker,
} from '@chalkspot/core/membership/milestones';
import {useMembership} from '../../queries/membership';
import {useGymClock} from '../classes/useGymClock';

export const useEntryBlocker = (): EntryBlocker | undefined => {
  const membership = useMembership();
  const {today} = useGymClock();
  return membership && findEntryBlocker(membership, today);
};
