const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'test/**'];

/** Libraries that need a device. Only app/native/ may import them. */
const NATIVE_LIBRARIES = [
  '@bam.tech/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@react-native-menu/*',
  'react-native-blob-util',
  'react-native-fs',
  'react-native-haptic-feedback',
  'react-native-html-to-pdf',
  'react-native-iap',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-nfc-manager',
  'react-native-nitro-*',
  'react-native-notify-kit',
  'react-native-pdf',
  'react-native-share',
  'react-native-sqlite-storage',
  'react-native-vision-camera*',
  'react-native-webview',
  'react-native-zip-archive',
];

const UNSHIPPED = ['@dev/*', '@test/*', '**/dev/*', '**/test/*', '**/bench/*'];

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import', 'simple-import-sort'],
  ignorePatterns: [
    '!.eslintrc.js',
    'android/',
    'ios/',
    '/server/',
    'dist/',
    'playwright-report/',
    '*.generated.*',
  ],
  settings: {
    'import/resolver': { typescript: { project: 'tsconfig.json' } },
    'import/ignore': ['node_modules'],
  },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'no-void': ['error', { allowAsStatement: true }],
    'react/react-in-jsx-scope': 'off',
    // React Navigation's options take render functions.
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    'simple-import-sort/imports': [
      'error',
      {
        groups: [
          ['^\\u0000'],
          // The plugin appends \u0000 to the source of a type import.
          ['^node:', '^react\\u0000?$', '^react-native\\u0000?$', '^@?\\w'],
          ['^@(data|app|web|dev|test)/'],
          ['^\\.'],
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      rules: {
        '@typescript-eslint/consistent-type-imports': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    restrictImports(
      ['app/**'],
      [...UNSHIPPED, '@web/*', '@app/native/*', ...NATIVE_LIBRARIES],
    ),
    restrictImports(['app/native/**', 'index.js'], [...UNSHIPPED, '@web/*']),
    restrictImports(['web/**'], [...UNSHIPPED, '@app/*', 'react-native*']),
    restrictImports(
      ['data/**'],
      [...UNSHIPPED, '@app/*', '@web/*', 'react-native*', 'react-dom'],
    ),
    {
      // The preview draws a string outside a Text, but a phone reports an error.
      files: ['app/**'],
      rules: {
        'react-native/no-raw-text': [
          'error',
          { skip: ['GroupCaption', 'SignInHeading'] },
        ],
      },
    },
    {
      // These render to the DOM, where React Native's style rule does not apply.
      files: ['web/**', 'dev/**'],
      rules: { 'react-native/no-inline-styles': 'off' },
    },
  ],
};
