import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const OPENAPI_DOCUMENT = JSON.parse(
  readFileSync(join(__dirname, '../../../openapi/openapi.json'), 'utf8'),
);

/** The committed document's operations, keyed by route: `'GET /listings/{id}'`. */
export const OPERATIONS = Object.fromEntries(
  Object.entries(OPENAPI_DOCUMENT.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => [
      `${method.toUpperCase()} ${path}`,
      operation,
    ]),
  ),
);
