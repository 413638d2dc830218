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

const officeMemberSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  homeBranchId: idSchema,
});

export type Member = z.infer<typeof memberSchema>;
export type MemberChanges = z.infer<typeof memberChangesSchema>;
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
