import {z} from 'zod';
import {defineRoute} from './route';

/** The response header that carries the server's clock as an ISO 8601 instant. */
export const SERVER_TIME_HEADER = 'server-time';

export const systemRoutes = {
  getHealth: defineRoute({
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 when the database does',
    access: 'public',
    response: z.object({status: z.literal('ok')}),
  }),
};
