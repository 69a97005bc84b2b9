import fs from 'node:fs';
import { dependencies } from '../../package.json';
import { buildReleaseBundle, PLATFORMS } from '../release/bundle';
import { splitLicenceText } from './licenceText';

const OUTPUT_PATH = 'src/assets/licences.json';
const LICENCE_FILE_PATTERN = /^licen[cs]e/i;

const readText = filePath => fs.readFileSync(filePath, 'utf8');

/** Maps the name of each direct or bundled dependency to its directory. */
function findPackageDirectories() {
  const bundledEntries = PLATFORMS.flatMap(
    platform => buildReleaseBundle(platform).modules,
  )
    .filter(module => module.packageName)
    .map(module => [module.packageName, module.packageDirectory]);
  const directEntries = Object.keys(dependencies).map(name => [
    name,
    `node_modules/${name}`,
  ]);
  return new Map([...bundledEntries, ...directEntries]);
}

function readPackageLicence([name, directory]) {
  const { license } = JSON.parse(readText(`${directory}/package.json`));
  const fileName = fs
    .readdirSync(directory)
    .find(entry => LICENCE_FILE_PATTERN.test(entry));
  const text = fileName ? readText(`${directory}/${fileName}`) : '';
  return { name, licence: license, text };
}

const entries = [
  ...[...findPackageDirectories()].map(readPackageLicence),
  {
    name: 'Inter',
    licence: 'OFL-1.1',
    text: readText('src/assets/fonts/OFL.txt'),
  },
]
  .map(({ text, ...entry }) => ({ ...entry, ...splitLicenceText(text) }))
  .sort((first, second) => first.name.localeCompare(second.name, 'en'));

const distinctTerms = [...new Set(entries.map(entry => entry.terms))];
const packages = entries.map(({ terms, ...entry }) => ({
  ...entry,
  termsIndex: distinctTerms.indexOf(terms),
}));
fs.writeFileSync(
  OUTPUT_PATH,
  `${JSON.stringify({ packages, terms: distinctTerms }, null, 2)}\n`,
);
console.log(`Wrote ${packages.length} licences to ${OUTPUT_PATH}.`);
