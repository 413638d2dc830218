import type {TokenPair} from '@chalkspot/core/auth/contract';
import {DAY_MS, MINUTE_MS} from '@chalkspot/core/time';
import type {Queryable} from '../database/connection';
import {HttpError} from '../http/errors';
import {SESSION_ENDED_MESSAGE} from './callers';
import {generateToken, hashToken} from './tokens';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
/** A session expires this long after its last refresh. */
const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;

interface TokenRequest {
  authSessionId: string;
  isRefreshable: boolean;
  parentRefreshHash: Buffer | null;
}

const issueTokens = async (
  db: Queryable,
  {authSessionId, isRefreshable, parentRefreshHash}: TokenRequest,
  now: Date,
): Promise<TokenPair> => {
  const accessToken = generateToken();
  const refreshToken = isRefreshable ? generateToken() : undefined;
  await db
    .insertInto('authTokens')
    .values({
      authSessionId,
      parentRefreshHash,
      accessHash: hashToken(accessToken),
      refreshHash: refreshToken ? hashToken(refreshToken) : null,
      accessExpiresAt: new Date(now.getTime() + ACCESS_TOKEN_LIFETIME_MS),
    })
    .execute();
  return {accessToken, refreshToken};
};

export const createAuthSession = async (
  db: Queryable,
  memberId: string,
  isRefreshable: boolean,
  now: Date,
): Promise<TokenPair> => {
  const lifetimeMs = isRefreshable
    ? SESSION_IDLE_TIMEOUT_MS
    : ACCESS_TOKEN_LIFETIME_MS;
  const session = await db
    .insertInto('authSessions')
    .values({memberId, expiresAt: new Date(now.getTime() + lifetimeMs)})
    .returning('id')
    .executeTakeFirstOrThrow();
  return issueTokens(
    db,
    {authSessionId: session.id, isRefreshable, parentRefreshHash: null},
    now,
  );
};

export const deleteAuthSession = async (
  db: Queryable,
  authSessionId: string,
): Promise<void> => {
  await db.deleteFrom('authSessions').where('id', '=', authSessionId).execute();
};

export const deleteMemberAuthSessions = async (
  db: Queryable,
  memberId: string,
  exceptAuthSessionId: string | null = null,
): Promise<void> => {
  await db
    .deleteFrom('authSessions')
    .where('memberId', '=', memberId)
    .where('id', 'is distinct from', exceptAuthSessionId)
    .execute();
};

/** Returns undefined instead of throwing, so that deleting a replayed session commits. */
const rotateRefreshToken = async (
  transaction: Queryable,
  refreshHash: Buffer,
  now: Date,
): Promise<TokenPair | undefined> => {
  const token = await transaction
    .selectFrom('authTokens')
    .innerJoin('authSessions', 'authSessions.id', 'authTokens.authSessionId')
    .select(builder => [
      'authSessionId',
      builder(
        'lastUsedRefreshHash',
        'is not distinct from',
        builder.ref('refreshHash'),
      ).as('isRepeat'),
      builder(
        'lastUsedRefreshHash',
        'is not distinct from',
        builder.ref('parentRefreshHash'),
      ).as('isSuccessor'),
    ])
    .where('refreshHash', '=', refreshHash)
    .where('authSessions.expiresAt', '>', now.toISOString())
    .forUpdate('authSessions')
    .executeTakeFirst();
  if (!token) {
    return undefined;
  }
  const {authSessionId} = token;
  if (!token.isRepeat && !token.isSuccessor) {
    await deleteAuthSession(transaction, authSessionId);
    return undefined;
  }
  await transaction
    .updateTable('authSessions')
    .set({
      lastUsedRefreshHash: refreshHash,
      expiresAt: new Date(now.getTime() + SESSION_IDLE_TIMEOUT_MS),
    })
    .where('id', '=', authSessionId)
    .execute();
  await transaction
    .deleteFrom('authTokens')
    .where('authSessionId', '=', authSessionId)
    .where(
      'accessExpiresAt',
      '<',
      new Date(now.getTime() - SESSION_IDLE_TIMEOUT_MS).toISOString(),
    )
    .execute();
  return issueTokens(
    transaction,
    {authSessionId, isRefreshable: true, parentRefreshHash: refreshHash},
    now,
  );
};

/**
 * Exchanges `refreshToken` for a new pair. The exchange can be repeated, as
 * after a lost reply, until a successor is used; a later repeat ends the session.
 */
export const refreshAuthSession = async (
  db: Queryable,
  refreshToken: string,
  now: Date,
): Promise<TokenPair> => {
  const tokens = await db
    .transaction()
    .execute(transaction =>
      rotateRefreshToken(transaction, hashToken(refreshToken), now),
    );
  if (!tokens) {
    throw new HttpError(401, 'session_ended', SESSION_ENDED_MESSAGE);
  }
  return tokens;
};
