import {execFileSync} from 'node:child_process';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Runs `react-native` with `args` and returns its standard output. Throws on a non-zero exit. */
export const runReactNativeCli = (args: string[]): string =>
  execFileSync('npx', ['react-native', ...args], {
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
