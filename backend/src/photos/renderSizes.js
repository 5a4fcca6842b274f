import {
  MAX_PHOTO_MEGAPIXELS,
  PHOTO_SIZES,
  UNREADABLE_PHOTO_MESSAGE,
} from '@towfolk/domain/photos';
import sharp from 'sharp';
import { invalid } from '../http/refusal.js';

const FORMATS = ['jpeg', 'png', 'webp'];

// No upload is seen twice, so a cache would only hold memory.
sharp.cache(false);

const within = (side) => ({ width: side, height: side, fit: 'inside', withoutEnlargement: true });

function refuseUnreadable() {
  throw invalid({ file: UNREADABLE_PHOTO_MESSAGE }, 'photo_unreadable');
}

async function decodeUpright(bytes) {
  if (!bytes?.length) refuseUnreadable();
  const image = sharp(bytes, { limitInputPixels: false, autoOrient: true, failOn: 'error' });
  const { format, width, height } = await image.metadata().catch(refuseUnreadable);
  if (!FORMATS.includes(format)) refuseUnreadable();
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    const file = `A photo can have at most ${MAX_PHOTO_MEGAPIXELS} megapixels.`;
    throw invalid({ file }, 'photo_too_large');
  }
  return image
    .resize(within(PHOTO_SIZES.full))
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseUnreadable);
}

/** Each stored size as an upright JPEG. They are made from bare pixels, so no metadata survives. */
export async function renderSizes(bytes) {
  const { data, info } = await decodeUpright(bytes);
  const { width, height, channels } = info;
  const files = await Promise.all(
    Object.entries(PHOTO_SIZES).map(async ([size, side]) => {
      const pixels = sharp(data, { raw: { width, height, channels } });
      return [size, await pixels.resize(within(side)).jpeg({ quality: 82 }).toBuffer()];
    }),
  );
  return { width, height, files };
}
