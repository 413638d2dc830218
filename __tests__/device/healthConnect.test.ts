import {Linking} from 'react-native';
import {
  aggregateGroupByPeriod,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
} from 'react-native-health-connect';
import {createHealthConnectService} from '../../src/device/healthConnect';

jest.mock('react-native-health-connect');

const START = new Date(2027, 0, 6);
const END = new Date(2027, 0, 8);
const TOTALS_BY_RECORD_TYPE = {
  Steps: {COUNT_TOTAL: 6240},
  ActiveCaloriesBurned: {
    ACTIVE_CALORIES_TOTAL: {inKilocalories: 312, inCalories: 312_000},
  },
  ExerciseSession: {EXERCISE_DURATION_TOTAL: {inSeconds: 2460}},
};

const health = createHealthConnectService();

const grantRecordTypes = recordTypes =>
  getGrantedPermissions.mockResolvedValue(
    recordTypes.map(recordType => ({accessType: 'read', recordType})),
  );

beforeEach(() => {
  jest.clearAllMocks();
  getSdkStatus.mockResolvedValue(3);
  initialize.mockResolvedValue(true);
  grantRecordTypes(Object.keys(TOTALS_BY_RECORD_TYPE));
  aggregateGroupByPeriod.mockImplementation(async ({recordType}) => [
    {
      startTime: '2027-01-07T00:00',
      result: {...TOTALS_BY_RECORD_TYPE[recordType], dataOrigins: ['watch']},
    },
  ]);
});

test.each([
  [1, 'unavailable'],
  [2, 'installRequired'],
  [3, 'granted'],
])('SDK status %s gives the access %s', async (status, expectedAccess) => {
  getSdkStatus.mockResolvedValue(status);

  expect(await health.getAccess()).toBe(expectedAccess);
});

test('a refusal leaves access not granted', async () => {
  requestPermission.mockResolvedValue([]);
  grantRecordTypes([]);

  await health.requestAccess();

  expect(await health.getAccess()).toBe('notGranted');
});

test('reads steps, kilocalories and minutes by local date', async () => {
  expect(await health.listReadings(START, END)).toEqual([
    {date: '2027-01-07', metric: 'steps', value: 6240},
    {date: '2027-01-07', metric: 'calories', value: 312},
    {date: '2027-01-07', metric: 'activeMin', value: 41},
  ]);
});

test('reads only the granted types', async () => {
  grantRecordTypes(['Steps']);

  expect(await health.listReadings(START, END)).toMatchObject([
    {metric: 'steps'},
  ]);
});

test('omits the zero of a day without data', async () => {
  aggregateGroupByPeriod.mockResolvedValue([
    {startTime: '2027-01-07T00:00', result: {COUNT_TOTAL: 0, dataOrigins: []}},
  ]);

  expect(await health.listReadings(START, END)).toEqual([]);
});

test('a failed read rejects instead of reporting no data', async () => {
  aggregateGroupByPeriod.mockRejectedValue(new Error('Rate limited'));

  await expect(health.listReadings(START, END)).rejects.toThrow('Rate limited');
});

test('the Settings link opens Health Connect', async () => {
  await health.openSettings();

  expect(openHealthConnectSettings).toHaveBeenCalled();
});

test('the Settings link opens the Play Store when Health Connect is missing', async () => {
  getSdkStatus.mockResolvedValue(2);

  await health.openSettings();

  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringContaining('id=com.google.android.apps.healthdata'),
  );
});
