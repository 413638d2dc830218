import {z} from 'zod';
import {defineRoute} from '../contract/route';
import {
  createRequiredTextSchema,
  emailSchema,
  idParamsSchema,
} from '../contract/schemas';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;

const tokenSchema = z.string().min(1).max(200);

const gymCodeSchema = createRequiredTextSchema(
  32,
  'Enter your gym code.',
).toUpperCase();

const boundedPasswordSchema = z
  .string()
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

const passwordSchema = boundedPasswordSchema.min(1, 'Enter your password.');

export const newPasswordSchema = boundedPasswordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

export const accountKeySchema = z.object({
  gymCode: gymCodeSchema,
  email: emailSchema,
});

export const credentialsSchema = accountKeySchema.extend({
  password: passwordSchema,
});

const tokenPairSchema = z.object({
  accessToken: z.string(),
  refreshToken: z
    .string()
    .optional()
    .describe('Absent when a lapsed member signs in.'),
});

export type AccountKey = z.infer<typeof accountKeySchema>;
export type Credentials = z.infer<typeof credentialsSchema>;
export type TokenPair = z.infer<typeof tokenPairSchema>;

export const authRoutes = {
  signIn: defineRoute({
    method: 'POST',
    path: '/auth/login',
    summary: 'Signs a member in',
    access: 'public',
    body: credentialsSchema,
    response: tokenPairSchema,
  }),
  refreshTokens: defineRoute({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchanges a refresh token for a new token pair',
    access: 'public',
    body: z.object({refreshToken: tokenSchema}),
    response: tokenPairSchema,
  }),
  signOut: defineRoute({
    method: 'POST',
    path: '/auth/logout',
    summary: 'Signs this device out',
    access: 'anyMember',
  }),
  signOutAllDevices: defineRoute({
    method: 'POST',
    path: '/auth/logout-all',
    summary: 'Signs every device of the member out, this one included',
    access: 'anyMember',
  }),
  requestPasswordReset: defineRoute({
    method: 'POST',
    path: '/auth/forgot',
    summary: 'Mails a reset link if the account exists',
    access: 'public',
    body: accountKeySchema,
  }),
  resetPassword: defineRoute({
    method: 'POST',
    path: '/auth/reset',
    summary: 'Sets a password with the token of a mailed link',
    access: 'public',
    body: z.object({token: tokenSchema, password: newPasswordSchema}),
  }),
  changePassword: defineRoute({
    method: 'POST',
    path: '/auth/password',
    summary: 'Changes the password and signs the other devices out',
    access: 'anyMember',
    body: z.object({
      currentPassword: passwordSchema,
      newPassword: newPasswordSchema,
    }),
  }),
};

export const authOfficeRoutes = {
  inviteMember: defineRoute({
    method: 'POST',
    path: '/office/members/:id/invitation',
    summary: 'Mails the gym code and a link that sets the first password',
    access: 'office',
    params: idParamsSchema,
  }),
};
