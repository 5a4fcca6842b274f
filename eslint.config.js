import babelParser from '@babel/eslint-parser';
import js from '@eslint/js';
import importX, { createNodeResolver } from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import regexp from 'eslint-plugin-regexp';
import globals from 'globals';

// A backend folder may import only from its own row and the rows above it.
const BACKEND_LAYERS = [
  ['config', 'http', 'clock', 'database', 'queue', 'quotas', 'mail'],
  ['accounts', 'sessions', 'realtime', 'photos', 'places', 'notifications', 'verification'],
  ['availability', 'tax', 'listings', 'search', 'saved'],
  ['ledger', 'payments', 'payouts', 'chat'],
  ['bookings'],
  ['inspections', 'selfService', 'balances', 'bills', 'changes', 'claims', 'reviews', 'receipts'],
  ['calendars', 'maintenance'],
  ['support', 'hosting', 'staff', 'closing', 'timers', 'health', 'metrics'],
];
const backendPaths = (folders) => folders.map((folder) => `backend/src/${folder}`);
const layerZones = BACKEND_LAYERS.slice(0, -1).map((layer, index) => ({
  target: backendPaths(layer),
  from: backendPaths(BACKEND_LAYERS.slice(index + 1).flat()),
  message: 'A backend module imports only those before it.',
}));
const ACCOUNTS_ZONE = {
  target: backendPaths(['accounts']),
  from: backendPaths(['sessions', 'notifications', 'verification']),
  message: 'These modules import accounts, so accounts must not import them.',
};

const USERS_TABLE_WRITES = {
  selector:
    "CallExpression[callee.property.name=/^(insert|update|delete)$/][arguments.0.name='users']",
  message: 'The accounts module owns the users table. Write it through Accounts.',
};

const DEV_AND_TEST_CODE = {
  group: ['**/dev/**', '**/test/**', '@towfolk/dev', '@towfolk/dev/**', '@towfolk/dev-app'],
  message: 'Product source never imports development or test code.',
};
const forbid = (...paths) => ({
  'no-restricted-imports': ['error', { paths, patterns: [DEV_AND_TEST_CODE] }],
});

const ENVIRONMENT_CHECKS = {
  selector: 'Identifier[name=/^(__DEV__|NODE_ENV|forwardRef)$/]',
  message: 'Product source takes its parts as arguments, in one direction.',
};

// Node and browsers have these. React Native 0.86's Hermes does not, and Expo adds no polyfill.
const HERMES_MESSAGE = 'Hermes, the JavaScript engine on phones, does not have it.';
const HERMES_RULES = {
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { property: 'groupBy' },
      { property: 'fromAsync' },
      { property: 'formatRange' },
      { property: 'formatRangeToParts' },
      { object: 'RegExp', property: 'escape' },
      { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
    ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
  ],
  'no-restricted-globals': [
    'error',
    ...[
      'FinalizationRegistry',
      'Iterator',
      'Temporal',
      'Buffer',
      'crypto',
      'document',
      'localStorage',
      'location',
      'navigator',
      'window',
    ].map((name) => ({ name, message: HERMES_MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    ENVIRONMENT_CHECKS,
    { selector: 'Literal[regex.flags=/v/]', message: `The v flag: ${HERMES_MESSAGE}` },
    {
      selector:
        "MemberExpression[property.name!='next'] > CallExpression.object[callee.object.name!='Object'][callee.property.name=/^(keys|values|entries|matchAll)$/]",
      message: `An iterator helper: ${HERMES_MESSAGE}`,
    },
  ],
};

export default [
  { ignores: ['**/dist/', '**/.expo/', '**/.data/', '**/test-results/', '**/playwright-report/'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,cjs}'],
    plugins: { 'import-x': importX },
    languageOptions: { globals: globals.node },
    settings: {
      'import-x/extensions': ['.js', '.jsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.js', '.jsx', '.json'] })],
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'import-x/named': 'error',
      'import-x/no-duplicates': 'error',
    },
  },
  {
    files: ['*/src/**/*.{js,jsx}'],
    plugins: { regexp },
    rules: {
      ...forbid(),
      'regexp/no-super-linear-backtracking': ['error', { report: 'potential' }],
      'regexp/no-super-linear-move': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-syntax': ['error', ENVIRONMENT_CHECKS],
    },
  },
  {
    files: ['backend/**/*.js'],
    languageOptions: {
      parser: babelParser,
      parserOptions: {
        requireConfigFile: false,
        babelOptions: { parserOpts: { plugins: ['decorators-legacy'] } },
      },
    },
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: [...layerZones, ACCOUNTS_ZONE] },
      ],
    },
  },
  {
    files: ['backend/src/**/*.js'],
    ignores: ['backend/src/accounts/**'],
    rules: { 'no-restricted-syntax': ['error', ENVIRONMENT_CHECKS, USERS_TABLE_WRITES] },
  },
  {
    files: ['{mobile,backoffice,dev/app}/**/*.{js,jsx}'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: { globals: globals.browser, parserOptions: { ecmaFeatures: { jsx: true } } },
    rules: {
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['{mobile,backoffice}/src/**/*.{js,jsx}'],
    ignores: ['*/src/api/**'],
    rules: forbid({ name: 'axios', message: 'Only api/ talks to the server.' }),
  },
  {
    files: ['{mobile,domain}/src/**/*.js', 'mobile/index.js', 'dev/app/*.js'],
    ignores: ['**/*.{web,test}.js', 'mobile/src/**/browser/**'],
    rules: HERMES_RULES,
  },
  { files: ['e2e/**/*.js'], languageOptions: { globals: globals.browser } },
  { files: ['**/*.test.js', '**/test/**/*.js'], languageOptions: { globals: globals.jest } },
];
