const { availableParallelism } = require('node:os');

/** Published with Flow types, which esbuild cannot parse. */
const BABEL_PACKAGES = ['react-native', '@react-native'];

/** Published as ES modules, which Jest cannot load. */
const ES_MODULE_PACKAGES = [
  'react-native-[^/]+',
  '@react-native-[^/]+',
  '@react-navigation',
  '@exodus',
  '@reduxjs',
  '@shopify',
  'immer',
  'react-redux',
  'uuid',
];

const common = {
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/.local/'],
  // Reading a global through Jest's sandbox is slow, and React reads these for every element.
  sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
  transformIgnorePatterns: [
    `node_modules/(?!(${[...BABEL_PACKAGES, ...ES_MODULE_PACKAGES].join('|')})/)`,
  ],
};

/** The first matching pattern applies. */
const transform = {
  [`node_modules/(${ES_MODULE_PACKAGES.join('|')})/.+\\.js$`]:
    '<rootDir>/test/support/esbuildTransformer.js',
  '\\.(js|ts|tsx)$': 'babel-jest',
};

/** Runs the app's screen tests with one platform's React Native modules. */
function createScreenProject(platform) {
  return {
    ...common,
    displayName: platform,
    preset: '@react-native/jest-preset',
    transform,
    haste: {
      defaultPlatform: platform,
      platforms: ['android', 'ios', 'native'],
    },
    resolver: 'react-native-reanimated/jest/resolver',
    // Screen tests open real SQLite and files, which need those packages' Node builds.
    testEnvironmentOptions: { customExportConditions: ['node', 'require'] },
    moduleNameMapper: { '\\.ttf$': '<rootDir>/test/support/fontStub.ts' },
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpScreenTests.ts'],
    testMatch: ['<rootDir>/app/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: ['<rootDir>/app/native/'],
  };
}

module.exports = {
  testTimeout: 60_000,
  // The default leaves one core idle. A worker needs up to 1.5 GB, hence the cap.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    {
      ...common,
      displayName: 'data',
      testEnvironment: 'node',
      transform,
      testMatch: ['<rootDir>/{data,dev,scripts,test,web}/**/*.test.{ts,tsx}'],
    },
    {
      ...common,
      displayName: 'native',
      preset: '@react-native/jest-preset',
      clearMocks: true,
      testMatch: ['<rootDir>/app/native/**/*.test.{ts,tsx}'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
