import type {Connect, Plugin} from 'vite';
import {completeCheckout} from './paymentPage';

/** The stand-in payment page's back end: `POST /dev/checkout/<succeeded|failed>` with the checkout URL's query. */
export const createCheckoutPlugin = (serverUrl: string): Plugin => {
  const handleCheckout: Connect.NextHandleFunction = (
    request,
    response,
    next,
  ) => {
    if (request.method !== 'POST') {
      next();
      return;
    }
    const url = new URL(request.url ?? '', serverUrl);
    const status = url.pathname === '/succeeded' ? 'succeeded' : 'failed';
    completeCheckout(serverUrl, url, status).then(
      reply => response.writeHead(reply.status).end(),
      next,
    );
  };
  const addMiddleware = ({
    middlewares,
  }: {
    middlewares: Connect.Server;
  }): void => {
    middlewares.use('/dev/checkout', handleCheckout);
  };
  return {
    name: 'checkout',
    configureServer: addMiddleware,
    configurePreviewServer: addMiddleware,
  };
};
