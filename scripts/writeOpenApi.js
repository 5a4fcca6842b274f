import { mkdir, writeFile } from 'node:fs/promises';
import { describeApi } from '@towfolk/backend/describeApi.js';

const folder = new URL('../openapi/', import.meta.url);
await mkdir(folder, { recursive: true });
await writeFile(
  new URL('openapi.json', folder),
  `${JSON.stringify(await describeApi(), null, 2)}\n`,
);
