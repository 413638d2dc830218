import {
  MAX_PHOTO_SIDE,
  PHOTO_CONTENT_TYPE,
} from '@chalkspot/core/profile/photo';
import type {PhotoResult, PhotoService} from '../../../src/services/photos';

const chooseFile = (): Promise<File | undefined> =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/jpeg,image/png',
    });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });

const readResizedPhoto = async (file: File): Promise<PhotoResult> => {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(
    MAX_PHOTO_SIDE / Math.max(bitmap.width, bitmap.height),
    1,
  );
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({
    type: PHOTO_CONTENT_TYPE,
    quality: 0.8,
  });
  const bytes = new Uint8Array(await blob.arrayBuffer());
  return {status: 'picked', upload: {contentType: PHOTO_CONTENT_TYPE, bytes}};
};

/** The browser's file chooser stands in for both the camera and the gallery. */
export const photoService: PhotoService = {
  pickPhoto: async () => {
    const file = await chooseFile();
    return file
      ? readResizedPhoto(file).catch(() => ({status: 'unreadable'}))
      : {status: 'cancelled'};
  },
};
