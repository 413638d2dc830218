import type {z} from 'zod';

/**
 * Who may call a route. `anyMember` admits lapsed members, `activeMember` does
 * not. `office` takes the gym's office key and `turnstile` its entry key.
 */
export type Access =
  'public' | 'anyMember' | 'activeMember' | 'office' | 'turnstile';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** A path pattern in which `:name` stands for `params.name`. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  /** A JSON request body. */
  body?: z.ZodType;
  /** A binary request body, instead of `body`. */
  upload?: {contentTypes: readonly string[]; maxBytes: number};
  /** A JSON response. A route with neither this nor `download` answers 204. */
  response?: z.ZodType;
  /** The content type of a file response, instead of `response`. */
  download?: string;
}

export interface UploadedFile {
  contentType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export type RequestPart = 'params' | 'query' | 'body';

/** What a client passes to call the route `R`. */
export type RouteInput<R extends Route> = {
  [Part in keyof R & RequestPart]: z.input<R[Part]>;
} & {[Part in keyof R & 'upload']: UploadedFile};

export type RouteResponse<R extends Route> = R extends {response: z.ZodType}
  ? z.output<R['response']>
  : void;

/** The input of any route, for the clients that serialise it. */
export interface AnyRouteInput {
  params?: Record<string, string>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  upload?: UploadedFile;
}

export const defineRoute = <const R extends Route>(route: R): R => route;

/** Returns the path and query string of one request to `route`. */
export const buildRequestPath = (
  route: Route,
  {params = {}, query = {}}: AnyRouteInput,
): string => {
  const path = route.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const queryPairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return queryPairs.length > 0 ? `${path}?${queryPairs.join('&')}` : path;
};
