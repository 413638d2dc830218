/** Babel replaces these reads with the values in the build's environment. */
declare const process: {
  env: {CHALKSPOT_API_URL?: string; CHALKSPOT_SENTRY_DSN?: string};
};

export const API_URL =
  process.env.CHALKSPOT_API_URL ?? 'http://localhost:5173/api';

export const SENTRY_DSN = process.env.CHALKSPOT_SENTRY_DSN;
