module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ...(api.caller(caller => caller?.platform) === 'web'
      ? ['react-native-web']
      : []),
    // The worklets plugin must run last.
    'react-native-worklets/plugin',
  ],
});
