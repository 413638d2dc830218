import {
  membershipOfficeRoutes,
  membershipRoutes,
} from '@chalkspot/core/membership/contract';
import {
  entryOfficeRoutes,
  entryRoutes,
} from '@chalkspot/core/membership/entryContract';
import type {ServerContext} from '../context';
import type {Router} from '../http/router';
import {cancelAutoRenew} from './autoRenew';
import {checkEntry, issueEntryCode} from './entryCodes';
import {decideFreeze} from './freezeDecisions';
import {requestFreeze} from './freezeRequests';
import {getCurrentMembership} from './memberships';
import {listCancelledRenewals, listFreezeRequests} from './officeLists';
import {cancelMembership, saveOfficeMembership} from './officeMemberships';

export const registerMembershipRoutes = (
  router: Router,
  {database: {db}, settings}: ServerContext,
): void => {
  router.addRoute(membershipRoutes.getMembership, ({caller}) =>
    getCurrentMembership(db, caller.memberId, caller.today),
  );
  router.addRoute(
    membershipOfficeRoutes.putMembership,
    ({caller, params, body}) =>
      saveOfficeMembership(db, caller, params.id, body),
  );
  router.addRoute(membershipOfficeRoutes.cancelMembership, ({caller, params}) =>
    cancelMembership(db, caller, params.id),
  );
  router.addRoute(membershipRoutes.requestFreeze, ({caller, body}) =>
    requestFreeze(db, caller, body),
  );
  router.addRoute(
    membershipOfficeRoutes.listFreezeRequests,
    ({caller, query}) => listFreezeRequests(db, caller.gymId, query),
  );
  router.addRoute(
    membershipOfficeRoutes.decideFreeze,
    ({caller, params, body}) =>
      decideFreeze(db, caller, params.id, body.status),
  );
  router.addRoute(membershipRoutes.cancelAutoRenew, ({caller}) =>
    cancelAutoRenew(db, caller),
  );
  router.addRoute(
    membershipOfficeRoutes.listCancelledRenewals,
    ({caller, query}) => listCancelledRenewals(db, caller.gymId, query.cursor),
  );
  router.addRoute(entryRoutes.getEntryCode, ({caller}) =>
    issueEntryCode(db, settings.ENTRY_CODE_SECRET, caller),
  );
  router.addRoute(entryOfficeRoutes.checkEntry, ({caller, body}) =>
    checkEntry(db, settings.ENTRY_CODE_SECRET, caller, body),
  );
};
