export const PDF_CONTENT_TYPE = 'application/pdf';

/** The `upload` of a route that takes a PDF. */
export const PDF_UPLOAD = {
  contentTypes: [PDF_CONTENT_TYPE],
  maxBytes: 10 * 1024 * 1024,
};
