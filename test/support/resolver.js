const reactNative = require('@react-native/jest-preset/jest/resolver');
const reanimated = require('react-native-reanimated/jest/resolver');

// Without its `.native` files WatermelonDB uses its own Node driver, so tests run on real SQLite.
module.exports = (request, options) =>
  reanimated(request, {
    ...options,
    extensions: options.basedir.includes('watermelondb')
      ? options.extensions?.filter(ending => !ending.includes('native'))
      : options.extensions,
    defaultResolver: (path, chained) =>
      reactNative(path, {...chained, defaultResolver: options.defaultResolver}),
  });
