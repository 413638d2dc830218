import {authRoutes, type TokenPair} from '@chalkspot/core/auth/contract';
import type {
  Route,
  RouteInput,
  RouteResponse,
} from '@chalkspot/core/contract/route';
import {MEMBERSHIP_LAPSED_CODE} from '@chalkspot/core/membership/status';
import type {LocalFile} from '../services/files';
import {ApiError, ConnectionError, hasErrorCode, hasStatusCode} from './errors';
import type {DownloadRoute, RequestOptions, Transport} from './transport';

/** The API as one signed-in member. It adds the bearer token and refreshes it once on a 401. */
export interface ApiClient {
  callRoute<R extends Route>(
    route: R,
    input: RouteInput<R>,
    options?: RequestOptions,
  ): Promise<RouteResponse<R>>;
  downloadFile<R extends DownloadRoute>(
    route: R,
    input: RouteInput<R>,
    fileName: string,
  ): Promise<LocalFile>;
  /** Rejects every later call, and every reply still in flight. */
  close(): void;
  /** Ends the sign-in on the server. It also works after `close`. */
  revokeTokens(): Promise<void>;
}

export interface ApiClientListeners {
  onTokensRefreshed(tokens: TokenPair): Promise<void>;
  onSessionExpired(): void;
  onMembershipLapsed(): void;
}

export const createApiClient = (
  transport: Transport,
  initialTokens: TokenPair,
  listeners: ApiClientListeners,
): ApiClient => {
  let tokens = initialTokens;
  let pendingRefresh: Promise<void> | undefined;
  let isClosed = false;

  const refreshTokens = async (): Promise<void> => {
    const {refreshToken} = tokens;
    if (!refreshToken) {
      throw new ApiError(401);
    }
    tokens = await transport.sendRequest(authRoutes.refreshTokens, {
      body: {refreshToken},
    });
    if (!isClosed) {
      await listeners.onTokensRefreshed(tokens);
    }
  };

  const sendWithRefresh = async <Result>(
    send: (accessToken: string) => Promise<Result>,
  ): Promise<Result> => {
    const {accessToken} = tokens;
    try {
      return await send(accessToken);
    } catch (error) {
      if (!hasStatusCode(error, 401)) {
        throw error;
      }
    }
    if (tokens.accessToken === accessToken) {
      pendingRefresh ??= refreshTokens().finally(() => {
        pendingRefresh = undefined;
      });
      await pendingRefresh;
    }
    return send(tokens.accessToken);
  };

  const assertOpen = (): void => {
    if (isClosed) {
      throw new ConnectionError('The API client is closed');
    }
  };

  const sendAsMember = async <Result>(
    send: (accessToken: string) => Promise<Result>,
  ): Promise<Result> => {
    assertOpen();
    try {
      return await sendWithRefresh(send).finally(assertOpen);
    } catch (error) {
      if (hasStatusCode(error, 401)) {
        listeners.onSessionExpired();
      } else if (hasErrorCode(error, MEMBERSHIP_LAPSED_CODE)) {
        listeners.onMembershipLapsed();
      }
      throw error;
    }
  };

  return {
    callRoute: (route, input, options) =>
      sendAsMember(accessToken =>
        transport.sendRequest(route, input, {...options, accessToken}),
      ),
    downloadFile: (route, input, fileName) =>
      sendAsMember(accessToken =>
        transport.downloadFile(route, input, fileName, accessToken),
      ),
    close: () => {
      isClosed = true;
    },
    revokeTokens: () =>
      sendWithRefresh(accessToken =>
        transport.sendRequest(authRoutes.signOut, {}, {accessToken}),
      ),
  };
};
