import {authOfficeRoutes, authRoutes} from '@chalkspot/core/auth/contract';
import type {ServerContext} from '../context';
import type {Router} from '../http/router';
import {
  changePassword,
  inviteMember,
  requestPasswordReset,
  resetPassword,
} from './passwords';
import {
  deleteAuthSession,
  deleteMemberAuthSessions,
  refreshAuthSession,
} from './sessions';
import {signIn} from './signIn';

export const registerAuthRoutes = (
  router: Router,
  {database: {db}}: ServerContext,
): void => {
  router.addRoute(authRoutes.signIn, ({body, request, now}) =>
    signIn(db, body, request.ip, now),
  );
  router.addRoute(authRoutes.refreshTokens, ({body, now}) =>
    refreshAuthSession(db, body.refreshToken, now),
  );
  router.addRoute(authRoutes.signOut, ({caller}) =>
    deleteAuthSession(db, caller.authSessionId),
  );
  router.addRoute(authRoutes.signOutAllDevices, ({caller}) =>
    deleteMemberAuthSessions(db, caller.memberId),
  );
  router.addRoute(authRoutes.requestPasswordReset, ({body, request, now}) =>
    requestPasswordReset(db, body, request.ip, now),
  );
  router.addRoute(authRoutes.resetPassword, ({body, now}) =>
    resetPassword(db, body.token, body.password, now),
  );
  router.addRoute(authRoutes.changePassword, ({caller, body}) =>
    changePassword(db, caller, body.currentPassword, body.newPassword),
  );
  router.addRoute(authOfficeRoutes.inviteMember, ({caller, params}) =>
    inviteMember(db, caller.gymId, params.id),
  );
};
