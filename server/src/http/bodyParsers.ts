import type {FastifyInstance} from 'fastify';

declare module 'fastify' {
  interface FastifyRequest {
    /** The JSON body as it was sent, for verifying a signature. */
    rawBody: string;
  }
}

const UPLOAD_CONTENT_TYPES = ['application/pdf', 'image/jpeg', 'image/png'];

export const addBodyParsers = (app: FastifyInstance): void => {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.decorateRequest('rawBody', '');
  app.addContentTypeParser(
    'application/json',
    {parseAs: 'string'},
    (request, text: string, done) => {
      request.rawBody = text;
      // Many HTTP clients send this content type on requests without a body.
      if (text === '') {
        done(null, undefined);
      } else {
        parseJson(request, text, done);
      }
    },
  );
  app.addContentTypeParser(
    UPLOAD_CONTENT_TYPES,
    {parseAs: 'buffer'},
    (request, bytes, done) => {
      // A Buffer would pass as a JSON object whose fields are all optional.
      const takesUpload = request.routeOptions.schema?.consumes !== undefined;
      done(null, takesUpload ? bytes : undefined);
    },
  );
};
