module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['@babel/plugin-proposal-decorators', {legacy: true}],
    // zod is published with `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    // Must stay last.
    'react-native-worklets/plugin',
  ],
  // Imports each Paper component directly, so that a launch does not evaluate the whole library.
  env: {production: {plugins: ['react-native-paper/babel']}},
};
