import {SECOND_MS} from '@chalkspot/core/time';
import type {FastifyInstance} from 'fastify';

/** Below the 30 s after which many process managers send SIGKILL. */
const DRAIN_TIMEOUT_MS = 20 * SECOND_MS;

/**
 * Makes `app.close()` end each connection after its response in flight. Node
 * closes only the idle ones, and leaves the rest open for the keep-alive timeout.
 */
export const addDrainHooks = (app: FastifyInstance): void => {
  let drainTimeout: NodeJS.Timeout | undefined;
  app.addHook('preClose', async () => {
    app.log.info('draining connections');
    drainTimeout = setTimeout(() => {
      app.log.warn('drain timed out');
      app.server.closeAllConnections();
    }, DRAIN_TIMEOUT_MS);
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (drainTimeout) {
      reply.header('connection', 'close');
    }
    done();
  });
  app.addHook('onClose', async () => clearTimeout(drainTimeout));
};
