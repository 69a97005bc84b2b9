import { dependencies } from '../../package.json';
import { splitLicenceText } from '../../scripts/licences/licenceText';
import { describeModule } from '../../scripts/release/bundle';
import { findBundleViolations } from '../../scripts/release/bundleRules';
import licences from '../../src/assets/licences.json';

function findViolations(sourcePaths) {
  const modules = sourcePaths.map(sourcePath => describeModule(sourcePath, 0));
  return findBundleViolations(modules, ['react', '@babel/runtime']);
}

describe('release bundle rules', () => {
  test('accept app code and licensed packages', () => {
    expect(
      findViolations([
        'src/engine/engine.js',
        'node_modules/react/dev/index.js',
        'node_modules/@babel/runtime/helpers/get.js',
      ]),
    ).toEqual([]);
  });

  test.each([
    ['dev/standIns/memoryStore.js', 'development code'],
    ['test/standIns/recordingSpeech.js', 'development code'],
    ['node_modules/react-native-web/dist/index.js', 'web package'],
    [
      'node_modules/react/node_modules/nested/index.js',
      'nested has no licence',
    ],
  ])('reject %s', (sourcePath, reason) => {
    expect(findViolations([sourcePath])).toEqual([
      expect.stringContaining(reason),
    ]);
  });
});

describe('licences', () => {
  test('cover every direct dependency', () => {
    expect(licences.packages.map(({ name }) => name)).toEqual(
      expect.arrayContaining(Object.keys(dependencies)),
    );
  });

  test('are split into copyright lines and unwrapped terms', () => {
    const text =
      'MIT\r\n\r\nCopyright (c) 2020 A\r\n\r\nKeep the above\r\ncopyright notice.\r\n';

    expect(splitLicenceText(text)).toEqual({
      copyright: 'Copyright (c) 2020 A',
      terms: 'MIT\n\nKeep the above copyright notice.',
    });
  });
});
