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

const toJpeg = (image, side) => image.resize(within(side)).jpeg({ quality: 82 });

async function encodeSizes(image) {
  const { full: fullSide, ...smallerSides } = PHOTO_SIZES;
  const { data: fullJpeg, info } = await toJpeg(image.flatten({ background: 'white' }), fullSide)
    .toBuffer({ resolveWithObject: true })
    .catch(refuseUnreadable);
  const files = [['full', fullJpeg]];
  // One at a time, so that a photo occupies a single worker thread.
  for (const [size, side] of Object.entries(smallerSides)) {
    files.push([size, await toJpeg(sharp(fullJpeg), side).toBuffer()]);
  }
  return { width: info.width, height: info.height, files };
}

/** Each stored size of `source`, a path or a buffer, as an upright JPEG. sharp copies no metadata. */
export async function renderSizes(source) {
  if (!source?.length) refuseUnreadable();
  const image = sharp(source, { limitInputPixels: false, autoOrient: true, failOn: 'error' });
  const metadata = await image.metadata().catch(refuseUnreadable);
  if (!FORMATS.includes(metadata.format)) refuseUnreadable();
  return runWithinDecodeBudget(metadata, () => encodeSizes(image));
}
