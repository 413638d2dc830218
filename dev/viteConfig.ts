import {createRequire} from 'node:module';
import {dirname} from 'node:path';
import {fileURLToPath} from 'node:url';
import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import type {InlineConfig, Plugin, ProxyOptions} from 'vite';

const require = createRequire(import.meta.url);

const resolvePath = (relativePath: string): string =>
  fileURLToPath(new URL(relativePath, import.meta.url));

/** Libraries ship their own browser builds as `.web.*` files. */
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

/** Some React Native libraries ship JSX in `.js` files. */
const MODULE_TYPES = {'.js': 'jsx'} as const;

/** Compiles the worklets in our files, as Metro does. Without it, animations never update. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: {include: /\.tsx?$/, exclude: /node_modules/},
      code: /react-native-(reanimated|gesture-handler)/,
    },
    handler: async (code, filename) => {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        retainLines: true,
        plugins: [
          [
            require.resolve('react-native-worklets/plugin'),
            {omitNativeOnlyData: true, disableSourceMaps: true},
          ],
        ],
      });
      return {code: result?.code ?? code, map: null};
    },
  },
};

/** Defines the globals that Metro provides on a phone. */
const reactNativeGlobalsPlugin: Plugin = {
  name: 'react-native-globals',
  config: (_config, {command}) => {
    const define = {global: 'globalThis', __DEV__: String(command === 'serve')};
    return {define, optimizeDeps: {rolldownOptions: {transform: {define}}}};
  },
};

export const buildApiProxy = (
  serverUrl: string,
): Record<string, ProxyOptions> => ({
  '/api/': {target: serverUrl, rewrite: path => path.slice('/api'.length)},
});

export const viteConfig: InlineConfig = {
  configFile: false,
  root: resolvePath('browser'),
  cacheDir: resolvePath('../node_modules/.vite'),
  logLevel: 'warn',
  plugins: [react(), workletsPlugin, reactNativeGlobalsPlugin],
  resolve: {
    alias: [
      {
        find: /^react-native$/,
        replacement: dirname(require.resolve('react-native-web/package.json')),
      },
    ],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: {extensions: EXTENSIONS},
      moduleTypes: MODULE_TYPES,
    },
  },
  build: {
    outDir: resolvePath('../build/web'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 5000,
    rolldownOptions: {moduleTypes: MODULE_TYPES},
  },
};
