import { formatNumber } from '@towfolk/domain/format';
import { MAX_PHOTO_MEGAPIXELS, MAX_PHOTO_SIDE_PIXELS } from '@towfolk/domain/photos';
import pLimit from 'p-limit';
import { invalid, unavailable } from '../http/refusal.js';

// Enough for 110 megapixels of interlaced 8-bit RGB.
const MAX_DECODER_BYTES = 330e6;
// A 12-megapixel camera photo fits, as does all that the app sends.
const MAX_SMALL_IMAGE_BYTES = 40e6;

// Three at once leave one of Node's four worker threads to file reads and token checks. Large
// images have their own queue, so that ordinary ones never wait behind them.
const SMALL_IMAGE_QUEUE = { limit: pLimit(2), maxWaitingCount: 200 };
const LARGE_IMAGE_QUEUE = { limit: pLimit(1), maxWaitingCount: 12 };

/** What a decoder holds for each pixel if it can't stream the image. */
function getBytesPerPixel({ format, channels, depth, isProgressive, chromaSubsampling }) {
  if (format === 'jpeg' && isProgressive) {
    // Two bytes a coefficient; subsampling at least halves the two chroma channels.
    return 2 * (chromaSubsampling.startsWith('4:2:0') ? channels - 1 : channels);
  }
  return depth === 'ushort' ? 2 * channels : channels;
}

function assertWithinLimits(metadata) {
  const { width, height, isProgressive } = metadata;
  const refuse = (file) => {
    throw invalid({ file }, 'photo_too_large');
  };
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    refuse(`A photo can have at most ${MAX_PHOTO_MEGAPIXELS} megapixels.`);
  }
  if (Math.max(width, height) > MAX_PHOTO_SIDE_PIXELS) {
    refuse(`A photo can be at most ${formatNumber(MAX_PHOTO_SIDE_PIXELS)} pixels wide or tall.`);
  }
  const maxMegapixels = Math.floor(MAX_DECODER_BYTES / getBytesPerPixel(metadata) / 1e6);
  if (isProgressive && width * height > maxMegapixels * 1e6) {
    refuse(
      `An interlaced or progressive photo with this much color detail can have at most ${maxMegapixels} megapixels. Save it smaller, or as a standard JPEG.`,
    );
  }
}

export const isLargeImage = (metadata) =>
  metadata.width * metadata.height * getBytesPerPixel(metadata) > MAX_SMALL_IMAGE_BYTES;

/** Runs `decode` once the process has memory for an image with this sharp `metadata`. */
export async function runWithinDecodeBudget(metadata, decode) {
  assertWithinLimits(metadata);
  const { limit, maxWaitingCount } = isLargeImage(metadata) ? LARGE_IMAGE_QUEUE : SMALL_IMAGE_QUEUE;
  if (limit.pendingCount >= maxWaitingCount) {
    throw unavailable('overloaded', 'We’re busy with other photos. Try again in a moment.');
  }
  return limit(decode);
}
