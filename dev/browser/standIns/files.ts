import axios from 'axios';
import type {FileService, LocalFile} from '../../../src/services/files';
import {showSystemSheet} from '../system/systemSheetStore';
import {httpAdapter} from './network';

const objectUrls: string[] = [];

const saveFile = ({uri, fileName}: LocalFile): void =>
  Object.assign(document.createElement('a'), {
    href: uri,
    download: fileName,
  }).click();

/** Keeps downloads as blobs. Sharing offers to save the file through the browser. */
export const fileService: FileService = {
  downloadFile: async ({url, headers, timeoutMs, fileName, mimeType}) => {
    const {status, data} = await axios.get<Blob>(url, {
      adapter: httpAdapter,
      headers,
      timeout: timeoutMs,
      responseType: 'blob',
      validateStatus: null,
    });
    if (status !== 200) {
      return {statusCode: status};
    }
    const uri = URL.createObjectURL(data);
    objectUrls.push(uri);
    return {statusCode: status, file: {uri, fileName, mimeType}};
  },
  shareFile: async file => {
    const choice = await showSystemSheet({
      title: 'Share',
      message: file.fileName,
      choices: ['Save file', 'Cancel'],
    });
    if (choice === 'Save file') {
      saveFile(file);
    }
  },
  removeAllFiles: async () =>
    objectUrls.splice(0).forEach(uri => URL.revokeObjectURL(uri)),
};
