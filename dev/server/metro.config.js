const {mergeConfig} = require('@react-native/metro-config');
const phone = require('../../metro.config');

module.exports = mergeConfig(phone, {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    // The renderer is the preview's only mapping.
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        {...context, preferNativePlatform: false},
        name === 'react-native' ? 'react-native-web' : name,
        platform,
      ),
  },
  serializer: {getPolyfills: () => [], getModulesRunBeforeMainModule: () => []},
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
});
