import {profileRoutes} from '@chalkspot/core/profile/contract';
import {PHOTO_UPLOAD} from '@chalkspot/core/profile/photo';
import sharp from 'sharp';
import {expect} from 'vitest';
import {test} from '../support/fixtures';

const createImage = (width, height) =>
  sharp({create: {width, height, channels: 3, background: 'teal'}});

const putPhoto = (member, bytes, contentType = 'image/jpeg') =>
  member.callRoute(profileRoutes.putPhoto, {upload: {contentType, bytes}});

const getThumbnail = member =>
  member.callRoute(profileRoutes.getPhotoThumbnail, {});

const readStoredMetadata = async member => {
  const response = await member.fetchRoute(profileRoutes.downloadPhoto, {});
  return sharp(await response.arrayBuffer()).metadata();
};

test('stores a large PNG as a JPEG of 1,024 pixels', async ({member}) => {
  const {photoUrl} = await putPhoto(
    member,
    await createImage(3000, 1500).png().toBuffer(),
    'image/png',
  );

  expect(photoUrl).toBe('/me/photo');
  expect(await readStoredMetadata(member)).toMatchObject({
    format: 'jpeg',
    width: 1024,
    height: 512,
  });
});

test('strips the location and other metadata', async ({member}) => {
  const image = createImage(40, 20).withExif({
    IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '53/1 20/1 0/1'},
  });

  await putPhoto(member, await image.jpeg().toBuffer());

  expect((await readStoredMetadata(member)).exif).toBeUndefined();
});

test('applies the camera’s orientation', async ({member}) => {
  await putPhoto(
    member,
    await createImage(40, 20).withMetadata({orientation: 6}).jpeg().toBuffer(),
  );

  expect(await readStoredMetadata(member)).toMatchObject({
    width: 20,
    height: 40,
  });
});

test.for([
  ['a GIF', () => createImage(8, 8).gif().toBuffer()],
  ['an SVG', () => Buffer.from('<svg width="8" height="8"/>')],
  [
    'a truncated JPEG',
    async () =>
      (await createImage(800, 800).jpeg().toBuffer()).subarray(0, 1000),
  ],
  ['a 64-megapixel image', () => createImage(8000, 8000).jpeg().toBuffer()],
])(
  'refuses %s and keeps the earlier photo',
  async ([, createBytes], {member}) => {
    await putPhoto(member, await createImage(40, 20).jpeg().toBuffer());

    await expect(putPhoto(member, await createBytes())).rejects.toMatchObject({
      status: 400,
      code: 'invalid_photo',
    });

    expect((await readStoredMetadata(member)).width).toBe(40);
  },
);

test('accepts a file of exactly 5 MB', async ({member}) => {
  const bytes = Buffer.concat(
    [await createImage(8, 8).jpeg().toBuffer()],
    PHOTO_UPLOAD.maxBytes,
  );

  expect((await putPhoto(member, bytes)).photoUrl).toBe('/me/photo');
});

test('only its owner gets the thumbnail', async ({gym, member}) => {
  await putPhoto(member, await createImage(40, 20).jpeg().toBuffer());

  expect((await getThumbnail(member)).dataUri).toMatch(
    /^data:image\/jpeg;base64,\/9j\//,
  );
  expect(await getThumbnail(await gym.createMember())).toEqual({dataUri: null});
});

test('removing the photo deletes its files', async ({member}) => {
  await putPhoto(member, await createImage(40, 20).jpeg().toBuffer());

  const {photoUrl} = await member.callRoute(profileRoutes.deletePhoto, {});

  expect(photoUrl).toBeNull();
  expect(
    (await member.fetchRoute(profileRoutes.downloadPhoto, {})).status,
  ).toBe(404);
});
