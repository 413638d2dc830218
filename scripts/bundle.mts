/** Builds the release JavaScript bundles in build/, checks their contents and compiles them with Hermes. */
import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {relative} from 'node:path';
import {runReactNativeCli} from './reactNativeCli.mjs';

const BUNDLE_PATHS = {
  android: 'build/android/index.android.bundle',
  ios: 'build/ios/main.jsbundle',
};
const SHIPPED_SOURCE =
  /^(index\.js|app\.json|src\/|core\/src\/|node_modules\/|__prelude__)/;
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

const assertOnlyShippedSources = (sourceMapPath: string): void => {
  const sourceMap: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const sourcePaths = sourceMap.sources.map(source => relative('.', source));
  const unexpectedPaths = sourcePaths.filter(
    path => !SHIPPED_SOURCE.test(path),
  );
  if (unexpectedPaths.length > 0) {
    throw new Error(
      `${sourceMapPath} lists sources that must not ship: ${unexpectedPaths.join(', ')}`,
    );
  }
  if (!sourcePaths.includes('src/device/deviceServices.ts')) {
    throw new Error(
      `${sourceMapPath} does not list src/device/deviceServices.ts`,
    );
  }
};

if (!process.env.CHALKSPOT_API_URL) {
  process.env.CHALKSPOT_API_URL = 'https://chalkspot.invalid';
  console.log(
    'CHALKSPOT_API_URL is not set, so these bundles reach no server.',
  );
}

for (const [platform, bundlePath] of Object.entries(BUNDLE_PATHS)) {
  console.log(`Building ${bundlePath}`);
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=build/${platform}`,
  ]);
  assertOnlyShippedSources(`${bundlePath}.map`);
  execFileSync(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
}
console.log('Both bundles hold only shipped sources and compile with Hermes.');
