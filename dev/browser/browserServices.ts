import type {Services} from '../../src/services';
import {fileService} from './standIns/files';
import {connectivity, httpAdapter} from './standIns/network';
import {createNotifier} from './standIns/notifier';
import {storage, tokenVault} from './standIns/storage';

export const createBrowserServices = (): Services => ({
  apiUrl: `${window.location.origin}/api`,
  httpAdapter,
  storage,
  tokenVault,
  connectivity,
  notifier: createNotifier(),
  files: fileService,
  crashReporter: {
    setMemberId: () => {},
    reportError: error => console.error(error),
  },
});
