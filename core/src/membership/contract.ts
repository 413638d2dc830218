import {z} from 'zod';
import {defineRoute} from '../contract/route';
import {
  createPageSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  nameSchema,
  pageQuerySchema,
} from '../contract/schemas';

const MAX_BRANCH_COUNT = 1000;
const MAX_FREEZE_DAYS = 3660;

const freezeStatusSchema = z.enum(['pending', 'approved', 'rejected']);

const freezeDecisionSchema = freezeStatusSchema.exclude(['pending']);

const freezePeriodSchema = z.object({
  startDate: dateSchema,
  days: z.int().min(1).max(MAX_FREEZE_DAYS),
});

const freezeRequestSchema = freezePeriodSchema.extend({
  id: idSchema,
  memberId: idSchema,
  membershipId: idSchema,
  endDate: z.iso.date().describe('The last frozen day.'),
  status: freezeStatusSchema,
});

const officeFreezeRequestSchema = freezeRequestSchema.extend({
  memberName: z.string(),
  createdAt: instantSchema,
});

const freezeRequestQuerySchema = pageQuerySchema.extend({
  status: freezeStatusSchema.optional(),
});

const cancelledRenewalSchema = z.object({
  membershipId: idSchema,
  memberId: idSchema,
  memberName: z.string(),
  planName: z.string(),
  endDate: z.iso.date(),
  autoRenewCancelledAt: instantSchema,
});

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
  freezes: z
    .array(freezeRequestSchema)
    .describe(
      'The member’s pending request and unfinished approved freezes, by start date.',
    ),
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

export type CancelledRenewal = z.infer<typeof cancelledRenewalSchema>;
export type FreezeDecision = z.infer<typeof freezeDecisionSchema>;
export type FreezePeriod = z.infer<typeof freezePeriodSchema>;
export type FreezeRequest = z.infer<typeof freezeRequestSchema>;
export type FreezeRequestQuery = z.infer<typeof freezeRequestQuerySchema>;
export type OfficeFreezeRequest = z.infer<typeof officeFreezeRequestSchema>;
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
  requestFreeze: defineRoute({
    method: 'POST',
    path: '/freeze-requests',
    summary: 'Asks the gym to freeze the current membership',
    access: 'activeMember',
    body: freezePeriodSchema,
    response: freezeRequestSchema,
  }),
  cancelAutoRenew: defineRoute({
    method: 'DELETE',
    path: '/membership/auto-renew',
    summary: 'Stops the membership from renewing',
    access: 'activeMember',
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
  listFreezeRequests: defineRoute({
    method: 'GET',
    path: '/office/freeze-requests',
    summary: 'The gym’s freeze requests, newest first',
    access: 'office',
    query: freezeRequestQuerySchema,
    response: createPageSchema(officeFreezeRequestSchema),
  }),
  decideFreeze: defineRoute({
    method: 'POST',
    path: '/office/freeze-requests/:id/decision',
    summary: 'Approves or rejects a freeze request and tells the member',
    access: 'office',
    params: idParamsSchema,
    body: z.object({status: freezeDecisionSchema}),
    response: freezeRequestSchema,
  }),
  listCancelledRenewals: defineRoute({
    method: 'GET',
    path: '/office/cancelled-renewals',
    summary: 'The terms whose auto-renew a member cancelled, newest first',
    access: 'office',
    query: pageQuerySchema,
    response: createPageSchema(cancelledRenewalSchema),
  }),
};
