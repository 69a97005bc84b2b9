import { execFileSync } from 'node:child_process';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Returns the standard output; throws on a non-zero exit code. */
export function runCommand(executable, args) {
  return execFileSync(executable, args, {
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

export function runReactNativeCli(args) {
  return runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    ...args,
  ]);
}
