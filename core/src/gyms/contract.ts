import {z} from 'zod';
import {defineRoute} from '../contract/route';
import {
  createRequiredTextSchema,
  emailSchema,
  idParamsSchema,
  idSchema,
  nameSchema,
} from '../contract/schemas';

const branchSchema = z.object({
  id: idSchema,
  gymId: idSchema,
  name: z.string(),
});

const gymDetailsSchema = z.object({
  contactEmail: emailSchema.nullable().default(null),
  contactPhone: createRequiredTextSchema(40).nullable().default(null),
  sellerName: nameSchema.nullable().default(null),
  sellerAddress: createRequiredTextSchema(400).nullable().default(null),
  sellerTaxId: createRequiredTextSchema(60).nullable().default(null),
});

export const gymSchema = gymDetailsSchema.extend({
  id: idSchema,
  code: z.string(),
  name: z.string(),
  timezone: z.string(),
  currency: z.string(),
  branches: z.array(branchSchema),
});

export type Branch = z.infer<typeof branchSchema>;
export type GymDetails = z.infer<typeof gymDetailsSchema>;
export type Gym = z.infer<typeof gymSchema>;

export const gymRoutes = {
  getGym: defineRoute({
    method: 'GET',
    path: '/gym',
    summary: 'The member’s gym and its branches',
    access: 'anyMember',
    response: gymSchema,
  }),
};

export const gymOfficeRoutes = {
  putGymDetails: defineRoute({
    method: 'PUT',
    path: '/office/gym',
    summary: 'Replaces the gym’s contact and seller details',
    access: 'office',
    body: gymDetailsSchema,
    response: gymSchema,
  }),
  putBranch: defineRoute({
    method: 'PUT',
    path: '/office/branches/:id',
    summary: 'Creates or renames a branch',
    access: 'office',
    params: idParamsSchema,
    body: z.object({name: nameSchema}),
    response: branchSchema,
  }),
};
