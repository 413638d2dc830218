import {newPasswordSchema} from '@chalkspot/core/auth/contract';
import formBody from '@fastify/formbody';
import type {ZodTypeProvider} from '@fastify/type-provider-zod';
import type {FastifyInstance, FastifyReply} from 'fastify';
import {z} from 'zod';
import type {ServerContext} from '../context';
import {HttpError} from '../http/errors';
import {
  renderInvalidLinkPage,
  renderPasswordForm,
  renderPasswordSavedPage,
} from './passwordPageHtml';
import {getPasswordLinkAccount, resetPassword} from './passwords';

const linkSchema = z.object({token: z.string().default('')});

const sendHtml = (
  reply: FastifyReply,
  statusCode: number,
  html: string,
): FastifyReply =>
  reply.code(statusCode).type('text/html; charset=utf-8').send(html);

/** Serves the page behind invitation and reset links. `scope` must be an encapsulated plugin scope. */
export const registerPasswordPage = async (
  scope: FastifyInstance,
  {database: {db}, clock}: ServerContext,
): Promise<void> => {
  await scope.register(formBody);
  scope.setErrorHandler((error, _request, reply) => {
    if (!(error instanceof HttpError)) {
      throw error;
    }
    return sendHtml(
      reply,
      error.statusCode,
      renderInvalidLinkPage(error.message),
    );
  });
  const typedScope = scope.withTypeProvider<ZodTypeProvider>();

  typedScope.get(
    '/auth/reset',
    {
      schema: {
        summary: 'The HTML page on which a member chooses a password',
        querystring: linkSchema,
      },
    },
    async ({query: {token}}, reply) => {
      const account = await getPasswordLinkAccount(db, token, clock.getNow());
      return sendHtml(reply, 200, renderPasswordForm(account, token));
    },
  );

  typedScope.post(
    '/auth/reset-form',
    {
      schema: {
        summary: 'Receives the form of the password page',
        consumes: ['application/x-www-form-urlencoded'],
        body: linkSchema.extend({password: z.string()}),
      },
    },
    async ({body: {token, password}}, reply) => {
      const account = await getPasswordLinkAccount(db, token, clock.getNow());
      const {error} = newPasswordSchema.safeParse(password);
      if (error) {
        return sendHtml(
          reply,
          400,
          renderPasswordForm(account, token, error.issues[0]?.message),
        );
      }
      await resetPassword(db, token, password, clock.getNow());
      return sendHtml(reply, 200, renderPasswordSavedPage(account));
    },
  );
};
