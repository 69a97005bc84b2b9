import fs from 'node:fs';
import { dependencies } from '../../package.json';
import { OUTPUT_DIRECTORY } from './bundle';
import { runCommand, runReactNativeCli } from './runCommand';

/** Lists the dependencies with native code, and whether each is autolinked. */
export function listNativeLibraries(platform) {
  const config = JSON.parse(
    runReactNativeCli(['config', `--platform=${platform}`]),
  );
  return Object.keys(dependencies)
    .filter(name => fs.existsSync(`node_modules/${name}/android/src`))
    .map(name => ({
      name,
      isLinked: Boolean(config.dependencies[name]?.platforms[platform]),
    }));
}

/** Generates the libraries' native interfaces; returns the file count. */
export function runCodegen(platform) {
  const outputDirectory = `${OUTPUT_DIRECTORY}/${platform}-codegen`;
  runCommand(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
    '--forceOutputPath',
  ]);
  return fs
    .readdirSync(outputDirectory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile()).length;
}
