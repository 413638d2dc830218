import type {FastifyReply, FastifyRequest, FastifyServerOptions} from 'fastify';
import type {Settings} from '../settings';

export interface LogStream {
  write(line: string): void;
}

/** The error serializer omits other properties because PostgreSQL errors carry row values in them. */
export const createLoggerOptions = (
  level: Settings['LOG_LEVEL'],
  stream?: LogStream,
): FastifyServerOptions['logger'] => ({
  level,
  stream,
  serializers: {
    err: ({name, message, code, stack = ''}) => ({
      type: name,
      message,
      code,
      stack,
    }),
    req: ({method}) => ({method}),
  },
});

/** Logs the route pattern, not the URL, which can hold a reset token or search text. */
export const logResponse = (
  request: FastifyRequest,
  reply: FastifyReply,
  done: () => void,
): void => {
  request.log.info(
    {
      method: request.method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    },
    'request completed',
  );
  done();
};
