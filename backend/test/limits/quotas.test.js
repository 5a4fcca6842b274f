import { MAX_SOCKETS_PER_ACCOUNT, QUOTAS } from '@towfolk/domain/quotas';
import { eq } from 'drizzle-orm';
import { quotaWindows } from '../../src/database/schema/quotas.js';
import { publishListing } from '../support/listings.js';
import { plainJpeg } from '../support/pictures.js';
import { useTestApi } from '../support/testApi.js';

const api = useTestApi();
let secondUrl;
let owner;
let listings;

beforeAll(async () => {
  secondUrl = (await api.addServer()).url;
  owner = await api.signUp();
  listings = [await publishListing(owner), await publishListing(owner)];
});

const signUpUnverified = () => api.signUp({ idStatus: 'none' });
const updateWindow = (user, changes) =>
  api.db.update(quotaWindows).set(changes).where(eq(quotaWindows.userId, user.id));

describe('an account that has started an unverified account’s quota of conversations', () => {
  const openConversation = (user, { id }) => user.post('/conversations', { listingId: id });

  async function exhaustQuota(user) {
    await openConversation(user, listings[0]).expect(201);
    await updateWindow(user, { useCount: QUOTAS.conversations.unverified });
    return user;
  }

  test('is refused another, and told the limit', async () => {
    const user = await exhaustQuota(await signUpUnverified());
    const { body } = await openConversation(user, listings[1]).expect(429);
    expect(body).toMatchObject({
      code: 'quota_exceeded',
      message:
        'You can message hosts about up to 25 trailers a day. Try again in 24 hours. A verified ID raises the limit.',
    });
  });

  test('still opens an existing one', async () => {
    const user = await exhaustQuota(await signUpUnverified());
    await openConversation(user, listings[0]).expect(201);
  });

  test('starts another if it is verified', async () => {
    const user = await exhaustQuota(await api.signUp());
    await openConversation(user, listings[1]).expect(201);
  });

  test('starts another once the window has ended', async () => {
    const user = await exhaustQuota(await signUpUnverified());
    await updateWindow(user, { endsAt: new Date(0) });
    await openConversation(user, listings[1]).expect(201);
  });

  test('has its ended window swept away', async () => {
    const user = await exhaustQuota(await signUpUnverified());
    await updateWindow(user, { endsAt: new Date(0) });
    await api.advanceHours(0);
    expect(await api.db.$count(quotaWindows, eq(quotaWindows.userId, user.id))).toBe(0);
  });
});

test('concurrent reports to two servers stop at the quota', async () => {
  const { token } = await signUpUnverified();
  const reports = Array.from({ length: QUOTAS.reports.unverified + 3 }, (_, index) =>
    api
      .clientFor(token, index % 2 ? api.url : secondUrl)
      .post('/reports', { personId: owner.id, reason: 'scam', details: `Report ${index}` }),
  );
  const refusals = (await Promise.all(reports)).filter(({ ok }) => !ok);
  expect(refusals.map(({ body }) => body.code)).toEqual(Array(3).fill('quota_exceeded'));
});

test('a photo past the quota is refused by any server', async () => {
  const user = await signUpUnverified();
  await user.uploadPhotos('listing');
  await updateWindow(user, { useCount: QUOTAS.photos.unverified });
  const { body } = await api.clientFor(user.token, secondUrl).upload('listing', await plainJpeg());
  expect(body.message).toContain('150 photos a day');
});

test('sockets past the limit are refused', async () => {
  const user = await signUpUnverified();
  const attempts = Array.from({ length: MAX_SOCKETS_PER_ACCOUNT + 2 }, () => user.connect());
  const refusals = (await Promise.allSettled(attempts)).flatMap(
    ({ reason }) => reason?.message ?? [],
  );
  expect(refusals).toEqual(['too_many_sockets', 'too_many_sockets']);
});
