import type {Access} from '@chalkspot/core/contract/route';
import {MEMBERSHIP_LAPSED_CODE} from '@chalkspot/core/membership/status';
import type {CalendarDate} from '@chalkspot/core/time';
import type {Database} from '../database/connection';
import {HttpError} from '../http/errors';
import {hashToken} from './tokens';

export interface GymCaller {
  gymId: string;
  timezone: string;
  currency: string;
  /** The server's time when the request was received. */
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

const GYM_TODAY = '($2::timestamptz AT TIME ZONE gyms.timezone)::date';
const GYM_COLUMNS = `gyms.id AS "gymId", gyms.timezone, gyms.currency, ${GYM_TODAY} AS today`;

const MEMBER_STATEMENT = {
  name: 'authenticateMember',
  text: `
    SELECT ${GYM_COLUMNS}, members.id AS "memberId", auth_sessions.id AS "authSessionId",
      NOT EXISTS (SELECT FROM list_valid_terms(members.id, ${GYM_TODAY})) AS "isLapsed"
    FROM auth_tokens
    JOIN auth_sessions ON auth_sessions.id = auth_tokens.auth_session_id
    JOIN members ON members.id = auth_sessions.member_id
    JOIN gyms ON gyms.id = members.gym_id
    WHERE auth_tokens.access_hash = $1 AND auth_tokens.access_expires_at > $2`,
};

/** Prepared statements that take the token's hash as $1 and the current time as $2. */
const STATEMENT_BY_ACCESS = {
  anyMember: MEMBER_STATEMENT,
  activeMember: MEMBER_STATEMENT,
  office: {
    name: 'authenticateOffice',
    text: `SELECT ${GYM_COLUMNS} FROM gyms WHERE office_key_hash = $1`,
  },
  turnstile: {
    name: 'authenticateTurnstile',
    text: `SELECT ${GYM_COLUMNS} FROM gyms WHERE entry_key_hash = $1`,
  },
};

export const SESSION_ENDED_MESSAGE =
  'Your session has ended. Please sign in again.';

const UNAUTHORIZED_MESSAGE_BY_ACCESS = {
  anyMember: SESSION_ENDED_MESSAGE,
  activeMember: SESSION_ENDED_MESSAGE,
  office: 'Send the gym’s office key as a Bearer token.',
  turnstile: 'Send the gym’s entry key as a Bearer token.',
};

/** Resolves the `authorization` header to a caller that `access` admits, or throws a 401 or 403. */
export const authenticateCaller = async (
  {pool}: Database,
  access: Access,
  authorization: string | undefined,
  now: Date,
): Promise<CallerByAccess[Access]> => {
  if (access === 'public') {
    return null;
  }
  const token = /^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1] ?? '';
  const {rows} = await pool.query<GymCaller | MemberCaller>({
    ...STATEMENT_BY_ACCESS[access],
    values: [hashToken(token), now.toISOString()],
  });
  const [caller] = rows;
  if (!caller) {
    throw new HttpError(
      401,
      'unauthorized',
      UNAUTHORIZED_MESSAGE_BY_ACCESS[access],
    );
  }
  if (access === 'activeMember' && 'isLapsed' in caller && caller.isLapsed) {
    throw new HttpError(
      403,
      MEMBERSHIP_LAPSED_CODE,
      'No active membership – contact your gym',
    );
  }
  return {...caller, now};
};
