import * as FileSystem from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import {createFileService} from '../../src/device/files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  downloadFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  stopDownload: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const REQUEST = {
  url: 'http://localhost/file',
  headers: {},
  timeoutMs: 1000,
  fileName: 'Invoice 1.pdf',
  mimeType: 'application/pdf',
};

const downloadWith = (promise, request = REQUEST) => {
  FileSystem.downloadFile.mockReturnValue({jobId: 7, promise});
  return createFileService().downloadFile(request);
};

const expectDownloadRemoved = () =>
  expect(FileSystem.unlink).toHaveBeenCalledWith(
    FileSystem.mkdir.mock.lastCall[0],
  );

beforeEach(() => jest.clearAllMocks());

test('keeps a file name with path separators inside the downloads directory', async () => {
  const {file} = await downloadWith(Promise.resolve({statusCode: 200}), {
    ...REQUEST,
    fileName: '../INV 1/2.pdf',
  });

  expect(file.uri).toMatch(
    /^file:\/\/\/caches\/downloads\/[\w-]+\/\.\._INV_1_2\.pdf$/,
  );
  expect(FileSystem.unlink).not.toHaveBeenCalled();
});

test('keeps no file for an error status', async () => {
  expect(await downloadWith(Promise.resolve({statusCode: 401}))).toEqual({
    statusCode: 401,
  });
  expectDownloadRemoved();
});

test('keeps no partial file after a broken transfer', async () => {
  await expect(
    downloadWith(Promise.reject(new Error('connection reset'))),
  ).rejects.toThrow('connection reset');
  expectDownloadRemoved();
});

test('stops a transfer that never settles', async () => {
  const outcome = downloadWith(new Promise(() => {})).catch(
    error => error.message,
  );

  await jest.advanceTimersByTimeAsync(1000);

  expect(await outcome).toBe('Download exceeded timeoutMs=1000');
  expect(FileSystem.stopDownload).toHaveBeenCalledWith(7);
  expectDownloadRemoved();
});

test('does not treat a dismissed share sheet as an error', async () => {
  await createFileService().shareFile({
    uri: 'file:///caches/a.pdf',
    fileName: 'a.pdf',
    mimeType: 'application/pdf',
  });

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///caches/a.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test.each([
  [true, 1],
  [false, 0],
])(
  'removes the downloads directory only if it exists (%s)',
  async (exists, expectedCallCount) => {
    FileSystem.exists.mockResolvedValue(exists);

    await createFileService().removeAllFiles();

    expect(FileSystem.unlink).toHaveBeenCalledTimes(expectedCallCount);
  },
);
