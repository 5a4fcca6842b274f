import { PHOTO_SIZES, UNREADABLE_PHOTO_MESSAGE } from '@towfolk/domain/photos';
import sharp from 'sharp';
import { invalid } from '../http/refusal.js';
import { runWithinDecodeBudget } from './decodeBudget.js';

const FORMATS = ['jpeg', 'png', 'webp'];

// No upload is seen twice, so a cache would only hold memory.
sharp.cache(false);

const within = (side) => ({ width: side, height: side, fit: 'inside', withoutEnlargement: true });

function refuseUnreadable() {
  throw invalid({ file: UNREADABLE_PHOTO_MESSAGE }, 'photo_unreadable');
}

async function encodeSizes(image) {
  const { data, info } = await image
    .resize(within(PHOTO_SIZES.full))
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseUnreadable);
  const { width, height, channels } = info;
  const files = [];
  // One at a time, so that a photo occupies a single worker thread.
  for (const [size, side] of Object.entries(PHOTO_SIZES)) {
    const pixels = sharp(data, { raw: { width, height, channels } });
    files.push([size, await pixels.resize(within(side)).jpeg({ quality: 82 }).toBuffer()]);
  }
  return { width, height, files };
}

/**
 * Each stored size of `source`, a path or a buffer, as an upright JPEG. They are made from bare
 * pixels, so no metadata survives.
 */
export async function renderSizes(source) {
  if (!source?.length) refuseUnreadable();
  const image = sharp(source, { limitInputPixels: false, autoOrient: true, failOn: 'error' });
  const metadata = await image.metadata().catch(refuseUnreadable);
  if (!FORMATS.includes(metadata.format)) refuseUnreadable();
  return runWithinDecodeBudget(metadata, () => encodeSizes(image));
}
