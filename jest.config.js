const preset = require('@react-native/jest-preset');

/** Packages that are published as ES modules or as uncompiled source. */
const COMPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@sayem314',
  '@shopify',
  'adhan',
  'magvar',
  'react-error-boundary',
  // fontkit and its dependencies
  'fontkit',
  'brotli',
  'dfa',
  'fflate',
  'restructure',
  'unicode-',
];

const project = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test'],
  resolver: '<rootDir>/test/support/resolver.js',
  moduleNameMapper: {
    // Metro reads this package from its source too.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  transform: {
    ...preset.transform,
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!${COMPILED.join('|')})`],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
};

module.exports = {
  testTimeout: 60000,
  workerIdleMemoryLimit: '1GB',
  projects: [
    {...project, displayName: 'ios', testMatch: ['**/*.test.ts?(x)']},
    {
      ...project,
      displayName: 'android',
      testMatch: ['**/*.platforms.test.ts?(x)'],
      haste: {...preset.haste, defaultPlatform: 'android'},
    },
  ],
};
