import {z} from 'zod';
import {defineRoute} from '../contract/route';
import {idSchema, instantSchema} from '../contract/schemas';
import {MINUTE_MS} from '../time';

export const ENTRY_CODE_VALIDITY_MS = MINUTE_MS;

/** The error code with which a frozen member is refused an entry code. */
export const MEMBERSHIP_FROZEN_CODE = 'membership_frozen';

/** The capacity of the largest QR code, so that any scan gets a verdict. */
const MAX_SCAN_LENGTH = 7089;

const entryCodeSchema = z.object({code: z.string(), expiresAt: instantSchema});

const entryScanSchema = z.object({
  code: z.string().trim().max(MAX_SCAN_LENGTH),
  branchId: idSchema,
});

const entryVerdictSchema = z.object({
  admitted: z.boolean(),
  reason: z
    .enum([
      'invalid_code',
      'expired_code',
      'membership_lapsed',
      MEMBERSHIP_FROZEN_CODE,
      'branch_not_covered',
    ])
    .nullable()
    .describe('Null when admitted.'),
  memberId: idSchema.nullable().describe('Null for an invalid code.'),
});

export type EntryCode = z.infer<typeof entryCodeSchema>;
export type EntryScan = z.infer<typeof entryScanSchema>;
export type EntryVerdict = z.infer<typeof entryVerdictSchema>;

export const entryRoutes = {
  getEntryCode: defineRoute({
    method: 'GET',
    path: '/entry-code',
    summary: 'A signed code that is valid for 60 seconds',
    access: 'activeMember',
    response: entryCodeSchema,
  }),
};

export const entryOfficeRoutes = {
  checkEntry: defineRoute({
    method: 'POST',
    path: '/office/entries',
    summary: 'Tells a turnstile whether to admit a scanned code',
    access: 'turnstile',
    body: entryScanSchema,
    response: entryVerdictSchema,
  }),
};
