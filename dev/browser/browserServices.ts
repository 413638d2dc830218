import type {Services} from '../../src/services';
import {brightness} from './standIns/brightness';
import {checkout} from './standIns/checkout';
import {fileService} from './standIns/files';
import {healthService} from './standIns/health';
import {connectivity, httpAdapter} from './standIns/network';
import {createNotifier} from './standIns/notifier';
import PdfView from './standIns/PdfView';
import {photoService} from './standIns/photos';
import {storage, tokenVault} from './standIns/storage';

export const createBrowserServices = (): Services => ({
  apiUrl: `${window.location.origin}/api`,
  httpAdapter,
  storage,
  tokenVault,
  connectivity,
  notifier: createNotifier(),
  files: fileService,
  health: healthService,
  PdfView,
  photos: photoService,
  brightness,
  checkout,
  crashReporter: {
    setMemberId: () => {},
    reportError: error => console.error(error),
  },
});
