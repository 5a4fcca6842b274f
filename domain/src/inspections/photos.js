import { SIDE_NAMES, SIDES } from './handover.js';

export const PHOTO_SOURCE_NAMES = { camera: 'Camera', library: 'Library' };

/** As "Front at pickup, from the library". A photo with no recorded `source` omits that part. */
export const describePhoto = ({ side, source }, kind) =>
  `${SIDE_NAMES[side]} at ${kind}${source ? `, from the ${source}` : ''}`;

export const photosOf = (photos, side) => photos.filter((photo) => photo.side === side);

export const missingSides = (photos) => SIDES.filter((side) => !photosOf(photos, side).length);

/** The order that a submission takes: each side's first photo, then all the others. */
export function inSubmissionOrder(photos) {
  const leading = SIDES.flatMap((side) => photosOf(photos, side).slice(0, 1));
  return [...leading, ...photos.filter((photo) => !leading.includes(photo))];
}

/**
 * Each side's photos as `{ side, before, after }`. Where one handover has fewer photos of a side,
 * its first one stands beside the rest.
 */
export const pairBySide = (pickupPhotos, returnPhotos) =>
  SIDES.flatMap((side) => {
    const before = photosOf(pickupPhotos, side);
    const after = photosOf(returnPhotos, side);
    return Array.from({ length: Math.max(before.length, after.length) }, (_, index) => ({
      side,
      before: before[index] ?? before[0],
      after: after[index] ?? after[0],
    }));
  });
