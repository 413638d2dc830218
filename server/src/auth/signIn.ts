import type {Credentials, TokenPair} from '@chalkspot/core/auth/contract';
import {isLapsedStatus} from '@chalkspot/core/membership/status';
import {getCalendarDate} from '@chalkspot/core/time';
import type {Queryable} from '../database/connection';
import {HttpError} from '../http/errors';
import {listMemberships} from '../membership/memberships';
import {findAccount, getAccountThrottleKey} from './accounts';
import {verifyPassword} from './passwordHashing';
import {createAuthSession} from './sessions';
import {
  clearAttempts,
  countAttempt,
  discountAttempt,
  type ThrottleKey,
} from './throttle';

const createCredentialsError = (): HttpError =>
  new HttpError(
    401,
    'invalid_credentials',
    'That gym code, e-mail or password isn’t right.',
  );

export const signIn = async (
  db: Queryable,
  credentials: Credentials,
  ipAddress: string,
  now: Date,
): Promise<TokenPair> => {
  const accountKey = getAccountThrottleKey('passwordByAccount', credentials);
  const addressKey: ThrottleKey = {
    scope: 'passwordByAddress',
    subject: ipAddress,
  };
  await countAttempt(db, accountKey, now);
  await countAttempt(db, addressKey, now);

  const account = await findAccount(db, credentials);
  const isPasswordValid = await verifyPassword(
    credentials.password,
    account?.passwordHash,
  );
  if (!account || !isPasswordValid) {
    throw createCredentialsError();
  }
  await clearAttempts(db, accountKey);
  await discountAttempt(db, addressKey);

  const terms = await listMemberships(
    db,
    account.memberId,
    getCalendarDate(now, account.timezone),
  );
  const isRefreshable = terms.some(term => !isLapsedStatus(term.status));
  return db.transaction().execute(async transaction => {
    // A password change during verification must not leave a session for the old password.
    await transaction
      .selectFrom('members')
      .select('id')
      .where('id', '=', account.memberId)
      .where('passwordHash', '=', account.passwordHash)
      .forShare()
      .executeTakeFirstOrThrow(createCredentialsError);
    return createAuthSession(transaction, account.memberId, isRefreshable, now);
  });
};
