import {
  SERVER_TIME_HEADER,
  systemRoutes,
} from '@chalkspot/core/contract/system';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import {
  serializerCompiler,
  validatorCompiler,
} from '@fastify/type-provider-zod';
import fastify, {type FastifyInstance, LogController} from 'fastify';
import {registerActivityRoutes} from './activity/routes';
import {registerPasswordPage} from './auth/passwordPageRoutes';
import {registerAuthRoutes} from './auth/routes';
import {registerBillingRoutes} from './billing/routes';
import {registerClassRoutes} from './classes/routes';
import type {ServerContext} from './context';
import {registerDocumentRoutes} from './documents/routes';
import {registerGymRoutes} from './gyms/routes';
import {addBodyParsers} from './http/bodyParsers';
import {addDrainHooks} from './http/draining';
import {createNotFoundError, sendErrorResponse} from './http/errors';
import {createLoggerOptions, logResponse, type LogStream} from './http/logging';
import {registerOpenApi} from './http/openapi';
import {rateLimitOptions} from './http/rateLimit';
import {createRouter} from './http/router';
import {registerMembershipRoutes} from './membership/routes';
import {startPushListener} from './notifications/pushListener';
import {registerNotificationRoutes} from './notifications/routes';
import {registerProfileRoutes} from './profile/routes';
import {registerReviewRoutes} from './reviews/routes';
import {registerWorkoutRoutes} from './workouts/routes';

const MAX_JSON_BODY_BYTES = 1024 * 1024;
const REQUEST_RECEIVE_TIMEOUT_MS = 120_000;

export const createHttpServer = async (
  {settings, clock}: ServerContext,
  logStream?: LogStream,
): Promise<FastifyInstance> => {
  const app = fastify({
    logger: createLoggerOptions(settings.LOG_LEVEL, logStream),
    logController: new LogController({disableRequestLogging: true}),
    trustProxy: settings.TRUSTED_PROXIES,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: sendErrorResponse,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendErrorResponse);
  app.setNotFoundHandler(() => {
    throw createNotFoundError('address');
  });
  addBodyParsers(app);
  addDrainHooks(app);
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header('cache-control', 'no-store');
    reply.header(SERVER_TIME_HEADER, clock.getNow().toISOString());
    done();
  });
  app.addHook('onResponse', logResponse);
  // Upgrading requests would break the password form on a loopback PUBLIC_URL.
  await app.register(helmet, {
    contentSecurityPolicy: {directives: {upgradeInsecureRequests: null}},
  });
  await app.register(rateLimit, rateLimitOptions);
  await registerOpenApi(app);
  return app;
};

export const buildApp = async (
  context: ServerContext,
  logStream?: LogStream,
): Promise<FastifyInstance> => {
  const app = await createHttpServer(context, logStream);
  const pushListener = await startPushListener(context.database.url, app.log);
  app.addHook('preClose', pushListener.close);

  const router = createRouter(app, context);
  router.addRoute(systemRoutes.getHealth, async () => {
    await context.database.pool.query('SELECT 1');
    return {status: 'ok' as const};
  });
  registerAuthRoutes(router, context);
  registerGymRoutes(router, context);
  registerProfileRoutes(router, context);
  registerMembershipRoutes(router, context);
  registerDocumentRoutes(router, context);
  registerClassRoutes(router, context);
  registerReviewRoutes(router, context);
  registerWorkoutRoutes(router, context);
  registerBillingRoutes(router, context);
  registerActivityRoutes(router, context);
  registerNotificationRoutes(router, context, pushListener);
  await app.register(scope => registerPasswordPage(scope, context));
  return app;
};
