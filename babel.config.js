/** Only the photo viewer uses these packages, which have hundreds of modules. */
const LAZY_PACKAGES_IN_TESTS = [
  'react-native-gesture-handler',
  'react-native-reanimated',
  'react-native-worklets',
];

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      {
        alias: {
          '@app': './app',
          '@data': './data',
          '@dev': './dev',
          '@test': './test',
          '@web': './web',
        },
      },
    ],
    // zod uses `export * as`, which the React Native preset does not compile.
    '@babel/plugin-transform-export-namespace-from',
    // Must be last.
    'react-native-worklets/plugin',
  ],
  env: {
    test: {
      presets: [
        [
          'module:@react-native/babel-preset',
          // Loads them on first use, as Metro's inline requires do on a phone.
          { lazyImportExportTransform: LAZY_PACKAGES_IN_TESTS },
        ],
      ],
      // Jest runs CommonJS, which has no import().
      plugins: ['@babel/plugin-transform-dynamic-import'],
    },
  },
};
