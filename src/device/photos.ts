import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  MAX_PHOTO_SIDE,
  PHOTO_CONTENT_TYPE,
} from '@chalkspot/core/profile/photo';
import {readFile, unlink} from '@dr.pogodin/react-native-fs';
import {
  type ErrorCode,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import {z} from 'zod';
import type {PhotoFailure, PhotoResult, PhotoService} from '../services/photos';

const JPEG_QUALITY_PERCENT = 80;

/** With a size limit and a quality under 1, the picker also converts HEIC. */
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 2 * MAX_PHOTO_SIDE,
  maxHeight: 2 * MAX_PHOTO_SIDE,
  quality: 0.8,
};

const FAILURE_BY_ERROR_CODE: Record<ErrorCode, PhotoFailure> = {
  camera_unavailable: 'cameraUnavailable',
  permission: 'permissionDenied',
  others: 'unreadable',
};

/** Always re-encodes, because the picker mislabels types and can return the original unresized. */
const readResizedPhoto = async (uri: string): Promise<PhotoResult> => {
  const {path} = await ImageResizer.createResizedImage(
    uri,
    MAX_PHOTO_SIDE,
    MAX_PHOTO_SIDE,
    'JPEG',
    JPEG_QUALITY_PERCENT,
    0,
    null,
    false,
    {onlyScaleDown: true},
  );
  const base64 = await readFile(path, 'base64').finally(() => unlink(path));
  return {
    status: 'picked',
    upload: {
      contentType: PHOTO_CONTENT_TYPE,
      bytes: z.util.base64ToUint8Array(base64),
    },
  };
};

export const createPhotoService = (): PhotoService => ({
  pickPhoto: async source => {
    const {assets, errorCode} =
      source === 'camera'
        ? await launchCamera({...PICKER_OPTIONS, cameraType: 'front'})
        : await launchImageLibrary(PICKER_OPTIONS);
    if (errorCode) {
      return {status: FAILURE_BY_ERROR_CODE[errorCode]};
    }
    const uri = assets?.[0]?.uri;
    return uri
      ? readResizedPhoto(uri).catch(() => ({status: 'unreadable'}))
      : {status: 'cancelled'};
  },
});
