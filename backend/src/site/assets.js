import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { TRAILER_TYPE_IDS } from '@towfolk/domain/catalog';
import { drawIllustration, drawMark, drawTrailer } from '@towfolk/domain/drawings';
import { PALETTE } from '@towfolk/domain/palette';

const ILLUSTRATIONS = ['rent', 'list', 'trust', 'towVehicle', 'trips'];
const FONT_PATH = createRequire(import.meta.url).resolve(
  '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2',
);

const pathByName = new Map();
const assetByPath = new Map();

/** The path contains a hash of `content`, so browsers can cache it for good. */
function addAsset(name, content) {
  const hash = createHash('sha256').update(content).digest('hex').slice(0, 10);
  const path = `/site/${hash}/${name}`;
  pathByName.set(name, path);
  assetByPath.set(path, { name, content });
}

export const getAssetPath = (name) => pathByName.get(name);

/** `{ name, content }`, or undefined. */
export const findAsset = (path) => assetByPath.get(path);

const declareColors = (scheme) =>
  Object.entries(PALETTE[scheme])
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ');

const buildStylesheet = () => `
@font-face { font-family: Inter; font-weight: 100 900; font-display: swap; src: url(${getAssetPath('inter.woff2')}); }
:root { ${declareColors('light')} }
@media (prefers-color-scheme: dark) { :root { ${declareColors('dark')} } }
${readFileSync(new URL('../../assets/site.css', import.meta.url), 'utf8')}
${readFileSync(new URL('../../assets/pages.css', import.meta.url), 'utf8')}`;

addAsset('inter.woff2', readFileSync(FONT_PATH));
addAsset('site.css', buildStylesheet());
addAsset('mark.svg', drawMark());
for (const scheme of Object.keys(PALETTE)) {
  for (const type of TRAILER_TYPE_IDS) {
    addAsset(`${type}-${scheme}.svg`, drawTrailer(type, { scheme }));
  }
  for (const name of ILLUSTRATIONS) {
    addAsset(`${name}-${scheme}.svg`, drawIllustration(name, { scheme }));
  }
}
