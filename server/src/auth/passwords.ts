import type {AccountKey} from '@chalkspot/core/auth/contract';
import type {Queryable} from '../database/connection';
import {HttpError} from '../http/errors';
import {enqueueJob} from '../jobs/job';
import {getMember} from '../profile/members';
import {
  type Account,
  findAccount,
  getAccount,
  getAccountThrottleKey,
} from './accounts';
import type {MemberCaller} from './callers';
import {hashPassword, verifyPassword} from './passwordHashing';
import {sendPasswordLinkJob} from './passwordLinkMail';
import {deleteMemberAuthSessions} from './sessions';
import {clearAttempts, countAttempt} from './throttle';
import {hashToken} from './tokens';

const createInvalidLinkError = (): HttpError =>
  new HttpError(
    400,
    'invalid_link',
    'This link has expired or was already used. Ask for a new one with “Forgot password” in the app.',
  );

export const inviteMember = async (
  db: Queryable,
  gymId: string,
  memberId: string,
): Promise<void> => {
  const member = await getMember(db, gymId, memberId);
  await enqueueJob(db, sendPasswordLinkJob, {
    memberId: member.id,
    purpose: 'invitation',
  });
};

export const requestPasswordReset = async (
  db: Queryable,
  accountKey: AccountKey,
  ipAddress: string,
  now: Date,
): Promise<void> => {
  await countAttempt(
    db,
    getAccountThrottleKey('resetByAccount', accountKey),
    now,
  );
  await countAttempt(db, {scope: 'resetByAddress', subject: ipAddress}, now);
  const account = await findAccount(db, accountKey);
  if (account) {
    await enqueueJob(db, sendPasswordLinkJob, {
      memberId: account.memberId,
      purpose: 'reset',
    });
  }
};

/** Returns the account whose password `token` may set, or throws a 400. */
export const getPasswordLinkAccount = async (
  db: Queryable,
  token: string,
  now: Date,
): Promise<Account> => {
  const link = await db
    .selectFrom('passwordLinks')
    .select(['memberId', 'email'])
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', now.toISOString())
    .executeTakeFirstOrThrow(createInvalidLinkError);
  const account = await getAccount(db, link.memberId);
  if (account.email !== link.email) {
    throw createInvalidLinkError();
  }
  return account;
};

/**
 * Stores `password` and revokes the member's links and other sessions. Returns
 * false if another request changed the password after `account` was read.
 */
const replacePassword = async (
  db: Queryable,
  account: Account,
  password: string,
  exceptAuthSessionId?: string,
): Promise<boolean> => {
  const passwordHash = await hashPassword(password);
  return db.transaction().execute(async transaction => {
    const updatedMember = await transaction
      .updateTable('members')
      .set({passwordHash})
      .where('id', '=', account.memberId)
      .where('passwordHash', 'is not distinct from', account.passwordHash)
      .returning('id')
      .executeTakeFirst();
    if (!updatedMember) {
      return false;
    }
    await transaction
      .deleteFrom('passwordLinks')
      .where('memberId', '=', account.memberId)
      .execute();
    await deleteMemberAuthSessions(
      transaction,
      account.memberId,
      exceptAuthSessionId,
    );
    await clearAttempts(
      transaction,
      getAccountThrottleKey('passwordByAccount', account),
    );
    return true;
  });
};

export const resetPassword = async (
  db: Queryable,
  token: string,
  password: string,
  now: Date,
): Promise<void> => {
  // One snapshot, so that a concurrent reset cannot pair a used link with the new password hash.
  const account = await db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(transaction => getPasswordLinkAccount(transaction, token, now));
  if (!(await replacePassword(db, account, password))) {
    throw createInvalidLinkError();
  }
};

export const changePassword = async (
  db: Queryable,
  caller: MemberCaller,
  currentPassword: string,
  newPassword: string,
): Promise<void> => {
  const account = await getAccount(db, caller.memberId);
  await countAttempt(
    db,
    getAccountThrottleKey('passwordByAccount', account),
    caller.now,
  );
  const isChanged =
    (await verifyPassword(currentPassword, account.passwordHash)) &&
    (await replacePassword(db, account, newPassword, caller.authSessionId));
  if (!isChanged) {
    throw new HttpError(
      403,
      'wrong_password',
      'That isn’t your current password.',
    );
  }
};
