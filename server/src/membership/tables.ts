import type {Generated, GeneratedAlways} from 'kysely';
import type {InstantColumn} from '../database/columns';

export interface MembershipTables {
  memberships: {
    id: string;
    gymId: string;
    memberId: string;
    planName: string;
    branchIds: string[];
    startDate: string;
    officeEndDate: string;
    officeRenewalDate: string | null;
    officeAutoRenew: boolean;
    freezeDaysAllowed: number;
    freezeDaysUsed: Generated<number>;
    autoRenewCancelledAt: InstantColumn | null;
    cancelledAt: InstantColumn | null;
    endDate: GeneratedAlways<string>;
    autoRenew: GeneratedAlways<boolean>;
  };
  freezeRequests: {
    id: Generated<string>;
    gymId: string;
    memberId: string;
    membershipId: string;
    startDate: string;
    days: number;
    status: 'pending' | 'approved' | 'rejected';
    createdAt: InstantColumn;
    endDate: GeneratedAlways<string>;
  };
}
