import {z} from 'zod';
import {defineRoute} from '../contract/route';
import {
  dateSchema,
  emailSchema,
  idParamsSchema,
  idSchema,
  nameSchema,
} from '../contract/schemas';
import {fitnessGoalSchema, phoneSchema, stepGoalSchema} from './fields';
import {PHOTO_CONTENT_TYPE, PHOTO_UPLOAD} from './photo';

export const memberSchema = z.object({
  id: idSchema,
  gymId: idSchema,
  authSubject: z.string(),
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  birthDate: dateSchema.nullable(),
  photoUrl: z.string().nullable(),
  fitnessGoal: z.string().nullable(),
  stepGoal: z.int(),
  leaderboardOptIn: z.boolean(),
  homeBranchId: idSchema,
});

const memberChangesSchema = z
  .object({
    name: nameSchema,
    phone: phoneSchema.nullable(),
    birthDate: dateSchema.nullable(),
    fitnessGoal: fitnessGoalSchema.nullable(),
    stepGoal: stepGoalSchema,
    leaderboardOptIn: z.boolean(),
  })
  .partial();

const photoThumbnailSchema = z.object({dataUri: z.string().nullable()});

const officeMemberSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  homeBranchId: idSchema,
});

export type Member = z.infer<typeof memberSchema>;
export type MemberChanges = z.infer<typeof memberChangesSchema>;
export type PhotoThumbnail = z.infer<typeof photoThumbnailSchema>;
export type OfficeMember = z.infer<typeof officeMemberSchema>;

export const profileRoutes = {
  getMember: defineRoute({
    method: 'GET',
    path: '/me',
    summary: 'The signed-in member',
    access: 'anyMember',
    response: memberSchema,
  }),
  updateMember: defineRoute({
    method: 'PATCH',
    path: '/me',
    summary: 'Changes the fields that are sent; null clears an optional one',
    access: 'activeMember',
    body: memberChangesSchema,
    response: memberSchema,
  }),
  putPhoto: defineRoute({
    method: 'PUT',
    path: '/me/photo',
    summary: 'Replaces the profile photo with a JPEG or PNG of up to 5 MB',
    access: 'activeMember',
    upload: PHOTO_UPLOAD,
    response: memberSchema,
  }),
  deletePhoto: defineRoute({
    method: 'DELETE',
    path: '/me/photo',
    summary: 'Removes the profile photo',
    access: 'activeMember',
    response: memberSchema,
  }),
  downloadPhoto: defineRoute({
    method: 'GET',
    path: '/me/photo',
    summary: 'The profile photo',
    access: 'anyMember',
    download: PHOTO_CONTENT_TYPE,
  }),
  getPhotoThumbnail: defineRoute({
    method: 'GET',
    path: '/me/photo/thumbnail',
    summary: 'A small square copy of the profile photo, for offline use',
    access: 'anyMember',
    response: photoThumbnailSchema,
  }),
};

export const profileOfficeRoutes = {
  putMember: defineRoute({
    method: 'PUT',
    path: '/office/members/:id',
    summary: 'Creates or updates a member, keeping the member’s own edits',
    access: 'office',
    params: idParamsSchema,
    body: officeMemberSchema,
    response: memberSchema,
  }),
};
