import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'apps/mobile/phone-tests/**'];

export default typescript.config(
  {
    ignores: [
      '**/dist/',
      '**/.cache/',
      '**/.expo/',
      '**/test-results/',
      'apps/mobile/{ios,android}/',
    ],
  },
  js.configs.recommended,
  typescript.configs.recommended,
  { rules: { 'no-irregular-whitespace': ['error', { skipRegExps: true, skipTemplates: true }] } },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TESTS, 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['apps/mobile/{app,src,modules}/**/*.{ts,tsx}', 'packages/core/src/**/*.ts'],
    ignores: TESTS,
    rules: {
      // A log line could hold a password or mail text.
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: ':function[async=true][generator=true]',
          message: 'Hermes has no async generators.',
        },
        {
          selector: 'MemberExpression[property.name=/^(toSorted|groupBy)$/]',
          message: 'Hermes lacks this method.',
        },
      ],
    },
  },
  {
    files: ['packages/core/src/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(node:|react|expo|@expo|@mailsearch/)',
              message: 'The core runs on phones, in browsers and in Node.',
            },
          ],
        },
      ],
    },
  },
  { files: ['apps/mobile/{app,src}/**/*.{ts,tsx}'], ...reactHooks.configs.flat.recommended },
  {
    files: TESTS,
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
