import type {
  RequestPart,
  Route,
  RouteResponse,
} from '@chalkspot/core/contract/route';
import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import type {z} from 'zod';
import {type CallerByAccess, createAuthenticator} from '../auth/callers';
import type {ServerContext} from '../context';
import {HttpError} from './errors';
import {buildRouteSchema} from './openapi';

declare module 'fastify' {
  interface FastifyRequest {
    caller: CallerByAccess[keyof CallerByAccess];
  }
}

export interface FileResponse {
  fileName: string;
  content: Buffer | string | NodeJS.ReadableStream;
}

type HandlerInput<R extends Route> = {
  [Part in keyof R & RequestPart]: z.output<R[Part]>;
} & {[Part in keyof R & 'upload']: Buffer} & {
  caller: CallerByAccess[R['access']];
  now: Date;
  request: FastifyRequest;
  reply: FastifyReply;
};

type Handler<R extends Route> = (
  input: HandlerInput<R>,
) => Promise<R extends {download: string} ? FileResponse : RouteResponse<R>>;

export interface Router {
  /** Serves `route`: authenticates by `route.access`, validates the input and calls `handler`. */
  addRoute<R extends Route>(route: R, handler: Handler<R>): void;
}

const readUpload = (
  {upload}: Route,
  request: FastifyRequest,
): Buffer | undefined => {
  if (!upload) {
    return undefined;
  }
  if (
    !Buffer.isBuffer(request.body) ||
    !upload.contentTypes.includes(request.mediaType ?? '')
  ) {
    throw new HttpError(
      415,
      'unsupported_media_type',
      `Send the file as ${upload.contentTypes.join(' or ')}.`,
    );
  }
  return request.body;
};

const sendFile = (
  reply: FastifyReply,
  contentType: string,
  {fileName, content}: FileResponse,
): FastifyReply =>
  reply
    .type(
      contentType.startsWith('text/')
        ? `${contentType}; charset=utf-8`
        : contentType,
    )
    .header(
      'content-disposition',
      `attachment; filename="${fileName.replace(/[^\w.-]+/g, '-')}"`,
    )
    .send(content);

export const createRouter = (
  app: FastifyInstance,
  context: ServerContext,
): Router => {
  const authenticateCaller = createAuthenticator(context);
  app.decorateRequest('caller', null);

  const addRoute = <R extends Route>(route: R, handler: Handler<R>): void => {
    app.route({
      method: route.method,
      url: route.path,
      schema: buildRouteSchema(route),
      bodyLimit: route.upload?.maxBytes,
      onRequest: async request => {
        request.caller = await authenticateCaller(
          route.access,
          request.headers.authorization,
        );
      },
      handler: async (request, reply) => {
        const {params, query, body, caller} = request;
        const upload = readUpload(route, request);
        // Fastify has validated each part against the schemas in `route`.
        const input = {
          params,
          query,
          body,
          upload,
          caller,
          now: context.clock.getNow(),
          request,
          reply,
        } as HandlerInput<R>;
        const result = await handler(input);
        if (route.download) {
          return sendFile(reply, route.download, result as FileResponse);
        }
        return route.response ? result : reply.code(204).send();
      },
    });
  };
  return {addRoute};
};
