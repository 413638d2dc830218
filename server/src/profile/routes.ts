import {
  profileOfficeRoutes,
  profileRoutes,
} from '@chalkspot/core/profile/contract';
import type {ServerContext} from '../context';
import type {Router} from '../http/router';
import {getMember, saveOfficeMember} from './members';

export const registerProfileRoutes = (
  router: Router,
  {database: {db}}: ServerContext,
): void => {
  router.addRoute(profileRoutes.getMember, ({caller}) =>
    getMember(db, caller.gymId, caller.memberId),
  );
  router.addRoute(profileOfficeRoutes.putMember, ({caller, params, body}) =>
    saveOfficeMember(db, caller.gymId, params.id, body),
  );
};
