/** The longer side of a profile photo, in pixels. */
export const MAX_PHOTO_SIDE = 1024;

export const PHOTO_CONTENT_TYPE = 'image/jpeg';

export const PHOTO_UPLOAD = {
  contentTypes: [PHOTO_CONTENT_TYPE, 'image/png'],
  maxBytes: 5 * 1024 * 1024,
};
