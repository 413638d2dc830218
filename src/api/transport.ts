import {
  type AnyRouteInput,
  buildRequestPath,
  type Route,
  type RouteInput,
  type RouteResponse,
} from '@chalkspot/core/contract/route';
import {SERVER_TIME_HEADER} from '@chalkspot/core/contract/system';
import axios from 'axios';
import type {Services} from '../services';
import type {LocalFile} from '../services/files';
import {type NetworkStore, recordServerTime} from '../stores/networkStore';
import {ApiError, ConnectionError} from './errors';
import {createReachabilityProbe} from './reachability';

const REQUEST_TIMEOUT_MS = 15_000;
const FILE_TRANSFER_TIMEOUT_MS = 60_000;

export type DownloadRoute = Route & {download: string};

export interface RequestOptions {
  accessToken?: string;
  signal?: AbortSignal;
  timeoutMs?: number;
}

/** Sends single requests. Each method rejects with an `ApiError` or a `ConnectionError`. */
export interface Transport {
  sendRequest<R extends Route>(
    route: R,
    input: RouteInput<R>,
    options?: RequestOptions,
  ): Promise<RouteResponse<R>>;
  downloadFile<R extends DownloadRoute>(
    route: R,
    input: RouteInput<R>,
    fileName: string,
    accessToken: string,
  ): Promise<LocalFile>;
  probeServer(): Promise<void>;
}

const buildAuthHeaders = (accessToken?: string): Record<string, string> =>
  accessToken ? {Authorization: `Bearer ${accessToken}`} : {};

export const createTransport = (
  {apiUrl, httpAdapter, files}: Services,
  network: NetworkStore,
): Transport => {
  const http = axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    validateStatus: null,
  });
  const probeServer = createReachabilityProbe(http, network);

  // The axios error is dropped because it carries the request's token and body.
  const throwConnectionError = (route: Route, signal?: AbortSignal): never => {
    if (!signal?.aborted) {
      probeServer();
    }
    throw new ConnectionError(`No response to ${route.method} ${route.path}`);
  };

  const sendRequest = async <R extends Route>(
    route: R,
    routeInput: RouteInput<R>,
    {accessToken, signal, timeoutMs}: RequestOptions = {},
  ): Promise<RouteResponse<R>> => {
    const input = routeInput as AnyRouteInput;
    const sentAtMs = Date.now();
    const response = await http
      .request<RouteResponse<R>>({
        method: route.method,
        url: buildRequestPath(route, input),
        // Without a body, axios would label a POST or PUT as form data.
        headers: {
          ...buildAuthHeaders(accessToken),
          'Content-Type': input.upload?.contentType ?? 'application/json',
        },
        data: input.upload?.bytes ?? input.body,
        timeout:
          timeoutMs ??
          (input.upload ? FILE_TRANSFER_TIMEOUT_MS : REQUEST_TIMEOUT_MS),
        signal,
      })
      .catch(() => throwConnectionError(route, signal));
    const serverTimeMs = Date.parse(
      String(response.headers[SERVER_TIME_HEADER]),
    );
    if (Number.isNaN(serverTimeMs)) {
      // A proxy or a captive portal answered, not the server.
      throwConnectionError(route);
    }
    recordServerTime(network, serverTimeMs, sentAtMs);
    if (response.status >= 400) {
      throw new ApiError(response.status, response.data);
    }
    network.setState({isServerReachable: true});
    return response.data;
  };

  return {
    sendRequest,
    probeServer,
    downloadFile: async (route, input, fileName, accessToken) => {
      const {statusCode, file} = await files
        .downloadFile({
          url: apiUrl + buildRequestPath(route, input as AnyRouteInput),
          headers: buildAuthHeaders(accessToken),
          timeoutMs: FILE_TRANSFER_TIMEOUT_MS,
          mimeType: route.download,
          fileName,
        })
        .catch(() => throwConnectionError(route));
      if (!file) {
        throw new ApiError(statusCode);
      }
      return file;
    },
  };
};
