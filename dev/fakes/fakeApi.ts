import type {
  AnyRouteInput,
  Route,
  RouteInput,
  RouteResponse,
} from '@chalkspot/core/contract/route';
import type {AxiosAdapter, InternalAxiosRequestConfig} from 'axios';
import {
  addSimulatedFaults,
  buildResponse,
  type NetworkFaults,
} from './simulatedFaults';

export type FakeRequest<R extends Route> = RouteInput<R> & {
  accessToken?: string;
};

type Responder<R extends Route> = (
  request: FakeRequest<R>,
) => RouteResponse<R> | Promise<RouteResponse<R>>;

/** Throw this from a responder to answer with an error status. */
export class FakeHttpError extends Error {
  readonly statusCode: number;
  readonly code: string;

  constructor(statusCode: number, code = 'refused', message = 'Refused.') {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
  }
}

/** An axios adapter that answers from fixtures. It holds no rules; a route without a responder answers 404. */
export interface FakeApi {
  adapter: AxiosAdapter;
  /** Mutable: set `delayMs` or `failure` at any time. */
  faults: NetworkFaults;
  setResponder<R extends Route>(route: R, responder: Responder<R>): void;
  listRequests<R extends Route>(route: R): FakeRequest<R>[];
}

/** Returns the input of the request `config`, or undefined if it is not for `route`. */
const matchRequest = (
  route: Route,
  config: InternalAxiosRequestConfig,
): AnyRouteInput | undefined => {
  const url = new URL(config.url ?? '', config.baseURL);
  const match = new RegExp(
    `^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`,
  ).exec(url.pathname);
  if (!match || config.method?.toUpperCase() !== route.method) {
    return undefined;
  }
  const body =
    typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
  return {
    params: {...match.groups},
    query: Object.fromEntries(url.searchParams),
    body,
  };
};

const countParams = (route: Route): number => route.path.split(':').length;

export const createFakeApi = (): FakeApi => {
  const responders = new Map<Route, (request: never) => unknown>();
  const requests: {route: Route; request: unknown}[] = [];
  const faults: NetworkFaults = {delayMs: 0, failure: 'none'};

  const answerRequest: AxiosAdapter = async config => {
    // As on the server, a static path wins over one with params.
    const route = [...responders.keys()]
      .sort((left, right) => countParams(left) - countParams(right))
      .find(candidate => matchRequest(candidate, config));
    if (!route) {
      return buildResponse(config, 404, {
        code: 'not_found',
        message: `No responder for ${config.method} ${config.url}`,
      });
    }
    const request = {
      ...matchRequest(route, config),
      accessToken: config.headers.Authorization?.toString().replace(
        'Bearer ',
        '',
      ),
    };
    requests.push({route, request});
    try {
      return buildResponse(
        config,
        200,
        await responders.get(route)?.(request as never),
      );
    } catch (error) {
      if (error instanceof FakeHttpError) {
        return buildResponse(config, error.statusCode, {
          code: error.code,
          message: error.message,
        });
      }
      throw error;
    }
  };

  return {
    adapter: addSimulatedFaults(answerRequest, () => faults),
    faults,
    setResponder: (route, responder) => responders.set(route, responder),
    listRequests: <R extends Route>(route: R) =>
      requests
        .filter(entry => entry.route === route)
        .map(entry => entry.request as FakeRequest<R>),
  };
};
