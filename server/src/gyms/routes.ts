import {gymOfficeRoutes, gymRoutes} from '@chalkspot/core/gyms/contract';
import type {ServerContext} from '../context';
import type {Router} from '../http/router';
import {getGym, saveBranch, saveGymDetails} from './gyms';

export const registerGymRoutes = (
  router: Router,
  {database: {db}}: ServerContext,
): void => {
  router.addRoute(gymRoutes.getGym, ({caller}) => getGym(db, caller.gymId));
  router.addRoute(gymOfficeRoutes.putGymDetails, ({caller, body}) =>
    saveGymDetails(db, caller.gymId, body),
  );
  router.addRoute(gymOfficeRoutes.putBranch, ({caller, params, body}) =>
    saveBranch(db, {id: params.id, gymId: caller.gymId, name: body.name}),
  );
};
