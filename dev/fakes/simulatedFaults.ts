import {SERVER_TIME_HEADER} from '@chalkspot/core/contract/system';
import {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

export interface NetworkFaults {
  delayMs: number;
  /** `lostReply` lets the server apply each write and then drops its response. */
  failure: 'none' | 'unreachable' | 'serverError' | 'lostReply';
}

export const buildResponse = (
  config: InternalAxiosRequestConfig,
  status: number,
  data: unknown,
): AxiosResponse => ({
  config,
  status,
  data,
  statusText: '',
  headers: {[SERVER_TIME_HEADER]: new Date().toISOString()},
});

/** Wraps `adapter`. `getFaults` is read again after the response, so a fault also hits requests in flight. */
export const addSimulatedFaults =
  (adapter: AxiosAdapter, getFaults: () => NetworkFaults): AxiosAdapter =>
  async config => {
    const networkError = new AxiosError(
      'Simulated network failure',
      AxiosError.ERR_NETWORK,
      config,
    );
    const {delayMs, failure} = getFaults();
    if (failure === 'unreachable') {
      throw networkError;
    }
    if (delayMs > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, delayMs));
    }
    if (failure === 'serverError') {
      return buildResponse(config, 500, {
        code: 'server_error',
        message: 'Something went wrong on our side. Please try again.',
      });
    }
    const response = await adapter(config);
    const laterFailure = getFaults().failure;
    if (
      laterFailure === 'unreachable' ||
      (laterFailure === 'lostReply' && config.method !== 'get')
    ) {
      throw networkError;
    }
    return response;
  };
