import type {CalendarDate} from '../time';
import type {Membership} from './contract';

export interface EntryBlocker {
  kind: 'frozen' | 'expired' | 'cancelled' | 'notStarted';
  date: CalendarDate;
}

/** The one date that best describes where a membership stands. */
export interface Milestone {
  kind: EntryBlocker['kind'] | 'renews' | 'renewalDue' | 'ends';
  date: CalendarDate;
}

/** Returns why the member cannot enter the gym, or undefined if they can. */
export const findEntryBlocker = (
  {status, startDate, endDate, freezes}: Membership,
  today: CalendarDate,
): EntryBlocker | undefined => {
  switch (status) {
    case 'frozen': {
      const freeze = freezes.find(candidate => candidate.status === 'approved');
      return {kind: status, date: freeze?.endDate ?? endDate};
    }
    case 'expired':
      return startDate > today
        ? {kind: 'notStarted', date: startDate}
        : {kind: status, date: endDate};
    case 'cancelled':
      return {kind: status, date: endDate};
    default:
      return undefined;
  }
};

export const getMilestone = (
  membership: Membership,
  today: CalendarDate,
): Milestone => {
  const {autoRenew, renewalDate, endDate} = membership;
  const blocker = findEntryBlocker(membership, today);
  if (blocker) {
    return blocker;
  }
  if (autoRenew && renewalDate) {
    return {
      kind: renewalDate < today ? 'renewalDue' : 'renews',
      date: renewalDate,
    };
  }
  return {kind: 'ends', date: endDate};
};
