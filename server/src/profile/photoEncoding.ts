import {MAX_PHOTO_SIDE} from '@chalkspot/core/profile/photo';
import pLimit from 'p-limit';
import sharp from 'sharp';
import {HttpError} from '../http/errors';

/** The leading bytes of JPEG and PNG. Checking them keeps sharp's other decoders unused. */
const FILE_SIGNATURES = ['ffd8ff', '89504e470d0a1a0a'].map(hex =>
  Buffer.from(hex, 'hex'),
);
const MAX_INPUT_MEGAPIXELS = 52;
const THUMBNAIL_SIDE = 288;
/** Leaves half of the libuv thread pool to password hashing. */
const MAX_CONCURRENT_ENCODINGS = 2;
const MAX_QUEUED_ENCODINGS = 40;

export interface EncodedPhoto {
  content: Buffer;
  thumbnail: Buffer;
}

/** Re-encodes an upload as upright JPEG without metadata, or throws a 400 or 429. */
export type PhotoEncoder = (upload: Buffer) => Promise<EncodedPhoto>;

const throwInvalidPhoto = (): never => {
  throw new HttpError(
    400,
    'invalid_photo',
    `We can’t read that photo. Choose a JPEG or PNG of up to ${MAX_INPUT_MEGAPIXELS} megapixels.`,
  );
};

const hasPhotoSignature = (upload: Buffer): boolean =>
  FILE_SIGNATURES.some(signature =>
    upload.subarray(0, signature.length).equals(signature),
  );

const encodePhoto = async (upload: Buffer): Promise<EncodedPhoto> => {
  const content = await sharp(upload, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: MAX_INPUT_MEGAPIXELS * 1_000_000,
  })
    .resize(MAX_PHOTO_SIDE, MAX_PHOTO_SIDE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({background: 'white'})
    .jpeg()
    .toBuffer();
  const thumbnail = await sharp(content)
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE)
    .toBuffer();
  return {content, thumbnail};
};

export const createPhotoEncoder = (): PhotoEncoder => {
  const limit = pLimit(MAX_CONCURRENT_ENCODINGS);
  return async upload => {
    if (!hasPhotoSignature(upload)) {
      throwInvalidPhoto();
    }
    if (limit.pendingCount >= MAX_QUEUED_ENCODINGS) {
      throw new HttpError(
        429,
        'rate_limited',
        'We’re busy with other photos. Please try again in a minute.',
      );
    }
    return limit(encodePhoto, upload).catch(throwInvalidPhoto);
  };
};
