import BackgroundFetch from 'react-native-background-fetch';

const MIN_FETCH_INTERVAL_MINUTES = 15;

/** The next fetch or the next launch repeats the work. */
const ignoreFetchError = (): void => {};

/** Runs `sync` whenever the system wakes the app. Call it once, while the bundle loads. */
export const registerBackgroundFetch = (sync: () => Promise<void>): void => {
  const runTask = async (taskId: string): Promise<void> => {
    await sync().catch(ignoreFetchError);
    BackgroundFetch.finish(taskId);
  };
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
  );
  // configure rejects when the member has turned Background App Refresh off.
  BackgroundFetch.configure(
    {
      minimumFetchInterval: MIN_FETCH_INTERVAL_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      enableHeadless: true,
      stopOnTerminate: false,
      startOnBoot: true,
    },
    runTask,
    taskId => BackgroundFetch.finish(taskId),
  ).catch(ignoreFetchError);
};
