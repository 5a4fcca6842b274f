import { EventEmitter, once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { runWithinDecodeBudget } from './decodeBudget.js';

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
  const decodeHugeImage = (metadata) =>
    runWithinDecodeBudget(
      { channels: 3, width: 12_000, height: 9000, ...metadata },
      () => 'decoded',
    );

  test.each(['jpeg', 'png'])('is decoded as a standard %s', async (format) => {
    expect(await decodeHugeImage({ format })).toBe('decoded');
  });

  test('is decoded as an interlaced PNG', async () => {
    expect(await decodeHugeImage({ format: 'png', isProgressive: true })).toBe('decoded');
  });

  test.each([
    [{ format: 'png', isProgressive: true, channels: 4 }, '81 megapixels'],
    [{ format: 'jpeg', isProgressive: true, chromaSubsampling: '4:2:0' }, '81 megapixels'],
    [{ format: 'webp' }, '81 megapixels'],
  ])('is refused as %j, with a limit of %s', async (metadata, expectedLimit) => {
    await expect(decodeHugeImage(metadata)).rejects.toThrow(expectedLimit);
  });
});
