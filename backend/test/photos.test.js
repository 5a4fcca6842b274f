import sharp from 'sharp';
import { blankImage, plainJpeg } from './support/pictures.js';
import { pathOf, useTestApi } from './support/testApi.js';

const api = useTestApi();
let sam;
beforeAll(async () => {
  sam = await api.signUp();
});
afterEach(() => jest.restoreAllMocks());

const download = (link) => api.guest.get(pathOf(link));
const metadataAt = async (link) => sharp((await download(link).expect(200)).body).metadata();
const uploaded = async (purpose, bytes) =>
  (await sam.upload(purpose, await bytes).expect(201)).body;

test('a sideways photo is stored upright', async () => {
  const sideways = blankImage(800, 600).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const photo = await uploaded('listing', sideways);
  expect(photo).toMatchObject({ width: 600, height: 800 });
  expect(await metadataAt(photo.url)).toMatchObject({ width: 600, height: 800 });
  expect(await metadataAt(photo.thumbUrl)).toMatchObject({ width: 240, height: 320 });
});

test('a geotagged photo is served with no metadata, and cached for long', async () => {
  const gps = { GPSLatitudeRef: 'N', GPSLatitude: '30/1 16/1 0/1' };
  const photo = await uploaded('listing', blankImage().withExif({ IFD3: gps }).jpeg().toBuffer());
  for (const link of [photo.url, photo.cardUrl, photo.thumbUrl]) {
    const { exif, xmp, iptc } = await metadataAt(link);
    expect([exif, xmp, iptc]).toEqual([undefined, undefined, undefined]);
    await download(link)
      .expect('Cache-Control', /immutable/)
      .expect('X-Content-Type-Options', 'nosniff')
      .expect('Cross-Origin-Resource-Policy', 'cross-origin');
  }
});

test.each([
  ['a transparent PNG', () => blankImage().ensureAlpha(0.5).png()],
  ['a 16-bit gray PNG', () => blankImage().toColourspace('grey16').png()],
  ['a CMYK JPEG', () => blankImage().toColourspace('cmyk').jpeg()],
  ['a WebP', () => blankImage().webp()],
])('%s is accepted', async (_kind, image) => {
  const photo = await uploaded('listing', image().toBuffer());
  expect(await metadataAt(photo.url)).toMatchObject({ format: 'jpeg', width: 80 });
});

test.each([
  ['HEIF bytes', () => blankImage().heif({ compression: 'av1' }).toBuffer()],
  ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['half a JPEG', async () => (await blankImage(800, 600).jpeg().toBuffer()).subarray(0, 900)],
  ['an empty file', () => Buffer.alloc(0)],
])('%s named front.jpg gets a clear refusal', async (_kind, bytes) => {
  const { body } = await sam.upload('inspection', await bytes(), 'front.jpg').expect(400);
  expect(body).toMatchObject({ code: 'photo_unreadable', message: expect.stringMatching(/JPEG/) });
});

test('a photo past a limit is refused with that limit', async () => {
  const heavy = await sam.upload('listing', Buffer.alloc(21 * 2 ** 20)).expect(413);
  expect(heavy.body.message).toMatch('20 MB');
  const vast = await sam.upload(
    'listing',
    await blankImage(11_000, 10_100).jpeg({ optimiseCoding: false }).toBuffer(),
  );
  expect(vast.body.message).toMatch('110 megapixels');
});

test('a private photo opens only by its own signed link, until that expires', async () => {
  const [photo, other] = [await uploaded('id', plainJpeg()), await uploaded('id', plainJpeg())];
  await download(photo.url)
    .expect(200)
    .expect('Cache-Control', /private/);
  await download(photo.url.split('?')[0]).expect(404);
  await download(photo.url.replace(photo.id, other.id)).expect(403);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 3 * 3_600_000);
  expect((await download(photo.url)).body.code).toBe('link_expired');
});

test('a person attaches only their own photos, and only for their purpose', async () => {
  const [chatPhotoId] = await sam.uploadPhotos('chat');
  const [avatarId] = await sam.uploadPhotos('avatar');
  const stranger = await api.signUp();
  await sam.patch('/me', { photoId: chatPhotoId }).expect(400);
  await stranger.patch('/me', { photoId: avatarId }).expect(400);
  expect((await sam.patch('/me', { photoId: avatarId })).body.photoUrl).toMatch(avatarId);
});

test('uploads that nothing came to use are cleared away', async () => {
  const [used, unused] = [
    await uploaded('avatar', plainJpeg()),
    await uploaded('avatar', plainJpeg()),
  ];
  await sam.patch('/me', { photoId: used.id }).expect(200);
  await api.advanceHours(15 * 24);
  expect([(await download(used.url)).status, (await download(unused.url)).status]).toEqual([
    200, 404,
  ]);
});
