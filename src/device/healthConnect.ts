import {
  ACTIVITY_METRICS,
  type ActivityMetric,
  type HealthReading,
} from '@chalkspot/core/activity/days';
import {Linking} from 'react-native';
import {
  aggregateGroupByPeriod,
  type AggregateResult,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import type {HealthAccess, HealthService} from '../services/health';

const PLAY_STORE_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

const RECORD_TYPE_BY_METRIC = {
  steps: 'Steps',
  calories: 'ActiveCaloriesBurned',
  activeMin: 'ExerciseSession',
} as const;

type Aggregate =
  | AggregateResult<'Steps'>
  | AggregateResult<'ActiveCaloriesBurned'>
  | AggregateResult<'ExerciseSession'>;

const getAggregateValue = (aggregate: Aggregate): number => {
  if ('COUNT_TOTAL' in aggregate) {
    return aggregate.COUNT_TOTAL;
  }
  return 'ACTIVE_CALORIES_TOTAL' in aggregate
    ? aggregate.ACTIVE_CALORIES_TOTAL.inKilocalories
    : aggregate.EXERCISE_DURATION_TOTAL.inSeconds / 60;
};

const listGrantedMetrics = async (): Promise<ActivityMetric[]> => {
  await initialize();
  const permissions = await getGrantedPermissions();
  return ACTIVITY_METRICS.filter(metric =>
    permissions.some(
      ({accessType, recordType}) =>
        accessType === 'read' && recordType === RECORD_TYPE_BY_METRIC[metric],
    ),
  );
};

/** Aggregation removes the overlap between apps, which a sum of records would count twice. */
const listMetricReadings = async (
  metric: ActivityMetric,
  start: Date,
  end: Date,
): Promise<HealthReading[]> => {
  const buckets = await aggregateGroupByPeriod({
    recordType: RECORD_TYPE_BY_METRIC[metric],
    timeRangeFilter: {
      operator: 'between',
      startTime: start.toISOString(),
      endTime: end.toISOString(),
    },
    timeRangeSlicer: {period: 'DAYS', length: 1},
  });
  // A bucket without data has a total of 0 and no origins. `startTime` is a local time.
  return buckets
    .filter(({result}) => result.dataOrigins.length > 0)
    .map(({startTime, result}) => ({
      date: startTime.slice(0, 10),
      metric,
      value: getAggregateValue(result as Aggregate),
    }));
};

const getAccess = async (): Promise<HealthAccess> => {
  switch (await getSdkStatus()) {
    case SdkAvailabilityStatus.SDK_AVAILABLE:
      return (await listGrantedMetrics()).length > 0 ? 'granted' : 'notGranted';
    case SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED:
      return 'installRequired';
    default:
      return 'unavailable';
  }
};

export const createHealthConnectService = (): HealthService => ({
  source: 'healthConnect',
  getAccess,
  requestAccess: async () => {
    await initialize();
    await requestPermission(
      Object.values(RECORD_TYPE_BY_METRIC).map(recordType => ({
        accessType: 'read',
        recordType,
      })),
    );
  },
  listReadings: async (start, end) => {
    const metrics = await listGrantedMetrics();
    const readings = await Promise.all(
      metrics.map(metric => listMetricReadings(metric, start, end)),
    );
    return readings.flat();
  },
  openSettings: async () => {
    if ((await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE) {
      openHealthConnectSettings();
    } else {
      await Linking.openURL(PLAY_STORE_URL);
    }
  },
});
