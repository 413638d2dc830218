import {
  CachesDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  stopDownload,
  unlink,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import {v4 as createUuid} from 'uuid';
import type {DownloadRequest, FileService, LocalFile} from '../services/files';

/** On Android, react-native-share can only share from the cache directory. */
const DOWNLOADS_DIRECTORY = `${CachesDirectoryPath}/downloads`;
const MAX_FILE_NAME_LENGTH = 100;

/** Resolves to the status code. The timeout is ours because some iOS failures settle nothing. */
const transferFile = (
  {url, headers, timeoutMs}: DownloadRequest,
  path: string,
): Promise<number> =>
  new Promise((resolve, reject) => {
    const {jobId, promise} = downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
    });
    const timeout = setTimeout(() => {
      stopDownload(jobId);
      reject(new Error(`Download exceeded timeoutMs=${timeoutMs}`));
    }, timeoutMs);
    promise
      .then(({statusCode}) => resolve(statusCode), reject)
      .finally(() => clearTimeout(timeout));
  });

/** Keeps only characters that need no escaping in a path or a file URI. */
const sanitizeFileName = (fileName: string): string =>
  fileName.replace(/[^\w.-]+/g, '_').slice(-MAX_FILE_NAME_LENGTH);

export const createFileService = (): FileService => ({
  downloadFile: async request => {
    // A directory per download, so that a failed transfer cannot damage an earlier file.
    const directory = `${DOWNLOADS_DIRECTORY}/${createUuid()}`;
    const fileName = sanitizeFileName(request.fileName);
    let file: LocalFile | undefined;
    await mkdir(directory);
    try {
      const statusCode = await transferFile(
        request,
        `${directory}/${fileName}`,
      );
      if (statusCode === 200) {
        file = {
          uri: `file://${directory}/${fileName}`,
          fileName,
          mimeType: request.mimeType,
        };
      }
      return {statusCode, file};
    } finally {
      if (!file) {
        await unlink(directory);
      }
    }
  },
  shareFile: async ({uri, mimeType}) => {
    await Share.open({url: uri, type: mimeType, failOnCancel: false});
  },
  removeAllFiles: async () => {
    if (await exists(DOWNLOADS_DIRECTORY)) {
      await unlink(DOWNLOADS_DIRECTORY);
    }
  },
});
