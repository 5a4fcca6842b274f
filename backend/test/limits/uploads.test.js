import { mkdir, readdir, rename, rm, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';
import { MAX_CONCURRENT_UPLOADS } from '@towfolk/domain/quotas';
import { PhotoLibrary } from '../../src/photos/photoLibrary.js';
import { PhotoVolume } from '../../src/photos/photoVolume.js';
import { blankImage, plainJpeg } from '../support/pictures.js';
import { startStalledUpload } from '../support/stalledUpload.js';
import { useTestApi } from '../support/testApi.js';
import { waitUntil } from '../support/waitUntil.js';

const api = useTestApi();
let sam;
let photoId;

beforeAll(async () => {
  sam = await api.signUp();
  [photoId] = await sam.uploadPhotos('listing');
});
// The test API prints the errors that these faults log.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

const getIncomingPath = (name = '') => join(api.settings.PHOTO_DIR, 'incoming', name);
const uploadPhoto = async (client = sam) => client.upload('listing', await plainJpeg());
const waitForIncomingCount = (fileCount) =>
  waitUntil(
    `${fileCount} uploads are on disk`,
    async () => (await readdir(getIncomingPath())).length === fileCount,
  );

describe('an upload’s temporary file is removed', () => {
  test.each([
    ['once it is stored', 'listing', 201],
    ['if it is refused', 'no such purpose', 400],
  ])('%s', async (_outcome, purpose, expectedStatus) => {
    await sam.upload(purpose, await plainJpeg()).expect(expectedStatus);
    await waitForIncomingCount(0);
  });

  test('when the server closes a stalled connection', async () => {
    const { url } = await api.addServer({ STALLED_CLIENT_TIMEOUT_MS: 500 });
    await startStalledUpload(url, sam.token).closed;
    await expect(waitForIncomingCount(0)).resolves.toBe(true);
  });

  test('an hour after a killed server left it', async () => {
    await writeFile(getIncomingPath('stale'), '');
    await utimes(getIncomingPath('stale'), 0, 0);
    await writeFile(getIncomingPath('recent'), '');
    await api.app.get(PhotoVolume).maintain();
    expect(await readdir(getIncomingPath())).not.toContain('stale');
    await rm(getIncomingPath('recent'));
  });
});

test('an account’s concurrent uploads are limited until they end', async () => {
  const uploads = Array.from({ length: MAX_CONCURRENT_UPLOADS }, () =>
    startStalledUpload(api.url, sam.token),
  );
  await waitForIncomingCount(MAX_CONCURRENT_UPLOADS);
  expect((await uploadPhoto()).status).toBe(429);
  for (const upload of uploads) upload.abort();
  await waitUntil('an upload succeeds', async () => (await uploadPhoto()).ok);
});

describe('a large photo', () => {
  const createLargeJpeg = () => blankImage(5000, 4000).jpeg().toBuffer();

  test('is stored', async () => {
    const { body } = await sam.upload('listing', await createLargeJpeg()).expect(201);
    expect(body).toMatchObject({ width: 2000, height: 1600 });
  });

  test('is refused if it is truncated', async () => {
    const { body } = await sam.upload('listing', (await createLargeJpeg()).subarray(0, 5000));
    expect(body.code).toBe('photo_unreadable');
  });
});

describe('a photo that would take too much memory is refused by its header', () => {
  async function createPngDeclaring(width, height) {
    const image = blankImage().ensureAlpha().toColourspace('rgb16');
    const bytes = await image.png({ progressive: true }).toBuffer();
    bytes.writeUInt32BE(width, 16);
    bytes.writeUInt32BE(height, 20);
    bytes.writeUInt32BE(crc32(bytes.subarray(12, 29)), 29);
    return bytes;
  }

  test.each([
    [12_000, 9000, '36 megapixels'],
    [30_000, 10, '15,000 pixels'],
    [1_000_000, 10, '30,000 pixels'],
  ])('at %i by %i pixels, interlaced in 16 bits', async (width, height, expectedLimit) => {
    const bytes = await createPngDeclaring(width, height);
    const { body } = await sam.upload('listing', bytes).expect(400);
    expect(body.message).toContain(expectedLimit);
  });
});

describe('while the photo volume is unmounted', () => {
  const getDetachedPath = () => `${api.settings.PHOTO_DIR}-detached`;

  beforeAll(async () => {
    await rename(api.settings.PHOTO_DIR, getDetachedPath());
    await mkdir(api.settings.PHOTO_DIR);
  });
  beforeEach(() => api.app.get(PhotoVolume).check());
  afterAll(async () => {
    await rename(getDetachedPath(), api.settings.PHOTO_DIR);
  });

  test('an upload is refused, and nothing is written underneath', async () => {
    expect((await uploadPhoto()).body.code).toBe('photos_unavailable');
    expect(await readdir(api.settings.PHOTO_DIR)).toEqual([]);
  });

  test('a server that boots refuses uploads too', async () => {
    const { url } = await api.addServer();
    expect((await uploadPhoto(api.clientFor(sam.token, url))).status).toBe(503);
  });

  test('the health check names the problem', async () => {
    await api.guest.get('/health').expect(200, { status: 'degraded', problems: ['photo_volume'] });
  });

  test('a stored photo is unavailable, not missing', async () => {
    await api.guest.get(`/photos/${photoId}/card`).expect(503);
  });

  test('erasing a photo’s files fails, so that it is retried', async () => {
    await api.database.transaction((tx) => api.app.get(PhotoLibrary).erase(tx, [photoId]));
    await api.waitForJobs();
    const failedJobNames = api.logLines.map(({ job }) => job?.name);
    expect(failedJobNames).toContain('remove-photo-files');
  });
});

test('a nearly full volume refuses uploads', async () => {
  const { url } = await api.addServer({ PHOTO_DIR_MIN_FREE_MB: Number.MAX_SAFE_INTEGER });
  expect((await uploadPhoto(api.clientFor(sam.token, url))).status).toBe(503);
});

test('an unwritable volume refuses uploads until it is repaired', async () => {
  // Permissions wouldn't stop root, which runs the tests in CI.
  await rm(getIncomingPath(), { recursive: true });
  await writeFile(getIncomingPath(), '');
  const refusal = await uploadPhoto();
  await rm(getIncomingPath());
  expect([refusal.status, (await uploadPhoto()).status]).toEqual([503, 201]);
});
