import {
  type FreezeDecision,
  membershipOfficeRoutes,
} from '@chalkspot/core/membership/contract';
import {formatFreezePeriod} from '@chalkspot/core/membership/freezeRules';
import {decideFreeze} from '../../harness/membership';
import type {Demo, OfficeAction} from '../demo';

const decideLatestRequest = async (
  demo: Demo,
  status: FreezeDecision,
): Promise<string> => {
  const {items} = await demo.office.callRoute(
    membershipOfficeRoutes.listFreezeRequests,
    {query: {status: 'pending'}},
  );
  const [request] = items;
  if (!request) {
    return 'Request a freeze under More, Membership first.';
  }
  const freeze = await decideFreeze(demo, request, status);
  return `${request.memberName}’s freeze of ${formatFreezePeriod(freeze)} is ${status}.`;
};

export const membershipOfficeActions: OfficeAction[] = [
  {
    label: 'Approve a freeze',
    run: demo => decideLatestRequest(demo, 'approved'),
  },
  {
    label: 'Reject a freeze',
    run: demo => decideLatestRequest(demo, 'rejected'),
  },
];
