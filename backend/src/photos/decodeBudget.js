import { formatNumber } from '@towfolk/domain/format';
import { MAX_PHOTO_MEGAPIXELS, MAX_PHOTO_SIDE_PIXELS } from '@towfolk/domain/photos';
import pLimit from 'p-limit';
import { invalid, unavailable } from '../http/refusal.js';

// Holds an interlaced RGB image of MAX_PHOTO_MEGAPIXELS. More would take a busy server past 800 MB.
const MAX_DECODER_BYTES = 360e6;
// Resizing buffers whole rows, so a wider image takes more memory.
const MAX_16_BIT_WIDTH_PIXELS = 15_000;
const RESIZE_BUFFER_ROW_COUNT = 700;
// All that the app sends fits. So does a 12-megapixel standard JPEG, which shrinks as it is decoded.
const MAX_SMALL_IMAGE_BYTES = 12e6;
const MAX_SMALL_BASELINE_JPEG_BYTES = 40e6;

// Three at once leave one of Node's four worker threads to file reads and token checks. Large
// images have their own queue, so that ordinary ones never wait behind them.
const SMALL_IMAGE_QUEUE = { limit: pLimit(2), maxWaitingCount: 200 };
const LARGE_IMAGE_QUEUE = { limit: pLimit(1), maxWaitingCount: 12 };

/** What a decoder holds for each pixel if it can't stream the image. */
function getBytesPerPixel({ format, channels, depth, isProgressive, samplesPerPixel = channels }) {
  if (format === 'webp') return 4;
  // A coefficient takes two bytes, however much the image shrinks as it is decoded.
  if (format === 'jpeg' && isProgressive) return 2 * samplesPerPixel;
  return depth === 'ushort' ? 2 * channels : channels;
}

function assertWithinLimits(metadata) {
  const { width, height, format, depth, isProgressive, isOpaqueLossy } = metadata;
  const refuse = (file) => {
    throw invalid({ file }, 'photo_too_large');
  };
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) {
    refuse(`A photo can have at most ${MAX_PHOTO_MEGAPIXELS} megapixels.`);
  }
  if (Math.max(width, height) > MAX_PHOTO_SIDE_PIXELS) {
    refuse(`A photo can be at most ${formatNumber(MAX_PHOTO_SIDE_PIXELS)} pixels wide or tall.`);
  }
  if (depth === 'ushort' && width > MAX_16_BIT_WIDTH_PIXELS) {
    refuse(`A 16-bit photo can be at most ${formatNumber(MAX_16_BIT_WIDTH_PIXELS)} pixels wide.`);
  }
  const isDecodedWhole = isProgressive || (format === 'webp' && !isOpaqueLossy);
  const maxPixelCount =
    MAX_DECODER_BYTES / getBytesPerPixel(metadata) - width * RESIZE_BUFFER_ROW_COUNT;
  const maxMegapixels = Math.floor(maxPixelCount / 1e6);
  if (isDecodedWhole && width * height > maxMegapixels * 1e6) {
    refuse(
      `An interlaced, progressive or WebP photo like this one can have at most ${maxMegapixels} megapixels. Save it smaller, or as a standard JPEG.`,
    );
  }
}

export function isLargeImage(metadata) {
  const { width, height, format, isProgressive } = metadata;
  const isBaselineJpeg = format === 'jpeg' && !isProgressive;
  const maxBytes = isBaselineJpeg ? MAX_SMALL_BASELINE_JPEG_BYTES : MAX_SMALL_IMAGE_BYTES;
  return width * height * getBytesPerPixel(metadata) > maxBytes;
}

/** Runs `decode` once the process has memory for an image with this `metadata`, sharp's and `readEncoding`'s. */
export async function runWithinDecodeBudget(metadata, decode) {
  assertWithinLimits(metadata);
  const { limit, maxWaitingCount } = isLargeImage(metadata) ? LARGE_IMAGE_QUEUE : SMALL_IMAGE_QUEUE;
  if (limit.pendingCount >= maxWaitingCount) {
    throw unavailable('overloaded', 'We’re busy with other photos. Try again in a moment.');
  }
  return limit(decode);
}
