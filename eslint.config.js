const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const TESTS = ['**/*.test.{ts,tsx}'];
const MISSING_FROM_HERMES_INTL = [
  'Segmenter',
  'PluralRules',
  'DisplayNames',
  'RelativeTimeFormat',
  'ListFormat',
];

module.exports = defineConfig([
  globalIgnores(['**/.expo', '.ci/node', 'android', 'ios', 'dist', 'test-results']),
  expo,
  {
    name: 'source is strictly typed',
    files: ['*.ts', '{src,modules,dev,scripts}/**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.json$'] }],
    },
  },
  {
    name: 'the app knows neither its tooling nor what Hermes lacks',
    files: ['index.ts', 'src/**'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./index.ts', './src'], from: ['./dev', './scripts', './test'] },
            { target: ['./src/*.ts', './src/!(phone)/**'], from: './src/phone' },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_FROM_HERMES_INTL.map((property) => ({ object: 'Intl', property })),
      ],
    },
  },
  {
    name: 'the guide reaches the world only through what is handed in',
    files: ['src/**'],
    ignores: [...TESTS, 'src/{phone,screens,design}/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^@?(react|expo|mobx-react)' }] }],
      'no-restricted-globals': ['error', 'fetch', 'setTimeout', 'setInterval', 'crypto'],
    },
  },
]);
