import type {ErrorBody} from '@chalkspot/core/contract/schemas';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';

/** A 4xx response. `message` is shown to the member or the back office as it is. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** Also the answer for a record that belongs to another member or gym. */
export const createNotFoundError = (recordName: string): HttpError =>
  new HttpError(404, 'not_found', `We couldn’t find that ${recordName}.`);

const describeClientError = (error: FastifyError): ErrorBody => {
  if (error instanceof HttpError) {
    return {code: error.code, message: error.message};
  }
  const [issue] = error.validation ?? [];
  if (issue) {
    const fieldPath = issue.instancePath.slice(1).replaceAll('/', '.');
    return {
      code: 'invalid_input',
      message: `${fieldPath || error.validationContext}: ${issue.message}`,
    };
  }
  return {
    code: error.statusCode === 413 ? 'too_large' : 'invalid_request',
    message: error.message,
  };
};

export const sendErrorResponse = (
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply => {
  const {statusCode = 500} = error;
  if (statusCode < 500) {
    return reply.code(statusCode).send(describeClientError(error));
  }
  request.log.error({err: error}, 'request failed');
  return reply.code(500).send({
    code: 'server_error',
    message: 'Something went wrong on our side. Please try again.',
  });
};
