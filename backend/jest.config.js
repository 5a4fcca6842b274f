import { readFileSync } from 'node:fs';

const swcrc = JSON.parse(readFileSync(new URL('.swcrc', import.meta.url), 'utf8'));
const ES_MODULE_PACKAGES = [
  '@nestjs',
  'jose',
  'oauth2-mock-server',
  'is-plain-obj',
  'kdbush',
  'geokdbush',
  'tinyqueue',
  'request-filtering-agent',
  'p-limit',
  'yocto-queue',
  'stemmer',
  // pdfkit's dependencies
  ...[
    '@noble/ciphers',
    'fontkit',
    'brotli',
    'dfa',
    'unicode-properties',
    'unicode-trie',
    'linebreak',
  ],
];

export default {
  displayName: 'api',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  transform: { '\\.m?js$': ['@swc/jest', { ...swcrc, swcrc: false }] },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
  moduleNameMapper: { '^@towfolk/backend/(.*)$': '<rootDir>/src/$1' },
  // Reading a global is slow in Jest's sandbox, and Drizzle reads these for every column.
  sandboxInjectedGlobals: ['Object', 'Array'],
  globalSetup: '<rootDir>/test/support/createTemplateDatabase.js',
  globalTeardown: '<rootDir>/test/support/dropTemplateDatabase.js',
  setupFiles: ['<rootDir>/../domain/test/seedProperties.js'],
};
