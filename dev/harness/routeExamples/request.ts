import {buildRequestPath, type Route} from '@chalkspot/core/contract/route';
import type {ExampleInput} from './example';

export interface HttpRequest {
  method: string;
  path: string;
  headers: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
}

export const buildHttpRequest = (
  route: Route,
  input: ExampleInput,
  bearerToken?: string,
): HttpRequest => ({
  method: route.method,
  path: buildRequestPath(route, input),
  headers: {
    'content-type': input.upload?.contentType ?? 'application/json',
    ...(bearerToken && {authorization: `Bearer ${bearerToken}`}),
    ...input.headers,
  },
  body: input.upload?.bytes ?? JSON.stringify(input.body),
});
