// Run after changing the mark: node scripts/renderAppIcons.js
import { mkdir, writeFile } from 'node:fs/promises';
import { markFigure, place, rect, svg } from '@towfolk/domain/drawings';
import { PALETTE } from '@towfolk/domain/palette';
import sharp from 'sharp';

const { brand, onBrand } = PALETTE.light;

// Android may crop everything outside a circle 61% as wide as the adaptive icon.
const ADAPTIVE_MARK_SHARE = 0.54;

function centeredMark(share) {
  const margin = 50 * (1 - share);
  return place({ x: margin, y: margin, scale: share }, markFigure(onBrand));
}

const square = (content) => svg(100, 100, content);
const rasterize = (drawing, size) => sharp(Buffer.from(drawing)).resize(size, size).png();
const roundedTile = square([rect(0, 0, 100, 100, brand, 23), centeredMark(0.78)]);

async function save(path, contents) {
  const file = new URL(`../${path}`, import.meta.url);
  await mkdir(new URL('.', file), { recursive: true });
  await writeFile(file, contents);
}

const APP_ICONS = {
  'icon.png': rasterize(square(centeredMark(0.74)), 1024).flatten({ background: brand }),
  'adaptive-icon.png': rasterize(square(centeredMark(ADAPTIVE_MARK_SHARE)), 1024),
  'splash-icon.png': rasterize(roundedTile, 1024),
  'favicon.png': rasterize(roundedTile, 96),
};

for (const [name, image] of Object.entries(APP_ICONS)) {
  await save(`mobile/assets/${name}`, await image.toBuffer());
}
await save('backoffice/public/favicon.svg', `${roundedTile}\n`);
