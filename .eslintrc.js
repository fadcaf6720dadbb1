/** Each layer may import only those after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'contexts',
  'services',
  'model',
  'domain',
  'types',
];
const LEAVES = ['theme', 'locales', 'assets'];
const PHONE_ONLY = [
  '@notifee/*',
  '@nozbe/watermelondb/adapters/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@sayem314/*',
  'react-native-blob-util',
  'react-native-compass-heading',
  'react-native-device-info',
  'react-native-geolocation-service',
  'react-native-localize',
  'react-native-maps',
  'react-native-permissions',
  'react-native-sound-player',
];
const NOT_ON_PHONES = ['node:*', 'react-dom', 'react-native-web'];
const IMPURE = ['react', 'react-native', 'react-native-*', '@nozbe/*'];

const folders = names => names.map(name => `./src/${name}`);
const above = layer => folders(LAYERS.slice(0, LAYERS.indexOf(layer)));
const forbid = (...groups) => ({
  'no-restricted-imports': ['error', {patterns: groups.flat()}],
});

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', 'test-results/', 'vendor/', 'ios/Pods/'],
  reportUnusedDisableDirectives: true,
  settings: {'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js']}}},
  rules: {
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...LAYERS.slice(1).map(layer => ({
            target: `./src/${layer}`,
            from: above(layer),
          })),
          {target: folders(LEAVES), from: above('types')},
          {target: './src/device', from: above('services')},
          {
            target: [...folders([...LAYERS, ...LEAVES]), './App.tsx', './dev'],
            from: './src/device',
          },
          {
            target: ['./src', './App.tsx', './index.js'],
            from: ['./dev', './test', './scripts'],
          },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['test/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-module-boundary-types': 'error',
      },
    },
    {
      files: ['src/**', 'App.tsx'],
      rules: {'no-console': 'error', ...forbid(PHONE_ONLY, NOT_ON_PHONES)},
    },
    {files: ['src/device/**'], rules: forbid(NOT_ON_PHONES)},
    {
      files: ['src/domain/**'],
      rules: forbid(PHONE_ONLY, NOT_ON_PHONES, IMPURE),
    },
    {
      files: ['dev/**', 'scripts/**', 'test/**'],
      env: {browser: true, node: true, jest: true},
    },
  ],
};
