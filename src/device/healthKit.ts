import {
  ACTIVITY_METRICS,
  type ActivityMetric,
  type HealthReading,
} from '@chalkspot/core/activity/days';
import {getLocalDate} from '@chalkspot/core/time';
import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import {Linking} from 'react-native';
import type {HealthService} from '../services/health';

const HEALTH_APP_URL = 'x-apple-health://';

/** Without a unit, HealthKit uses the member's preferred one, such as kJ. */
const QUANTITY_BY_METRIC = {
  steps: {identifier: 'HKQuantityTypeIdentifierStepCount', unit: 'count'},
  calories: {
    identifier: 'HKQuantityTypeIdentifierActiveEnergyBurned',
    unit: 'kcal',
  },
  activeMin: {
    identifier: 'HKQuantityTypeIdentifierAppleExerciseTime',
    unit: 'min',
  },
} as const;

const READ_REQUEST = {
  toRead: ACTIVITY_METRICS.map(metric => QUANTITY_BY_METRIC[metric].identifier),
};

/** A statistics query merges the phone's and the watch's samples, which a sum would count twice. */
const listMetricReadings = async (
  metric: ActivityMetric,
  start: Date,
  end: Date,
): Promise<HealthReading[]> => {
  const {identifier, unit} = QUANTITY_BY_METRIC[metric];
  const buckets = await queryStatisticsCollectionForQuantity(
    identifier,
    ['cumulativeSum'],
    start,
    {day: 1},
    {unit, filter: {date: {startDate: start, endDate: end}}},
  );
  return buckets.flatMap(({startDate, sumQuantity}) =>
    // A sample that crosses a bound of the range adds a partial bucket outside it.
    sumQuantity && startDate && startDate >= start && startDate < end
      ? {date: getLocalDate(startDate), metric, value: sumQuantity.quantity}
      : [],
  );
};

export const createHealthKitService = (): HealthService => ({
  source: 'healthKit',
  getAccess: async () => {
    if (!isHealthDataAvailable()) {
      return 'unavailable';
    }
    const status = await getRequestStatusForAuthorization(READ_REQUEST);
    return status === AuthorizationRequestStatus.unnecessary
      ? 'granted'
      : 'notGranted';
  },
  requestAccess: async () => {
    await requestAuthorization(READ_REQUEST);
  },
  listReadings: async (start, end) => {
    const readings = await Promise.all(
      ACTIVITY_METRICS.map(metric => listMetricReadings(metric, start, end)),
    );
    return readings.flat();
  },
  openSettings: () =>
    Linking.openURL(HEALTH_APP_URL).catch(() => Linking.openSettings()),
});
