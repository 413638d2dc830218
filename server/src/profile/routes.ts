import {
  profileOfficeRoutes,
  profileRoutes,
} from '@chalkspot/core/profile/contract';
import type {ServerContext} from '../context';
import type {Router} from '../http/router';
import {getMember, saveOfficeMember, updateMember} from './members';

export const registerProfileRoutes = (
  router: Router,
  {database: {db}}: ServerContext,
): void => {
  router.addRoute(profileRoutes.getMember, ({caller}) =>
    getMember(db, caller.gymId, caller.memberId),
  );
  router.addRoute(profileRoutes.updateMember, ({caller, body}) =>
    updateMember(db, caller, body),
  );
  router.addRoute(profileOfficeRoutes.putMember, ({caller, params, body}) =>
    saveOfficeMember(db, caller.gymId, params.id, body),
  );
};
