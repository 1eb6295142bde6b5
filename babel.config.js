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
  // Jest runs CommonJS, which has no import().
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
