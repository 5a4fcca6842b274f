import babelParser from '@babel/eslint-parser';
import js from '@eslint/js';
import importX, { createNodeResolver } from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import regexp from 'eslint-plugin-regexp';
import globals from 'globals';

// A backend folder may import only from its own row and the rows above it.
const BACKEND_LAYERS = [
  ['config', 'http', 'clock', 'database', 'queue', 'quotas', 'mail', 'pdf'],
  ['accounts', 'sessions', 'realtime', 'photos', 'places', 'notifications', 'verification'],
  ['availability', 'tax', 'listings', 'search', 'saved', 'cityAlerts'],
  ['ledger', 'payments', 'payouts', 'chat'],
  ['bookings'],
  ['inspections', 'selfService', 'balances', 'bills', 'changes', 'claims', 'reviews', 'receipts'],
  ['calendars', 'maintenance'],
  ['support', 'hosting', 'staff', 'site', 'closing', 'timers', 'health', 'metrics'],
];
const backendPaths = (folders) => folders.map((folder) => `backend/src/${folder}`);
const createLayerZones = (layers) =>
  layers.slice(0, -1).map((layer, index) => ({
    target: layer,
    from: layers.slice(index + 1).flat(),
    message: 'A module imports only from its own layer and those before it.',
  }));
const ACCOUNTS_ZONE = {
  target: backendPaths(['accounts']),
  from: backendPaths(['sessions', 'notifications', 'verification']),
  message: 'These modules import accounts, so accounts must not import them.',
};

// The same for the app's directories.
const APP_LAYERS = [
  ['config', 'theme', 'stores', 'api', 'services'],
  ['hooks', 'components'],
  ['screens'],
];
const appPaths = (directories) => directories.map((directory) => `mobile/src/${directory}`);

const DEV_AND_TEST_CODE = {
  group: ['**/dev/**', '**/test/**', '@towfolk/dev', '@towfolk/dev/**', '@towfolk/dev-app'],
  message: 'Product source never imports development or test code.',
};
const REPLY_SCHEMAS = {
  group: ['@towfolk/domain/replies', '**/replies/*'],
  message: 'Only the OpenAPI document and the tests read reply schemas.',
};
const AXIOS = { group: ['axios'], message: 'Only api/ talks to the server.' };
const SERVER_DATA = {
  group: ['**/api/*', '@tanstack/react-query'],
  message: 'Screens and components get server data from a hook.',
};
const forbidImports = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns: [DEV_AND_TEST_CODE, ...patterns] }],
});

const KEYED_CALL = '/[pP]agedQuery$|QueryData$|QueryState$/';
const LITERAL_QUERY_KEYS = {
  selector: [
    ':matches(Property[key.name="queryKey"], VariableDeclarator[id.name="queryKey"]) > ArrayExpression',
    `CallExpression:matches([callee.name=${KEYED_CALL}], [callee.property.name=${KEYED_CALL}]) > ArrayExpression:first-child`,
    'Property[key.name="refreshes"] > ArrayExpression > Literal',
    'CallExpression[callee.name="refresh"] > Literal',
  ].join(', '),
  message: 'Query keys and their subjects are defined in api/keys.',
};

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
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      '**/.data/',
      '**/.batches/',
      '**/test-results/',
      '**/playwright-report/',
    ],
  },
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
      ...forbidImports(REPLY_SCHEMAS),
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
        {
          basePath: import.meta.dirname,
          zones: [...createLayerZones(BACKEND_LAYERS.map(backendPaths)), ACCOUNTS_ZONE],
        },
      ],
    },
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
    rules: forbidImports(REPLY_SCHEMAS, AXIOS),
  },
  {
    files: ['mobile/src/{screens,components,navigation}/**/*.js'],
    ignores: ['**/use[A-Z]*.js'],
    rules: forbidImports(REPLY_SCHEMAS, AXIOS, SERVER_DATA),
  },
  { files: ['backend/src/describeApi.js'], rules: forbidImports() },
  {
    files: ['{mobile,domain}/src/**/*.js', 'mobile/index.js', 'dev/app/*.js'],
    ignores: ['**/*.{web,test}.js', 'mobile/src/**/browser/**'],
    rules: HERMES_RULES,
  },
  {
    files: ['mobile/src/**/*.js'],
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: createLayerZones(APP_LAYERS.map(appPaths)) },
      ],
    },
  },
  {
    files: ['mobile/src/**/*.js'],
    ignores: ['**/*.web.js', '**/browser/**'],
    rules: {
      'no-restricted-syntax': [...HERMES_RULES['no-restricted-syntax'], LITERAL_QUERY_KEYS],
    },
  },
  { files: ['e2e/**/*.js'], languageOptions: { globals: globals.browser } },
  { files: ['**/*.test.js', '**/test/**/*.js'], languageOptions: { globals: globals.jest } },
];
