import {
  profileOfficeRoutes,
  profileRoutes,
} from '@chalkspot/core/profile/contract';
import type {ServerContext} from '../context';
import type {Router} from '../http/router';
import {getMember, saveOfficeMember, updateMember} from './members';
import {createPhotoEncoder} from './photoEncoding';
import {getPhotoFile, getPhotoThumbnail, replacePhoto} from './photos';

export const registerProfileRoutes = (
  router: Router,
  {database: {db}}: ServerContext,
): void => {
  const encodePhoto = createPhotoEncoder();
  router.addRoute(profileRoutes.getMember, ({caller}) =>
    getMember(db, caller.gymId, caller.memberId),
  );
  router.addRoute(profileRoutes.updateMember, ({caller, body}) =>
    updateMember(db, caller, body),
  );
  router.addRoute(profileRoutes.putPhoto, async ({caller, upload}) =>
    replacePhoto(db, caller, await encodePhoto(upload)),
  );
  router.addRoute(profileRoutes.deletePhoto, ({caller}) =>
    replacePhoto(db, caller, null),
  );
  router.addRoute(profileRoutes.downloadPhoto, ({caller}) =>
    getPhotoFile(db, caller.memberId),
  );
  router.addRoute(profileRoutes.getPhotoThumbnail, ({caller}) =>
    getPhotoThumbnail(db, caller.memberId),
  );
  router.addRoute(profileOfficeRoutes.putMember, ({caller, params, body}) =>
    saveOfficeMember(db, caller.gymId, params.id, body),
  );
};
