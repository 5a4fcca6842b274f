import { z } from 'zod';
import { choiceField } from '../input/index.js';

export const PHOTO_PURPOSES = ['listing', 'avatar', 'inspection', 'claim', 'chat', 'id'];
export const MAX_PHOTO_MEGABYTES = 20;
export const MAX_PHOTO_MEGAPIXELS = 110;
export const MAX_PHOTO_SIDE_PIXELS = 30_000;
// Long enough for a phone that lost its signal between a photo and what it belongs to.
export const UNUSED_PHOTO_HOURS = 14 * 24;

/** The longest side of each stored size, in pixels. */
export const PHOTO_SIZES = { full: 2000, card: 900, thumb: 320 };

export const UNREADABLE_PHOTO_MESSAGE =
  'This photo can’t be read. Take it again, or choose a JPEG, PNG or WebP picture.';

export const isPublicPhoto = (purpose) => purpose === 'listing' || purpose === 'avatar';

export const photoUploadSchema = z.object(
  { purpose: choiceField(PHOTO_PURPOSES, `Choose a purpose: ${PHOTO_PURPOSES.join(', ')}.`) },
  { error: 'Send the photo as multipart form data, with a file and a purpose.' },
);
