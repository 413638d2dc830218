import {
  type FreezeDecision,
  type FreezeRequest,
  type Membership,
  membershipOfficeRoutes,
  membershipRoutes,
} from '@chalkspot/core/membership/contract';
import {
  entryOfficeRoutes,
  type EntryVerdict,
} from '@chalkspot/core/membership/entryContract';
import type {CalendarDate} from '@chalkspot/core/time';
import type {HttpClient} from './httpClient';
import type {TestGym} from './testGym';

export const getMembership = (member: HttpClient): Promise<Membership> =>
  member.callRoute(membershipRoutes.getMembership, {});

export const requestFreeze = (
  member: HttpClient,
  startDate: CalendarDate,
  days: number,
): Promise<FreezeRequest> =>
  member.callRoute(membershipRoutes.requestFreeze, {body: {startDate, days}});

export const decideFreeze = (
  {office}: {office: HttpClient},
  {id}: FreezeRequest,
  status: FreezeDecision,
): Promise<FreezeRequest> =>
  office.callRoute(membershipOfficeRoutes.decideFreeze, {
    params: {id},
    body: {status},
  });

export const createApprovedFreeze = async (
  gym: TestGym,
  member: HttpClient,
  startDate: CalendarDate,
  days: number,
): Promise<FreezeRequest> =>
  decideFreeze(gym, await requestFreeze(member, startDate, days), 'approved');

export const scanEntryCode = (
  gym: TestGym,
  code: string,
  branchId = gym.branchId,
): Promise<EntryVerdict> =>
  gym.turnstile.callRoute(entryOfficeRoutes.checkEntry, {
    body: {code, branchId},
  });
