import {
  type Member,
  type PhotoThumbnail,
  profileRoutes,
} from '@chalkspot/core/profile/contract';
import {PHOTO_CONTENT_TYPE} from '@chalkspot/core/profile/photo';
import type {MemberCaller} from '../auth/callers';
import type {Queryable} from '../database/connection';
import {createNotFoundError} from '../http/errors';
import type {FileResponse} from '../http/router';
import {requestDeviceSync} from '../notifications/notifications';
import {getMember} from './members';
import type {EncodedPhoto} from './photoEncoding';

/** Replaces the member's photo, or removes it when `photo` is null. */
export const replacePhoto = (
  db: Queryable,
  {gymId, memberId, authSessionId}: MemberCaller,
  photo: EncodedPhoto | null,
): Promise<Member> =>
  db.transaction().execute(async transaction => {
    // This update also locks the member's row against a concurrent replacement.
    await transaction
      .updateTable('members')
      .set({photoUrl: photo && profileRoutes.downloadPhoto.path})
      .where('id', '=', memberId)
      .execute();
    await transaction
      .deleteFrom('memberPhotos')
      .where('memberId', '=', memberId)
      .execute();
    if (photo) {
      await transaction
        .insertInto('memberPhotos')
        .values({memberId, ...photo})
        .execute();
    }
    await requestDeviceSync(transaction, memberId, authSessionId);
    return getMember(transaction, gymId, memberId);
  });

export const getPhotoFile = async (
  db: Queryable,
  memberId: string,
): Promise<FileResponse> => {
  const {content} = await db
    .selectFrom('memberPhotos')
    .select('content')
    .where('memberId', '=', memberId)
    .executeTakeFirstOrThrow(() => createNotFoundError('photo'));
  return {fileName: 'photo.jpg', content};
};

export const getPhotoThumbnail = async (
  db: Queryable,
  memberId: string,
): Promise<PhotoThumbnail> => {
  const row = await db
    .selectFrom('memberPhotos')
    .select('thumbnail')
    .where('memberId', '=', memberId)
    .executeTakeFirst();
  return {
    dataUri: row
      ? `data:${PHOTO_CONTENT_TYPE};base64,${row.thumbnail.toString('base64')}`
      : null,
  };
};
