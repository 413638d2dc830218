import {
  captureException,
  type ErrorEvent,
  init,
  setUser,
} from '@sentry/react-native';
import type {CrashReporter} from '../services/crashReporter';

/** Breadcrumbs, requests and extras can hold URLs, tokens and health data. */
const removePersonalData = (event: ErrorEvent): ErrorEvent => ({
  ...event,
  user: event.user && {id: event.user.id},
  breadcrumbs: undefined,
  request: undefined,
  extra: undefined,
});

export const createCrashReporter = (dsn: string | undefined): CrashReporter => {
  if (!dsn) {
    return {setMemberId: () => {}, reportError: () => {}};
  }
  init({
    dsn,
    beforeSend: removePersonalData,
    // A native crash skips `beforeSend`, so the native SDKs must not collect these.
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableAutoBreadcrumbTracking: false,
    enableNetworkBreadcrumbs: false,
    enableMemoryIntrospection: false,
    // A session would report each use of the app under the member's id.
    enableAutoSessionTracking: false,
  });
  return {
    setMemberId: memberId => setUser(memberId === null ? null : {id: memberId}),
    reportError: error => {
      captureException(error);
    },
  };
};
