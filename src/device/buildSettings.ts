/** Babel replaces these reads with the values in the build's environment. */
declare const process: {
  env: {CHALKSPOT_API_URL?: string; CHALKSPOT_SENTRY_DSN?: string};
};

/** A debug build defaults to the server of `npm run dev`. A release has no default. */
export const API_URL = (
  process.env.CHALKSPOT_API_URL ?? 'http://localhost:5173/api'
).replace(/\/$/, '');

export const SENTRY_DSN = process.env.CHALKSPOT_SENTRY_DSN;
