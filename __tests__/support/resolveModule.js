const resolveReactNativeModule = require('@react-native/jest-preset/jest/resolver');
const resolveReanimatedModule = require('react-native-reanimated/jest/resolver');

/** Resolves like React Native, except that axios, ws and WatermelonDB get their Node builds: real https and real SQLite. */
module.exports = function resolveModule(request, options) {
  if (request === 'axios' || request === 'ws') {
    return options.defaultResolver(request, { ...options, conditions: ['require', 'default'] });
  }
  if (options.basedir.includes('@nozbe')) {
    const extensions = options.extensions.filter(extension => !/native|ios/.test(extension));
    return options.defaultResolver(request, { ...options, extensions });
  }
  return resolveReanimatedModule(request, {
    ...options,
    defaultResolver: (path, pathOptions) =>
      resolveReactNativeModule(path, { ...pathOptions, defaultResolver: options.defaultResolver }),
  });
};
