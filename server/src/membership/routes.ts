import {
  membershipOfficeRoutes,
  membershipRoutes,
} from '@chalkspot/core/membership/contract';
import type {ServerContext} from '../context';
import type {Router} from '../http/router';
import {getCurrentMembership} from './memberships';
import {cancelMembership, saveOfficeMembership} from './officeMemberships';

export const registerMembershipRoutes = (
  router: Router,
  {database: {db}}: ServerContext,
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
};
