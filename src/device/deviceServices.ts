import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import axios from 'axios';
import type {Services} from '../services';
import {createBrightness} from './brightness';
import {API_URL, SENTRY_DSN} from './buildSettings';
import {createCheckout} from './checkout';
import {createConnectivity} from './connectivity';
import {createCrashReporter} from './crashReporter';
import {createFileService} from './files';
import {createHealthService} from './health';
import {createNotifier} from './notifier';
import PdfView from './PdfView';
import {createPhotoService} from './photos';
import {createTokenVault} from './tokenVault';

export const createDeviceServices = (): Services => ({
  crashReporter: createCrashReporter(SENTRY_DSN),
  apiUrl: API_URL,
  httpAdapter: axios.getAdapter('xhr'),
  storage: createAsyncStorage('chalkspot'),
  tokenVault: createTokenVault(),
  connectivity: createConnectivity(),
  notifier: createNotifier(),
  files: createFileService(),
  health: createHealthService(),
  PdfView,
  photos: createPhotoService(),
  brightness: createBrightness(),
  checkout: createCheckout(),
});
