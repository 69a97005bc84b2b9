import fs from 'node:fs';
import licences from '../../src/assets/licences.json';
import { buildReleaseBundle, OUTPUT_DIRECTORY, PLATFORMS } from './bundle';
import { findBundleViolations } from './bundleRules';
import { listNativeLibraries, runCodegen } from './nativeLinking';
import { runCommand } from './runCommand';

const TARGET_BUNDLE_KB = 3500;
const LISTED_PACKAGE_COUNT = 12;
const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin' };

/** Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath) {
  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  runCommand(
    `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`,
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
  );
  return fs.statSync(bytecodePath).size;
}

function listLargestPackages(modules) {
  const sizeByName = new Map();
  for (const { packageName, sizeBytes } of modules) {
    const name = packageName ?? '(app)';
    sizeByName.set(name, (sizeByName.get(name) ?? 0) + sizeBytes);
  }
  return [...sizeByName]
    .sort(([, firstSize], [, secondSize]) => secondSize - firstSize)
    .slice(0, LISTED_PACKAGE_COUNT);
}

function printSize(label, sizeBytes) {
  const sizeKb = String(Math.round(sizeBytes / 1000));
  console.log(`  ${label.padEnd(40)}${sizeKb.padStart(5)} kB`);
}

/** Prints the figures of `platform` and returns its violations. */
function checkPlatform(platform) {
  console.log(platform);
  const bundle = buildReleaseBundle(platform);
  printSize(
    `JavaScript bundle (target ${TARGET_BUNDLE_KB} kB)`,
    bundle.sizeBytes,
  );
  for (const [name, sizeBytes] of listLargestPackages(bundle.modules)) {
    printSize(`  ${name}`, sizeBytes);
  }
  printSize('Hermes bytecode', compileBytecode(bundle.bundlePath));

  const libraries = listNativeLibraries(platform);
  console.log(`  Native libraries: ${libraries.length}`);
  console.log(`  Codegen files: ${runCodegen(platform)}`);

  const licensedPackageNames = licences.packages.map(({ name }) => name);
  return [
    ...findBundleViolations(bundle.modules, licensedPackageNames),
    ...libraries
      .filter(library => !library.isLinked)
      .map(library => `${library.name} is not autolinked.`),
  ].map(violation => `${platform}: ${violation}`);
}

fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
const violations = PLATFORMS.flatMap(checkPlatform);
if (violations.length > 0) {
  console.error(violations.join('\n'));
  process.exitCode = 1;
}
