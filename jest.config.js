const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'immer',
  'react-redux',
  'uuid',
];

const common = {
  modulePathIgnorePatterns: ['<rootDir>/server/'],
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...common,
      displayName: 'data',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{data,dev,scripts,test,web}/**/*.test.ts'],
    },
  ],
};
