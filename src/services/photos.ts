import type {UploadedFile} from '@chalkspot/core/contract/route';

export type PhotoSource = 'camera' | 'gallery';

export type PhotoFailure =
  'cameraUnavailable' | 'permissionDenied' | 'unreadable';

export type PhotoResult =
  | {status: 'picked'; upload: UploadedFile}
  | {status: 'cancelled' | PhotoFailure};

export interface PhotoService {
  /** A picked photo is a JPEG of at most `MAX_PHOTO_SIDE` pixels a side. */
  pickPhoto(source: PhotoSource): Promise<PhotoResult>;
}
