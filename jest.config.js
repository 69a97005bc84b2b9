module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/test/**/*.test.js'],
  // The first render of the app transforms every library on a cold cache.
  testTimeout: 120000,
  resolver: 'react-native-reanimated/jest/resolver',
  transform: { '\\.mjs$': 'babel-jest' },
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/setup.js',
  ],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@sayem314|@shopify/flash-list|lucide-react-native|d3-|internmap|cheap-ruler|flatbush|flatqueue))',
  ],
};
