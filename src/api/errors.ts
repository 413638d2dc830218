import {errorBodySchema} from '@chalkspot/core/contract/schemas';
import type {TFunction} from 'i18next';

/** The server answered with a 4xx or 5xx status. */
export class ApiError extends Error {
  readonly statusCode: number;
  /** Undefined when the body is not the server's `{code, message}`, as from a proxy. */
  readonly code?: string;
  readonly serverMessage?: string;

  constructor(statusCode: number, body?: unknown) {
    const errorBody = errorBodySchema.safeParse(body).data;
    super(
      `Request failed with status ${statusCode} and code ${errorBody?.code}`,
    );
    this.statusCode = statusCode;
    this.code = errorBody?.code;
    this.serverMessage = errorBody?.message;
  }
}

/** No response arrived. The server may or may not have applied the request. */
export class ConnectionError extends Error {}

/** True for a failed request, as opposed to a fault in the app. */
export const isRequestError = (error: unknown): boolean =>
  error instanceof ApiError || error instanceof ConnectionError;

export const hasErrorCode = (error: unknown, code: string): error is ApiError =>
  error instanceof ApiError && error.code === code;

export const hasStatusCode = (
  error: unknown,
  statusCode: number,
): error is ApiError =>
  error instanceof ApiError && error.statusCode === statusCode;

/** Returns the text that tells a member about `error`. */
export const describeError = (error: unknown, t: TFunction): string => {
  if (error instanceof ConnectionError) {
    return t('common.connectionFailed');
  }
  return (
    (error instanceof ApiError && error.serverMessage) ||
    t('common.unexpectedError')
  );
};
