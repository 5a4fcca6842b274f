import { EventEmitter, once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import sharp from 'sharp';
import { runWithinDecodeBudget } from './decodeBudget.js';
import { readEncoding } from './readEncoding.js';

const SMALL_IMAGE = { format: 'jpeg', channels: 3, width: 2000, height: 1500 };
const LARGE_IMAGE = {
  format: 'png',
  channels: 3,
  width: 8000,
  height: 6000,
  isProgressive: true,
};
const LARGE_QUEUE_CAPACITY = 13;

describe('while the queue of large images is full', () => {
  const gate = new EventEmitter();
  const opened = once(gate, 'open');
  const decodeLargeImage = jest.fn(() => opened);
  const results = [];

  beforeAll(async () => {
    while (results.length < LARGE_QUEUE_CAPACITY) {
      results.push(runWithinDecodeBudget(LARGE_IMAGE, decodeLargeImage));
      await setImmediate();
    }
  });
  afterAll(async () => {
    gate.emit('open');
    await Promise.all(results);
  });

  test('one is decoded at a time', () => {
    expect(decodeLargeImage).toHaveBeenCalledTimes(1);
  });

  test('another is refused', async () => {
    const result = runWithinDecodeBudget(LARGE_IMAGE, decodeLargeImage);
    await expect(result).rejects.toMatchObject({ status: 503 });
  });

  test('a small image doesn’t wait', async () => {
    expect(await runWithinDecodeBudget(SMALL_IMAGE, () => 'decoded')).toBe('decoded');
  });
});

describe('a 108-megapixel image', () => {
  /** Judges a small file of this encoding as if it were that large. */
  async function decodeHugeImage(format, { channels = 3, ...options }) {
    const file = await sharp({ create: { width: 16, height: 16, channels, background: '#f008' } })
      .withIccProfile('srgb')
      .toFormat(format, options)
      .toBuffer();
    const metadata = { ...(await sharp(file).metadata()), width: 12_000, height: 9000 };
    return runWithinDecodeBudget(
      { ...metadata, ...(await readEncoding(file, metadata)) },
      () => 'decoded',
    );
  }

  test.each([
    ['jpeg', {}],
    ['jpeg', { progressive: true }],
    ['png', {}],
    ['png', { progressive: true }],
    ['webp', {}],
  ])('is decoded as %s with %j', async (format, options) => {
    expect(await decodeHugeImage(format, options)).toBe('decoded');
  });

  test.each([
    ['png', { progressive: true, channels: 4 }, '81 megapixels'],
    ['jpeg', { progressive: true, chromaSubsampling: '4:4:4' }, '51 megapixels'],
    ['webp', { lossless: true }, '81 megapixels'],
    ['webp', { channels: 4 }, '81 megapixels'],
  ])('is refused as %s with %j, with a limit of %s', async (format, options, expectedLimit) => {
    await expect(decodeHugeImage(format, options)).rejects.toThrow(expectedLimit);
  });
});
