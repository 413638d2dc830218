import type {Access} from '@chalkspot/core/contract/route';
import {MEMBERSHIP_LAPSED_CODE} from '@chalkspot/core/membership/status';
import type {CalendarDate} from '@chalkspot/core/time';
import type {ServerContext} from '../context';
import {createBatcher} from '../database/batcher';
import {type Database, runPreparedStatement} from '../database/connection';
import {HttpError} from '../http/errors';
import {hashToken} from './tokens';

export interface GymCaller {
  gymId: string;
  timezone: string;
  currency: string;
  /** The server's time when the request was authenticated. */
  now: Date;
  /** The date of `now` in the gym's zone. */
  today: CalendarDate;
}

export interface MemberCaller extends GymCaller {
  memberId: string;
  authSessionId: string;
  isLapsed: boolean;
}

export interface CallerByAccess {
  public: null;
  anyMember: MemberCaller;
  activeMember: MemberCaller;
  office: GymCaller;
  turnstile: GymCaller;
}

/** Resolves the `authorization` header to a caller that `access` admits, or throws a 401 or 403. */
export type Authenticator = (
  access: Access,
  authorization: string | undefined,
) => Promise<CallerByAccess[Access]>;

const MAX_BATCH_SIZE = 200;
const MAX_CONCURRENT_BATCHES = 2;

const GYM_TODAY = '($2::timestamptz AT TIME ZONE gyms.timezone)::date';
const GYM_COLUMNS = `gyms.id AS "gymId", gyms.timezone, gyms.currency, ${GYM_TODAY} AS today`;

/** $1 is a JSON array of token hashes in hex. PostgreSQL would plan again for each SQL array. */
const MEMBERS_STATEMENT = {
  name: 'authenticateMembers',
  text: `
    SELECT token_hash AS "tokenHash", ${GYM_COLUMNS}, members.id AS "memberId",
      auth_sessions.id AS "authSessionId",
      NOT EXISTS (SELECT FROM list_valid_terms(members.id, ${GYM_TODAY})) AS "isLapsed"
    FROM unnest(ARRAY(SELECT json_array_elements_text($1))) AS token_hash
    JOIN auth_tokens ON auth_tokens.access_hash = decode(token_hash, 'hex')
    JOIN auth_sessions ON auth_sessions.id = auth_tokens.auth_session_id
    JOIN members ON members.id = auth_sessions.member_id
    JOIN gyms ON gyms.id = members.gym_id
    WHERE auth_tokens.access_expires_at > $2`,
};

const GYM_KEY_BY_ACCESS = {
  office: {
    statement: {
      name: 'authenticateOffice',
      text: `SELECT ${GYM_COLUMNS} FROM gyms WHERE office_key_hash = $1`,
    },
    refusalMessage: 'Send the gym’s office key as a Bearer token.',
  },
  turnstile: {
    statement: {
      name: 'authenticateTurnstile',
      text: `SELECT ${GYM_COLUMNS} FROM gyms WHERE entry_key_hash = $1`,
    },
    refusalMessage: 'Send the gym’s entry key as a Bearer token.',
  },
};

export const SESSION_ENDED_MESSAGE =
  'Your session has ended. Please sign in again.';

/** Returns the caller of each of `accessTokens`, or undefined for an invalid one. */
const findMemberCallers = async (
  {pool}: Database,
  accessTokens: string[],
  now: Date,
): Promise<(MemberCaller | undefined)[]> => {
  const tokenHashes = accessTokens.map(token =>
    hashToken(token).toString('hex'),
  );
  const rows = await runPreparedStatement<MemberCaller & {tokenHash: string}>(
    pool,
    MEMBERS_STATEMENT,
    [JSON.stringify(tokenHashes), now.toISOString()],
  );
  const callerByHash = new Map(
    rows.map(({tokenHash, ...caller}) => [tokenHash, {...caller, now}]),
  );
  return tokenHashes.map(tokenHash => callerByHash.get(tokenHash));
};

const authenticateGym = async (
  {pool}: Database,
  access: keyof typeof GYM_KEY_BY_ACCESS,
  key: string,
  now: Date,
): Promise<GymCaller> => {
  const {statement, refusalMessage} = GYM_KEY_BY_ACCESS[access];
  const [gym] = await runPreparedStatement<GymCaller>(pool, statement, [
    hashToken(key),
    now.toISOString(),
  ]);
  if (!gym) {
    throw new HttpError(401, 'unauthorized', refusalMessage);
  }
  return {...gym, now};
};

export const createAuthenticator = ({
  database,
  clock,
}: ServerContext): Authenticator => {
  // Requests that arrive together share one query, so a rush does not fill the pool.
  const findMemberCaller = createBatcher<string, MemberCaller | undefined>({
    maxBatchSize: MAX_BATCH_SIZE,
    maxConcurrentBatches: MAX_CONCURRENT_BATCHES,
    getKey: accessToken => accessToken,
    runBatch: accessTokens =>
      findMemberCallers(database, accessTokens, clock.getNow()),
  });

  return async (access, authorization) => {
    if (access === 'public') {
      return null;
    }
    const token = /^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1] ?? '';
    if (access === 'office' || access === 'turnstile') {
      return authenticateGym(database, access, token, clock.getNow());
    }
    const caller = await findMemberCaller(token);
    if (!caller) {
      throw new HttpError(401, 'unauthorized', SESSION_ENDED_MESSAGE);
    }
    if (access === 'activeMember' && caller.isLapsed) {
      throw new HttpError(
        403,
        MEMBERSHIP_LAPSED_CODE,
        'No active membership – contact your gym',
      );
    }
    return caller;
  };
};
