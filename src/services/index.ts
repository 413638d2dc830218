import type {AxiosAdapter} from 'axios';
import type {ComponentType} from 'react';
import type {Checkout} from './billing';
import type {Brightness} from './brightness';
import type {Connectivity} from './connectivity';
import type {CrashReporter} from './crashReporter';
import type {FileService} from './files';
import type {HealthService} from './health';
import type {PdfViewProps} from './pdfView';
import type {PhotoService} from './photos';
import type {Notifier} from './push';
import type {KeyValueStorage} from './storage';
import type {TokenVault} from './tokenVault';

/** Everything that an entry point hands to the app. */
export interface Services {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  storage: KeyValueStorage;
  tokenVault: TokenVault;
  connectivity: Connectivity;
  notifier: Notifier;
  files: FileService;
  health: HealthService;
  PdfView: ComponentType<PdfViewProps>;
  photos: PhotoService;
  brightness: Brightness;
  checkout: Checkout;
  crashReporter: CrashReporter;
}
