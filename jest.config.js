const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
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
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
};

/** Runs the app's screen tests with one platform's React Native modules. */
function createScreenProject(platform) {
  return {
    ...common,
    displayName: platform,
    preset: '@react-native/jest-preset',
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
  projects: [
    {
      ...common,
      displayName: 'data',
      testEnvironment: 'node',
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
