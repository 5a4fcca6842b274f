// Adds font preloads to the exported browser app, and writes the compressed files that the server sends.
import assert from 'node:assert/strict';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const BUILD_DIRECTORY = join(import.meta.dirname, '../mobile/dist');
// The app draws nothing until it has these. See mobile/src/theme/fonts.web.js.
const LAUNCH_FONT_NAMES = ['inter-latin-wght-normal', 'icon-subset'];
const COMPRESSIBLE_PATH = /\.(?:js|css|ttf)$/;
// The default quality of 11 takes 20 times as long.
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };
const COMPRESSORS = {
  br: (content) => promisify(brotliCompress)(content, BROTLI_OPTIONS),
  gz: (content) => promisify(gzip)(content, { level: constants.Z_BEST_COMPRESSION }),
};

const paths = await readdir(BUILD_DIRECTORY, { recursive: true });

function renderPreloadLink(fontName) {
  const path = paths.find((candidate) => candidate.includes(`${sep}${fontName}.`));
  assert(path, `${BUILD_DIRECTORY} has no font named ${fontName}`);
  return `<link rel="preload" href="/${path.replaceAll(sep, '/')}" as="font" crossorigin>`;
}

async function addFontPreloads() {
  const pagePath = join(BUILD_DIRECTORY, 'index.html');
  const page = await readFile(pagePath, 'utf8');
  const links = LAUNCH_FONT_NAMES.map(renderPreloadLink).join('');
  await writeFile(pagePath, page.replace('</head>', `${links}</head>`));
}

async function writeCompressedCopies(path) {
  const filePath = join(BUILD_DIRECTORY, path);
  const content = await readFile(filePath);
  for (const [extension, compress] of Object.entries(COMPRESSORS)) {
    await writeFile(`${filePath}.${extension}`, await compress(content));
  }
}

await addFontPreloads();
await Promise.all(paths.filter((path) => COMPRESSIBLE_PATH.test(path)).map(writeCompressedCopies));
