import {authRoutes, type Credentials} from '@chalkspot/core/auth/contract';
import {gymRoutes} from '@chalkspot/core/gyms/contract';
import {membershipRoutes} from '@chalkspot/core/membership/contract';
import {isLapsedStatus} from '@chalkspot/core/membership/status';
import {profileRoutes} from '@chalkspot/core/profile/contract';
import {hasStatusCode} from '../api/errors';
import type {Transport} from '../api/transport';
import type {Account} from '../stores/savedAccount';

export interface Authentication {
  account: Account;
  isLapsed: boolean;
}

const ignoreNotFound = (error: unknown): undefined => {
  if (!hasStatusCode(error, 404)) {
    throw error;
  }
};

/** Checks `credentials` and the membership with the server. It stores nothing. */
export const authenticateMember = async (
  transport: Transport,
  credentials: Credentials,
): Promise<Authentication> => {
  const tokens = await transport.sendRequest(authRoutes.signIn, {
    body: credentials,
  });
  const {accessToken} = tokens;
  const [member, gym, membership] = await Promise.all([
    transport.sendRequest(profileRoutes.getMember, {}, {accessToken}),
    transport.sendRequest(gymRoutes.getGym, {}, {accessToken}),
    transport
      .sendRequest(membershipRoutes.getMembership, {}, {accessToken})
      .catch(ignoreNotFound),
  ]);
  const isLapsed = !membership || isLapsedStatus(membership.status);
  return {
    isLapsed,
    account: {
      snapshot: {member, gym, membership},
      tokens: isLapsed ? {accessToken} : tokens,
    },
  };
};
