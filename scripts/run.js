// Runs an entry point under Node. The sources use Metro's module resolution
// (no file extensions, JSON imports), so esbuild bundles them in memory first.
const { createRequire } = require('module');
const path = require('path');
const vm = require('vm');
const esbuild = require('esbuild');

async function runEntryPoint(entryPath) {
  const { outputFiles } = await esbuild.build({
    entryPoints: [entryPath],
    bundle: true,
    packages: 'external',
    platform: 'node',
    write: false,
  });
  const runBundle = vm.compileFunction(
    outputFiles[0].text,
    ['require', 'module'],
    { filename: `${entryPath}.bundle` },
  );
  runBundle(createRequire(entryPath), { exports: {} });
}

const [entryArgument] = process.argv.splice(2, 1);
runEntryPoint(path.resolve(entryArgument));
