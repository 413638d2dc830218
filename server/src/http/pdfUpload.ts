import {HttpError} from './errors';

/** PDF readers look this far from each end of a file for its markers. */
const MARKER_SEARCH_BYTES = 1024;

/** Throws a 400 unless `bytes` has the header and the end-of-file marker of a PDF. */
export const assertPdfUpload = (bytes: Buffer): void => {
  if (
    !bytes.subarray(0, MARKER_SEARCH_BYTES).includes('%PDF-') ||
    !bytes.subarray(-MARKER_SEARCH_BYTES).includes('%%EOF')
  ) {
    throw new HttpError(
      400,
      'invalid_pdf',
      'The file is not a PDF, or is incomplete.',
    );
  }
};
