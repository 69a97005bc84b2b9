const fs = require('fs');
const path = require('path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(path.join(__dirname, '..')), {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    // Renames nothing: only stops Metro from preferring libraries' *.native.js.
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName,
        platform,
      ),
  },
  // Empty lists keep React Native's native start-up code out of the bundle.
  serializer: {
    getModulesRunBeforeMainModule: () => [],
    getPolyfills: () => [],
  },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
  server: {
    enhanceMiddleware: metroMiddleware => (request, response, next) => {
      if (request.url.split('?')[0] !== '/') {
        return metroMiddleware(request, response, next);
      }
      response.setHeader('Content-Type', 'text/html; charset=utf-8');
      response.end(fs.readFileSync(path.join(__dirname, 'index.html')));
    },
  },
});
