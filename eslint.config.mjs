import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'apps/mobile/phone-tests/**'];
const CORE = 'packages/core/src';

// A folder imports only from those before it in its list.
const CORE_ORDER = [
  'text',
  'dates',
  'mail',
  'imap',
  'insight',
  'store',
  'sync',
  'mailboxes',
  'search',
  'schedule',
  'settings',
  'answer',
  'sample',
];
const SEARCH_ORDER = ['lexicon', 'question', 'retrieve', 'rank', 'present'];
const FEATURE_ORDER = ['refresh', 'mailbox-setup', 'search', 'message', 'settings', 'startup'];
const APP_ORDER = ['store', 'shared', 'services', 'components', ...FEATURE_ORDER];

const UP = '(\\.\\./)+';
const FACADE = '(archive|index|internals)';
const PORTABLE = {
  regex: '^(node:|react|expo|@expo|@mailsearch/)',
  message: 'The core runs on phones, in browsers and in Node.',
};
const THROUGH_THE_FACADE = {
  regex: '^@mailsearch/core/(?!ports$)|/packages/core/',
  message: 'Enter the core through `@mailsearch/core`.',
};

const outOfOrder = (regex) => ({ regex, message: 'That comes later in the order of folders.' });
const after = (order, name) => `(${order.slice(order.indexOf(name) + 1).join('|')})`;
const rulesOfCore = (name) => [
  PORTABLE,
  outOfOrder(`^${UP}(${after(CORE_ORDER, name)}/|${FACADE}$)`),
];
const restrict = (files, patterns) => ({
  files: [files],
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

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
  restrict(`${CORE}/*.ts`, [PORTABLE, outOfOrder(`^\\./([^/]+/|${FACADE}$)`)]),
  restrict(`${CORE}/{archive,index,internals}.ts`, [PORTABLE]),
  ...CORE_ORDER.map((name) => restrict(`${CORE}/${name}/**/*.ts`, rulesOfCore(name))),
  ...SEARCH_ORDER.map((name) =>
    restrict(`${CORE}/search/${name}/**/*.ts`, [
      ...rulesOfCore('search'),
      outOfOrder(`^${UP}(${after(SEARCH_ORDER, name)}/|(find|mail-search)$)`),
    ]),
  ),
  restrict('{apps/mobile/{app,modules},tools/driver}/**/*.{ts,tsx}', [THROUGH_THE_FACADE]),
  ...APP_ORDER.map((name) =>
    restrict(`apps/mobile/src/{,features/}${name}/**/*.{ts,tsx}`, [
      THROUGH_THE_FACADE,
      outOfOrder(`^(@/|${UP})(features/)?${after(APP_ORDER, name)}/`),
    ]),
  ),
  { files: ['apps/mobile/{app,src}/**/*.{ts,tsx}'], ...reactHooks.configs.flat.recommended },
  {
    files: TESTS,
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
