import {createHmac, timingSafeEqual} from 'node:crypto';
import type {Membership} from '@chalkspot/core/membership/contract';
import {
  ENTRY_CODE_VALIDITY_MS,
  type EntryCode,
  type EntryScan,
  type EntryVerdict,
  MEMBERSHIP_FROZEN_CODE,
} from '@chalkspot/core/membership/entryContract';
import {isLapsedStatus} from '@chalkspot/core/membership/status';
import type {GymCaller, MemberCaller} from '../auth/callers';
import type {Queryable} from '../database/connection';
import {assertBranchesInGym} from '../gyms/gyms';
import {HttpError} from '../http/errors';
import {getCurrentMembership, listMemberships} from './memberships';

/** 132 bits of the HMAC. A longer signature would make the QR code denser. */
const SIGNATURE_LENGTH = 22;

interface EntryClaim {
  memberId: string;
  expiresAtMs: number;
}

/** The signature covers `gymId`, so a code is invalid at every other gym. */
const signClaim = (
  secret: string,
  gymId: string,
  {memberId, expiresAtMs}: EntryClaim,
): string => {
  const payload = `${memberId}.${expiresAtMs}`;
  const signature = createHmac('sha256', secret)
    .update(`${gymId}.${payload}`)
    .digest('base64url');
  return `${payload}.${signature.slice(0, SIGNATURE_LENGTH)}`;
};

/** Returns the claim in `code`, or undefined unless this server signed it for the gym. */
const verifyCode = (
  secret: string,
  gymId: string,
  code: string,
): EntryClaim | undefined => {
  const [memberId = '', expiryText] = code.split('.');
  const claim = {memberId, expiresAtMs: Number(expiryText)};
  const actual = Buffer.from(code);
  const expected = Buffer.from(signClaim(secret, gymId, claim));
  return actual.length === expected.length && timingSafeEqual(actual, expected)
    ? claim
    : undefined;
};

export const issueEntryCode = async (
  db: Queryable,
  secret: string,
  {gymId, memberId, now, today}: MemberCaller,
): Promise<EntryCode> => {
  const {status} = await getCurrentMembership(db, memberId, today);
  if (status === 'frozen') {
    throw new HttpError(
      403,
      MEMBERSHIP_FROZEN_CODE,
      'Your membership is frozen.',
    );
  }
  const expiresAtMs = now.getTime() + ENTRY_CODE_VALIDITY_MS;
  return {
    code: signClaim(secret, gymId, {memberId, expiresAtMs}),
    expiresAt: new Date(expiresAtMs).toISOString(),
  };
};

const getMembershipRefusal = (
  terms: Membership[],
  branchId: string,
): EntryVerdict['reason'] => {
  const validTerms = terms.filter(term => !isLapsedStatus(term.status));
  if (validTerms.length === 0) {
    return 'membership_lapsed';
  }
  if (validTerms.some(term => term.status === 'frozen')) {
    return MEMBERSHIP_FROZEN_CODE;
  }
  return validTerms.some(term => term.branchIds.includes(branchId))
    ? null
    : 'branch_not_covered';
};

export const checkEntry = async (
  db: Queryable,
  secret: string,
  {gymId, now, today}: GymCaller,
  {code, branchId}: EntryScan,
): Promise<EntryVerdict> => {
  await assertBranchesInGym(db, gymId, [branchId]);
  const claim = verifyCode(secret, gymId, code);
  if (!claim) {
    return {admitted: false, reason: 'invalid_code', memberId: null};
  }
  const {memberId, expiresAtMs} = claim;
  if (now.getTime() >= expiresAtMs) {
    return {admitted: false, reason: 'expired_code', memberId};
  }
  const terms = await listMemberships(db, memberId, today);
  const reason = getMembershipRefusal(terms, branchId);
  return {admitted: reason === null, reason, memberId};
};
