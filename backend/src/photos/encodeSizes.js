import { PHOTO_SIZES } from '@towfolk/domain/photos';
import sharp from 'sharp';

// No upload is seen twice, so a cache would only hold memory.
sharp.cache(false);

const toJpeg = (image, side) =>
  image
    .resize({ width: side, height: side, fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 82 });

export const openImage = (source) =>
  sharp(source, { limitInputPixels: false, autoOrient: true, failOn: 'error' });

/** `{ width, height, files }`, or null if `source` can't be decoded. sharp copies no metadata. */
export async function encodeSizes(source) {
  const { full: fullSide, ...smallerSides } = PHOTO_SIZES;
  const full = await toJpeg(openImage(source).flatten({ background: 'white' }), fullSide)
    .toBuffer({ resolveWithObject: true })
    .catch(() => null);
  if (!full) return null;
  const files = [['full', full.data]];
  // One at a time, so that a photo occupies a single worker thread.
  for (const [size, side] of Object.entries(smallerSides)) {
    files.push([size, await toJpeg(sharp(full.data), side).toBuffer()]);
  }
  return { width: full.info.width, height: full.info.height, files };
}
