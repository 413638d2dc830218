import {z} from 'zod';
import {defineRoute} from '../contract/route';
import {
  dateSchema,
  idParamsSchema,
  idSchema,
  nameSchema,
} from '../contract/schemas';

const MAX_BRANCH_COUNT = 1000;
const MAX_FREEZE_DAYS = 3660;

export const membershipSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  planName: z.string(),
  branchIds: z.array(idSchema),
  startDate: dateSchema,
  endDate: z.iso
    .date()
    .describe('The last valid day, approved freeze days included.'),
  renewalDate: z.iso.date().nullable(),
  autoRenew: z.boolean(),
  status: z.enum(['active', 'frozen', 'freezePending', 'expired', 'cancelled']),
  freezeDaysAllowed: z.int(),
  freezeDaysUsed: z.int(),
});

const officeMembershipSchema = z
  .object({
    memberId: idSchema,
    planName: nameSchema,
    branchIds: z.array(idSchema).min(1).max(MAX_BRANCH_COUNT),
    startDate: dateSchema,
    endDate: dateSchema.describe('The last valid day, without freeze days.'),
    renewalDate: dateSchema.nullable().default(null),
    autoRenew: z.boolean(),
    freezeDaysAllowed: z.int().min(0).max(MAX_FREEZE_DAYS),
  })
  .refine(({startDate, endDate}) => startDate <= endDate, {
    path: ['endDate'],
    message: 'endDate must not be before startDate.',
  });

export type Membership = z.infer<typeof membershipSchema>;
export type MembershipStatus = Membership['status'];
export type OfficeMembership = z.infer<typeof officeMembershipSchema>;

export const membershipRoutes = {
  getMembership: defineRoute({
    method: 'GET',
    path: '/membership',
    summary: 'The member’s current membership, or else the latest one',
    access: 'anyMember',
    response: membershipSchema,
  }),
};

export const membershipOfficeRoutes = {
  putMembership: defineRoute({
    method: 'PUT',
    path: '/office/memberships/:id',
    summary: 'Creates or updates one membership term',
    access: 'office',
    params: idParamsSchema,
    body: officeMembershipSchema,
    response: membershipSchema,
  }),
  cancelMembership: defineRoute({
    method: 'POST',
    path: '/office/memberships/:id/cancellation',
    summary: 'Ends a membership term at once',
    access: 'office',
    params: idParamsSchema,
    response: membershipSchema,
  }),
};
