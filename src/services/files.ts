export interface FileDescription {
  fileName: string;
  mimeType: string;
}

export interface LocalFile extends FileDescription {
  uri: string;
}

export interface DownloadRequest extends FileDescription {
  url: string;
  headers: Record<string, string>;
  timeoutMs: number;
}

export interface DownloadResult {
  statusCode: number;
  /** Present only for status 200. No other response leaves a file behind. */
  file?: LocalFile;
}

export interface FileService {
  /** Rejects when the transfer fails or exceeds `timeoutMs`. */
  downloadFile(request: DownloadRequest): Promise<DownloadResult>;
  /** Opens the share sheet. Dismissing it is not an error. */
  shareFile(file: LocalFile): Promise<void>;
  removeAllFiles(): Promise<void>;
}
