import type {AccountKey} from '@chalkspot/core/auth/contract';
import type {SelectQueryBuilder} from 'kysely';
import type {Queryable} from '../database/connection';
import type {Tables} from '../database/tables';
import type {ThrottleKey} from './throttle';

export interface Account extends AccountKey {
  memberId: string;
  memberName: string;
  gymName: string;
  timezone: string;
  passwordHash: string | null;
}

const selectAccounts = (
  db: Queryable,
): SelectQueryBuilder<Tables, 'members' | 'gyms', Account> =>
  db
    .selectFrom('members')
    .innerJoin('gyms', 'gyms.id', 'members.gymId')
    .select([
      'members.id as memberId',
      'members.name as memberName',
      'members.email',
      'members.passwordHash',
      'gyms.code as gymCode',
      'gyms.name as gymName',
      'gyms.timezone',
    ]);

export const findAccount = (
  db: Queryable,
  {gymCode, email}: AccountKey,
): Promise<Account | undefined> =>
  selectAccounts(db)
    .where('gyms.code', '=', gymCode)
    .where('members.email', '=', email)
    .executeTakeFirst();

export const getAccount = (db: Queryable, memberId: string): Promise<Account> =>
  selectAccounts(db)
    .where('members.id', '=', memberId)
    .executeTakeFirstOrThrow();

/** Keyed by what was typed, so that an unknown account throttles like a real one. */
export const getAccountThrottleKey = (
  scope: 'passwordByAccount' | 'resetByAccount',
  {gymCode, email}: AccountKey,
): ThrottleKey => ({scope, subject: `${gymCode} ${email}`});
