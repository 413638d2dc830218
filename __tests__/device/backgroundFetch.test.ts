import BackgroundFetch from 'react-native-background-fetch';
import {registerBackgroundFetch} from '../../src/device/backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  BackgroundFetch.configure.mockResolvedValue(2);
});

test('finishes the task when the sync fails', async () => {
  registerBackgroundFetch(() => Promise.reject(new Error('offline')));

  await BackgroundFetch.configure.mock.lastCall[1]('task-1');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('finishes a headless task that timed out, without syncing', async () => {
  const sync = jest.fn();
  registerBackgroundFetch(sync);

  await BackgroundFetch.registerHeadlessTask.mock.lastCall[0]({
    taskId: 'task-1',
    timeout: true,
  });

  expect(sync).not.toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

test('still syncs headless when configure is refused', async () => {
  BackgroundFetch.configure.mockRejectedValue(1);
  const sync = jest.fn().mockResolvedValue();
  registerBackgroundFetch(sync);

  await BackgroundFetch.registerHeadlessTask.mock.lastCall[0]({
    taskId: 'task-1',
    timeout: false,
  });

  expect(sync).toHaveBeenCalledTimes(1);
});
