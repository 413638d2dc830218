import {
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import {Linking} from 'react-native';
import {createHealthKitService} from '../../src/device/healthKit';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: {unknown: 0, shouldRequest: 1, unnecessary: 2},
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const START = new Date(2027, 0, 7);
const END = new Date(2027, 0, 8);
const QUANTITY_BY_UNIT = {count: 6240, kcal: 312, min: 41};

const health = createHealthKitService();

beforeEach(() => {
  jest.clearAllMocks();
  queryStatisticsCollectionForQuantity.mockImplementation(
    async (_identifier, _statistics, anchorDate, _interval, {unit}) => [
      {startDate: anchorDate, sumQuantity: {quantity: QUANTITY_BY_UNIT[unit]}},
    ],
  );
});

test.each([
  [false, 0, 'unavailable'],
  [true, 0, 'notGranted'],
  [true, 1, 'notGranted'],
  [true, 2, 'granted'],
])(
  'availability %s and request status %s give the access %s',
  async (isAvailable, status, expectedAccess) => {
    isHealthDataAvailable.mockReturnValue(isAvailable);
    getRequestStatusForAuthorization.mockResolvedValue(status);

    expect(await health.getAccess()).toBe(expectedAccess);
  },
);

test('requests read access to exactly the types that it queries', async () => {
  await health.requestAccess();
  await health.listReadings(START, END);

  expect(requestAuthorization).toHaveBeenCalledWith({
    toRead: queryStatisticsCollectionForQuantity.mock.calls.map(
      ([identifier]) => identifier,
    ),
  });
});

test('reads steps, kilocalories and minutes by local date', async () => {
  expect(await health.listReadings(START, END)).toEqual([
    {date: '2027-01-07', metric: 'steps', value: 6240},
    {date: '2027-01-07', metric: 'calories', value: 312},
    {date: '2027-01-07', metric: 'activeMin', value: 41},
  ]);
});

test.each([
  ['a refused read', []],
  ['a day without a sum', [{startDate: START}]],
  [
    'a partial day before the range',
    [{startDate: new Date(2027, 0, 6), sumQuantity: {quantity: 12}}],
  ],
])('%s gives no reading', async (_name, buckets) => {
  queryStatisticsCollectionForQuantity.mockResolvedValue(buckets);

  expect(await health.listReadings(START, END)).toEqual([]);
});

test('a read on a locked phone rejects instead of reporting no data', async () => {
  queryStatisticsCollectionForQuantity.mockRejectedValue(
    new Error('Protected health data is inaccessible'),
  );

  await expect(health.listReadings(START, END)).rejects.toThrow('inaccessible');
});

test('the Settings link opens Settings when Health cannot be opened', async () => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));

  await health.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
