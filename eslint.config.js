const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = ['__tests__/**', 'e2e/**', 'core/test/**', 'server/test/**'];

module.exports = [
  {ignores: ['android/', 'ios/', 'build/', 'test-results/']},
  ...reactNativeConfig,
  {
    rules: {
      curly: 'error',
      'jest/expect-expect': [
        'error',
        {assertFunctionNames: ['expect*', '**.expect*']},
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        {fixStyle: 'inline-type-imports'},
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
    },
  },
  {
    // A browser and Node have these, and a phone does not.
    files: ['src/**', 'core/src/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'localStorage',
        'navigator',
        'Buffer',
        'EventSource',
        'structuredClone',
      ],
      'no-restricted-properties': [
        'error',
        {object: 'Intl', property: 'RelativeTimeFormat'},
        {object: 'Intl', property: 'ListFormat'},
        {object: 'Intl', property: 'Segmenter'},
        {object: 'crypto', property: 'randomUUID'},
      ],
    },
  },
];
