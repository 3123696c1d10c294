const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../../metro.config');

/** Selects the web renderer and nothing more. `entry.tsx` hands in every stand-in. */
module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: ['web'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
});
