import {createStore} from 'zustand/vanilla';
import type {Services} from '../../src/services';
import type {LocalFile} from '../../src/services/files';
import type {TokenVault} from '../../src/services/tokenVault';
import {createMemoryStorage} from '../../src/stores/memoryStorage';
import {createFakeApi, type FakeApi} from './fakeApi';
import {createFakeHealth} from './fakeHealth';
import {createFakeNotifier, type FakeNotifier} from './fakeNotifier';
import FakePdfView from './FakePdfView';
import {addDefaultFixtures} from './fixtures';

/** In-memory services for Jest. Reuse one instance across runtimes to simulate a restart. */
export interface FakeServices extends Services {
  api: FakeApi;
  notifier: FakeNotifier;
  sharedFiles: LocalFile[];
  reportedErrors: unknown[];
  setConnected(isConnected: boolean): void;
}

const createMemoryVault = (): TokenVault => {
  const secretStore = createStore<string | null>(() => null);
  return {
    readSecret: async () => secretStore.getState(),
    writeSecret: async secret => secretStore.setState(secret),
    clearSecret: async () => secretStore.setState(null),
  };
};

export const createFakeServices = (): FakeServices => {
  const api = createFakeApi();
  addDefaultFixtures(api);
  const connectionStore = createStore<boolean>(() => true);
  const brightnessStore = createStore<number>(() => 0.5);
  const sharedFiles: LocalFile[] = [];
  const reportedErrors: unknown[] = [];
  return {
    api,
    sharedFiles,
    reportedErrors,
    setConnected: isConnected => {
      api.faults.failure = isConnected ? 'none' : 'unreachable';
      connectionStore.setState(isConnected);
    },
    apiUrl: 'http://localhost',
    httpAdapter: api.adapter,
    storage: createMemoryStorage(),
    tokenVault: createMemoryVault(),
    connectivity: {
      subscribe: listener => {
        listener(connectionStore.getState());
        return connectionStore.subscribe(listener);
      },
    },
    notifier: createFakeNotifier(),
    health: createFakeHealth(),
    files: {
      downloadFile: async ({url, fileName, mimeType}) => ({
        statusCode: 200,
        file: {uri: url, fileName, mimeType},
      }),
      shareFile: async file => {
        sharedFiles.push(file);
      },
      removeAllFiles: async () => {},
    },
    PdfView: FakePdfView,
    photos: {pickPhoto: async () => ({status: 'cancelled'})},
    brightness: {
      getLevel: async () => brightnessStore.getState(),
      setLevel: async level => brightnessStore.setState(level),
    },
    checkout: {openCheckout: async () => 'awaitingConfirmation'},
    crashReporter: {
      setMemberId: () => {},
      reportError: error => reportedErrors.push(error),
    },
  };
};
