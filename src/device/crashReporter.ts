import {captureException, init, setUser} from '@sentry/react-native';
import type {CrashReporter} from '../services/crashReporter';

/** Without a `dsn`, Sentry is never initialised and its functions do nothing. */
export const createCrashReporter = (dsn: string | undefined): CrashReporter => {
  if (dsn) {
    init({
      dsn,
      sendDefaultPii: false,
      // Breadcrumbs, requests and extras can hold URLs and on-screen health data.
      maxBreadcrumbs: 0,
      beforeSend: event => ({
        ...event,
        breadcrumbs: undefined,
        request: undefined,
        extra: undefined,
      }),
    });
  }
  return {
    setMemberId: memberId => setUser(memberId === null ? null : {id: memberId}),
    reportError: error => {
      captureException(error);
    },
  };
};
