import fs from 'node:fs';
import path from 'node:path';
import { runReactNativeCli } from './runCommand';

export const PLATFORMS = ['ios', 'android'];
export const OUTPUT_DIRECTORY = 'out/release';

const PACKAGE_PATH_PATTERN = /^(.*node_modules\/((?:@[^/]+\/)?[^/]+))\//;

/** `sourcePath` is relative to the project; app files have no package. */
export function describeModule(sourcePath, sizeBytes) {
  const [, packageDirectory = null, packageName = null] =
    sourcePath.match(PACKAGE_PATH_PATTERN) ?? [];
  return { sourcePath, sizeBytes, packageDirectory, packageName };
}

// Metro writes the polyfills, then one __d() call per module, and lists the
// sources in that order. Polyfills are given a size of 0.
function listModules(code, sourceMap) {
  const definitions = code.split(/^(?=__d\()/m).slice(1);
  const polyfillCount = sourceMap.sources.length - definitions.length;
  return sourceMap.sources.map((source, index) =>
    describeModule(
      path.relative('.', source),
      Buffer.byteLength(definitions[index - polyfillCount] ?? ''),
    ),
  );
}

export function buildReleaseBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const sourceMapPath = `${bundlePath}.map`;
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${OUTPUT_DIRECTORY}/${platform}-assets`,
  ]);
  const code = fs.readFileSync(bundlePath, 'utf8');
  const sourceMap = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  return {
    bundlePath,
    sizeBytes: Buffer.byteLength(code),
    modules: listModules(code, sourceMap),
  };
}
