import {
  type AnyRouteInput,
  buildRequestPath,
  type Route,
  type RouteInput,
  type RouteResponse,
} from '@chalkspot/core/contract/route';

/** A typed client of the contract for Node: seeding, tests and benchmarks. */
export interface HttpClient {
  /** Resolves to the raw response, whatever its status. */
  fetchRoute<R extends Route>(
    route: R,
    input: RouteInput<R>,
  ): Promise<Response>;
  /** Resolves to the response body, or rejects with an error that has `status`, `code` and `message`. */
  callRoute<R extends Route>(
    route: R,
    input: RouteInput<R>,
  ): Promise<RouteResponse<R>>;
}

export const createHttpClient = (
  baseUrl: string,
  bearerToken?: string,
): HttpClient => {
  const fetchRoute = <R extends Route>(
    route: R,
    routeInput: RouteInput<R>,
  ): Promise<Response> => {
    const input = routeInput as AnyRouteInput;
    return fetch(baseUrl + buildRequestPath(route, input), {
      method: route.method,
      headers: {
        'content-type': input.upload?.contentType ?? 'application/json',
        ...(bearerToken && {authorization: `Bearer ${bearerToken}`}),
      },
      body: input.upload?.bytes ?? JSON.stringify(input.body),
    });
  };

  return {
    fetchRoute,
    callRoute: async (route, input) => {
      const response = await fetchRoute(route, input);
      const text = await response.text();
      const body = text === '' ? undefined : JSON.parse(text);
      if (!response.ok) {
        throw Object.assign(new Error(body.message), {
          status: response.status,
          code: body.code,
          route: `${route.method} ${route.path}`,
        });
      }
      return body;
    },
  };
};
