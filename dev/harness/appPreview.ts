import type {Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import {build, preview} from 'vite';
import {createCheckoutPlugin} from '../payments/checkoutPlugin';
import {buildApiProxy, viteConfig} from '../viteConfig';

export interface AppPreview {
  url: string;
  close(): Promise<void>;
}

/** Writes the app's production browser build to `build/web`. */
export const buildBrowserApp = async (): Promise<void> => {
  await build(viteConfig);
};

/** Serves the output of `buildBrowserApp` on a free port, with `/api` proxied to `serverUrl`. */
export const startAppPreview = async (
  serverUrl: string,
): Promise<AppPreview> => {
  const server = await preview({
    ...viteConfig,
    logLevel: 'silent',
    plugins: [createCheckoutPlugin(serverUrl)],
    preview: {host: '127.0.0.1', port: 0, proxy: buildApiProxy(serverUrl)},
  });
  const {port} = (server.httpServer as Server).address() as AddressInfo;
  return {url: `http://127.0.0.1:${port}`, close: () => server.close()};
};
