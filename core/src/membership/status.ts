import type {MembershipStatus} from './contract';

/** The error code with which `activeMember` routes refuse a lapsed member. */
export const MEMBERSHIP_LAPSED_CODE = 'membership_lapsed';

export const isLapsedStatus = (status: MembershipStatus): boolean =>
  status === 'expired' || status === 'cancelled';
