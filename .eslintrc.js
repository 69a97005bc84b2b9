const DEVICE_LIBRARIES = [
  '@react-native-async-storage/*',
  '@react-native-documents/*',
  '@sayem314/*',
  'axios',
  'react-native-background-actions',
  'react-native-geolocation-service',
  'react-native-haptic-feedback',
  'react-native-localize',
  'react-native-maps',
  'react-native-share',
  'react-native-tts',
  'react-native-view-shot',
];

const NO_STAND_INS = {
  group: ['**/dev/**', '**/test/**', '**/scripts/**', 'react-native-web'],
  message: 'Release code must not import development code.',
};
const NO_SERVICES = {
  group: ['**/services', '**/services/**', ...DEVICE_LIBRARIES],
  message: 'Only entry points import services; use the injected instance.',
};
const NO_REACT = {
  group: [
    'react',
    'react-*',
    '@react-*',
    '**/components/**',
    '**/contexts/**',
    '**/hooks/**',
    '**/screens/**',
  ],
  message: 'This layer must run without React.',
};
const NO_SIDE_EFFECTS = {
  group: ['**/controllers/**', '**/storage/**', 'zustand', 'zustand/*'],
  message: 'The engine must not depend on I/O or application state.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: { es2022: true },
  ignorePatterns: ['out', 'test-results'],
  rules: { 'react/react-in-jsx-scope': 'off' },
  overrides: [
    { files: ['test/**'], env: { jest: true, node: true } },
    {
      files: ['dev/**', 'scripts/**', 'test/e2e/**'],
      env: { browser: true, node: true },
    },
    {
      files: ['index.js', 'src/services/**'],
      rules: restrictImports(NO_STAND_INS),
    },
    {
      files: ['App.js', 'src/**'],
      excludedFiles: ['src/services/**'],
      rules: restrictImports(NO_STAND_INS, NO_SERVICES),
    },
    {
      files: ['src/{controllers,formats,storage,track}/**'],
      rules: restrictImports(NO_STAND_INS, NO_SERVICES, NO_REACT),
    },
    {
      files: ['src/engine/**'],
      rules: {
        ...restrictImports(
          NO_STAND_INS,
          NO_SERVICES,
          NO_REACT,
          NO_SIDE_EFFECTS,
        ),
        'no-restricted-globals': [
          'error',
          'Date',
          'fetch',
          'performance',
          'setInterval',
          'setTimeout',
        ],
        'no-restricted-properties': [
          'error',
          { object: 'Math', property: 'random' },
        ],
      },
    },
    {
      files: ['src/{components,navigation,screens}/**'],
      plugins: ['i18next'],
      rules: {
        'i18next/no-literal-string': 'error',
        'react-native/no-color-literals': 'error',
        'react-native/no-unused-styles': 'error',
      },
    },
  ],
};
