// What sharp's metadata leaves out, though it decides how much memory a decoder takes.
import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

const HEADER_BYTES = 256 * 1024;
const WEBP_FIRST_CHUNK_OFFSET = 12;
const WEBP_METADATA_CHUNKS = ['VP8X', 'ICCP'];
const JPEG_FIRST_SEGMENT_OFFSET = 2;
const JPEG_PROGRESSIVE_FRAME_MARKER = 'ffc2';
// Tables, application data and comments, each of which states its length.
const JPEG_SKIPPED_MARKER = /^ff(?:c4|db|dd|e.|fe)$/;

const readHeader = (source) =>
  Buffer.isBuffer(source) ? source : buffer(createReadStream(source, { end: HEADER_BYTES - 1 }));

function isOpaqueLossyWebp(header) {
  let offset = WEBP_FIRST_CHUNK_OFFSET;
  while (offset + 8 <= header.length) {
    const chunkName = header.toString('latin1', offset, offset + 4);
    if (!WEBP_METADATA_CHUNKS.includes(chunkName)) return chunkName === 'VP8 ';
    const chunkSize = header.readUInt32LE(offset + 4);
    offset += 8 + chunkSize + (chunkSize % 2);
  }
  return false;
}

function findProgressiveFrame(header) {
  let offset = JPEG_FIRST_SEGMENT_OFFSET;
  while (offset + 4 <= header.length) {
    const marker = header.toString('hex', offset, offset + 2);
    const end = offset + 2 + header.readUInt16BE(offset + 2);
    if (marker === JPEG_PROGRESSIVE_FRAME_MARKER && end <= header.length) {
      return header.subarray(offset, end);
    }
    if (!JPEG_SKIPPED_MARKER.test(marker)) break;
    offset = end;
  }
  return undefined;
}

/** 1.5 for 4:2:0 and 2 for 4:2:2, which sharp both reports as 4:2:0. See ITU-T T.81, B.2.2. */
function getSamplesPerPixel(frame) {
  const factors = Array.from({ length: frame[9] }, (_, index) => frame[11 + 3 * index]);
  const widths = factors.map((factor) => factor >> 4);
  const heights = factors.map((factor) => factor & 0xf);
  const sampleCount = widths.reduce((sum, width, index) => sum + width * heights[index], 0);
  return sampleCount / (Math.max(...widths) * Math.max(...heights));
}

/** `{ isOpaqueLossy }` of a WebP, or `{ samplesPerPixel }` of a progressive JPEG, if it is found. */
export async function readEncoding(source, { format, isProgressive }) {
  if (format === 'webp') return { isOpaqueLossy: isOpaqueLossyWebp(await readHeader(source)) };
  const frame =
    format === 'jpeg' && isProgressive && findProgressiveFrame(await readHeader(source));
  return frame ? { samplesPerPixel: getSamplesPerPixel(frame) } : {};
}
