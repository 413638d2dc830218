/** Runs the native build steps that need no SDK: autolinking and codegen. */
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {runReactNativeCli} from './reactNativeCli.mjs';

interface DependencyList {
  dependencies: Record<string, unknown>;
}

const hasNativeCode = (packageName: string): boolean =>
  existsSync(`node_modules/${packageName}/android/build.gradle`) ||
  readdirSync(`node_modules/${packageName}`).some(fileName =>
    fileName.endsWith('.podspec'),
  );

const manifest: DependencyList = JSON.parse(
  readFileSync('package.json', 'utf8'),
);
const autolinking: DependencyList = JSON.parse(runReactNativeCli(['config']));

const nativePackages = Object.keys(manifest.dependencies).filter(
  name => name !== 'react-native' && hasNativeCode(name),
);
const unlinkedPackages = nativePackages.filter(
  name => !(name in autolinking.dependencies),
);
if (unlinkedPackages.length > 0) {
  throw new Error(`Autolinking misses ${unlinkedPackages.join(', ')}`);
}

runReactNativeCli([
  'codegen',
  '--path=.',
  '--platform=all',
  '--outputPath=build/codegen',
]);
console.log(
  `Autolinking finds ${nativePackages.length} native packages, and codegen succeeds.`,
);
