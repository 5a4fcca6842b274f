import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { describeApi } from '@towfolk/backend/describeApi.js';

const { version } = JSON.parse(await readFile(new URL('../package.json', import.meta.url), 'utf8'));
const outputDirectory = new URL('../openapi/', import.meta.url);
await mkdir(outputDirectory, { recursive: true });
await writeFile(
  new URL('openapi.json', outputDirectory),
  `${JSON.stringify(await describeApi(version), null, 2)}\n`,
);
