import ImageResizer from '@bam.tech/react-native-image-resizer';
import {readFile, unlink} from '@dr.pogodin/react-native-fs';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {createPhotoService} from '../../src/device/photos';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  readFile: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const {pickPhoto} = createPhotoService();

beforeEach(() => {
  jest.clearAllMocks();
  launchImageLibrary.mockResolvedValue({
    assets: [{uri: 'file:///picked.heic', type: 'image/jpg'}],
  });
  ImageResizer.createResizedImage.mockResolvedValue({path: '/resized.jpg'});
  readFile.mockResolvedValue('/9j/');
});

test('returns the resized bytes as a JPEG, whatever type the picker reports', async () => {
  const {upload} = await pickPhoto('gallery');

  expect(upload.contentType).toBe('image/jpeg');
  expect([...upload.bytes]).toEqual([0xff, 0xd8, 0xff]);
});

test('scales down to 1,024 pixels without metadata and never enlarges', async () => {
  await pickPhoto('gallery');

  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    'file:///picked.heic',
    1024,
    1024,
    'JPEG',
    80,
    0,
    null,
    false,
    {onlyScaleDown: true},
  );
});

test('deletes the resized file', async () => {
  await pickPhoto('gallery');

  expect(unlink.mock.calls).toEqual([['/resized.jpg']]);
});

test('a photo that cannot be decoded is unreadable', async () => {
  ImageResizer.createResizedImage.mockRejectedValue(
    new Error('Decoding failed'),
  );

  expect(await pickPhoto('gallery')).toEqual({status: 'unreadable'});
});

test.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'camera_unavailable'}, 'cameraUnavailable'],
  [{errorCode: 'permission'}, 'permissionDenied'],
])('the camera result %j is %s', async (response, status) => {
  launchCamera.mockResolvedValue(response);

  expect(await pickPhoto('camera')).toEqual({status});
});
