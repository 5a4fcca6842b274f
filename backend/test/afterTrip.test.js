import { ClaimReports } from '../src/claims/claimReports.js';
import { pathOf, useTestApi } from './support/testApi.js';
import { movesOf, noticesOf, readTrip, requestBody, TEST_CARDS } from './support/trips.js';
import {
  activeTrip,
  completedTrip,
  damageReport,
  decideClaim,
  disputedTrip,
  returnedTrip,
} from './support/tripStates.js';

const api = useTestApi();

const codeOf = async (call) => (await call).body.code;

describe('damage claims', () => {
  const claimPath = ({ id }) => `/bookings/${id}/claim`;
  const claimOf = async (person, booking) =>
    (await person.get(claimPath(booking)).expect(200)).body.claim;

  test('a report disputes the trip, shows both its photos, and offers the owner a pause', async () => {
    const { renter, owner, listing, booking } = await returnedTrip(api);
    expect(await claimOf(renter, booking)).toBeNull();
    const report = await damageReport(owner);
    const { body } = await owner.post(claimPath(booking), report).expect(201);
    expect(body).toMatchObject({
      claim: { status: 'awaiting_answer', actions: [] },
      offerPause: true,
    });
    expect((await owner.post(claimPath(booking), report).expect(201)).body.claim.id).toBe(
      body.claim.id,
    );
    expect(await codeOf(renter.post(claimPath(booking), await damageReport(renter)))).toBe(
      'wrong_state',
    );

    const seen = await claimOf(renter, booking);
    expect(seen).toMatchObject({ reporter: 'owner', amountCents: 450_00, actions: ['answer'] });
    await api.guest.get(pathOf(seen.photos[0].url)).expect(200);
    expect((await readTrip(renter, booking)).status).toBe('disputed');
    expect(await noticesOf(renter)).toContain('Olivia H. reported damage');

    await owner.post(`/listings/${listing.id}/pause`).expect(200);
    expect((await owner.get(claimPath(booking))).body.offerPause).toBe(false);
    await api.advanceHours(100);
    expect((await readTrip(renter, booking)).status).toBe('disputed');
  });

  test('a report needs the reporter’s own photos, and closes after 48 hours without a sweep', async () => {
    const { renter, owner, booking } = await returnedTrip(api);
    expect(await codeOf(owner.post(claimPath(booking), await damageReport(renter)))).toBe(
      'photo_unknown',
    );
    expect((await readTrip(owner, booking)).status).toBe('returned');
    api.setClock(booking.claimBy);
    const { body } = await owner.post(claimPath(booking), await damageReport(owner)).expect(409);
    expect(body.message).toMatch(/within 48 hours of the return/);
  });

  test('only the other side answers, once, and the decision waits 48 hours for it', async () => {
    const { renter, owner, booking } = await returnedTrip(api);
    const answer = (person, text) => person.post(`${claimPath(booking)}/answer`, { text });
    await renter.post(claimPath(booking), await damageReport(renter)).expect(201);
    await expect(decideClaim(api, booking, { damageCents: 0 })).rejects.toMatchObject({
      code: 'awaiting_answer',
    });
    await api.advanceHours(48);
    expect(await claimOf(owner, booking)).toMatchObject({
      status: 'in_review',
      actions: ['answer'],
    });

    expect(await codeOf(answer(renter, 'And another thing.'))).toBe('wrong_party');
    await answer(owner, 'It was like that.').expect(200);
    await answer(owner, 'It was like that.').expect(200);
    expect(await codeOf(answer(owner, 'On second thought.'))).toBe('claim_answered');
    expect((await claimOf(renter, booking)).answer.text).toBe('It was like that.');
  });

  test('a decision pays coverage, refunds at Towfolk’s cost and completes the trip, once', async () => {
    const { renter, booking } = await disputedTrip(api);
    await expect(
      decideClaim(api, booking, { damageCents: 0, refundCents: 207_01 }),
    ).rejects.toMatchObject({ code: 'refund_too_large' });

    const decision = { damageCents: 400_00, refundCents: 20_00 };
    const attempts = await Promise.allSettled(
      [1, 2].map(() => decideClaim(api, booking, decision)),
    );
    expect(attempts.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    expect((await claimOf(renter, booking)).decision).toMatchObject({
      coveredCents: 400_00,
      balanceCents: 0,
      reason: 'The photos show new damage.',
    });
    expect(await readTrip(renter, booking)).toMatchObject({
      status: 'completed',
      refundCents: 20_00,
      actions: ['review'],
    });
    await api.advanceHours(0);
    expect((await movesOf(api, booking)).slice(2).sort()).toEqual([
      'payout 12000',
      'payout 40000',
      'refund 2000',
    ]);
  });

  test('what passes the cap blocks booking until it is paid, and only then reaches the owner', async () => {
    const { renter, owner, listing, booking } = await disputedTrip(api, {
      coverageTier: 'standard',
    });
    const pay = (card, person = renter) => person.post(`${claimPath(booking)}/pay`, { card });
    expect(await codeOf(pay(TEST_CARDS.good))).toBe('no_balance');
    await api.advanceHours(0);
    await decideClaim(api, booking, { damageCents: 16_000_00 });
    expect((await movesOf(api, booking)).slice(2)).toEqual(['payout 12000', 'payout 1500000']);
    expect((await readTrip(renter, booking)).actions).toContain('payBalance');

    const nextTrip = requestBody(listing, { startDate: '2027-03-01' });
    expect((await renter.post('/bookings', nextTrip)).body).toMatchObject({
      code: 'balance_due',
      bookingId: booking.id,
    });
    expect(await codeOf(pay(TEST_CARDS.good, owner))).toBe('wrong_party');
    await pay(TEST_CARDS.declined).expect(402);
    await pay(TEST_CARDS.failsAtCapture).expect(402);
    await Promise.all(Array.from({ length: 6 }, () => pay(TEST_CARDS.good).expect(200)));
    await api.advanceHours(24);

    expect((await movesOf(api, booking)).slice(4)).toEqual([
      'authorize 100000',
      'void 100000',
      'authorize 100000',
      'capture 100000',
      'payout 100000',
    ]);
    expect((await claimOf(owner, booking)).decision).toMatchObject({
      balanceCents: 1000_00,
      balanceDueCents: 0,
    });
    await renter.post('/bookings', nextTrip).expect(201);
  });

  test('an agent opens a claim for a trailer that is past due', async () => {
    const { renter, booking } = await activeTrip(api);
    const escalate = () =>
      api.database.transaction((tx) =>
        api.app.get(ClaimReports).openAsStaff(tx, booking.id, { reason: 'Never came back.' }),
      );
    await expect(escalate()).rejects.toThrow('isn’t due back yet');
    api.setClock(booking.dueAt);
    await escalate();
    expect(await claimOf(renter, booking)).toMatchObject({
      reporter: 'staff',
      text: 'Never came back.',
      actions: ['answer'],
    });
  });

  test('a stranger learns nothing of a claim', async () => {
    const { booking } = await disputedTrip(api);
    const stranger = await api.signUp();
    await stranger.get(claimPath(booking)).expect(404);
    await stranger.post(`${claimPath(booking)}/answer`, { text: 'Hello' }).expect(404);
    await stranger.post(`${claimPath(booking)}/pay`, { card: TEST_CARDS.good }).expect(404);
  });
});

describe('reviews', () => {
  const review = (person, { id }, stars, text = `${stars} stars from me`) =>
    person.post('/reviews', { bookingId: id, stars, text });
  const reviewsOf = async (person, { id }) =>
    (await person.get(`/bookings/${id}/reviews`).expect(200)).body;
  const publicView = async (path, query) => (await api.guest.get(path, query).expect(200)).body;

  test('only a completed trip’s two people may write, once each', async () => {
    const { renter, booking } = await returnedTrip(api);
    expect(await codeOf(review(renter, booking, 5))).toBe('trip_not_completed');
    api.setClock(booking.claimBy);
    const stranger = await api.signUp();
    await review(stranger, booking, 1).expect(404);
    await stranger.get(`/bookings/${booking.id}/reviews`).expect(404);
    await review(renter, booking, 6).expect(400);
    await review(renter, booking, 5, 'x'.repeat(1001)).expect(400);
    expect((await review(renter, booking, 5, 'Call her on 512-555-0142')).body.fields.text).toMatch(
      /public/,
    );

    const { body } = await review(renter, booking, 5).expect(201);
    expect((await review(renter, booking, 5).expect(201)).body.id).toBe(body.id);
    expect(await codeOf(review(renter, booking, 1))).toBe('already_reviewed');
    expect((await readTrip(renter, booking)).actions).toEqual([]);
  });

  test('stay hidden, and out of ratings, until both are in', async () => {
    const { renter, owner, listing, booking } = await completedTrip(api);
    await review(renter, booking, 2, 'Wobbly wheel').expect(201);
    expect(await reviewsOf(owner, booking)).toEqual({
      mine: null,
      theirs: null,
      theirsWritten: true,
    });
    expect(JSON.stringify(await api.mailTo(owner.email))).not.toContain('Wobbly');
    expect((await publicView(`/listings/${listing.id}/reviews`)).items).toEqual([]);
    expect((await publicView(`/people/${owner.id}/reviews`)).summary.ratingCount).toBe(0);
    expect(await publicView(`/listings/${listing.id}`)).toMatchObject({
      ratingAvg: null,
      owner: { ratingCount: 0, tripCount: 1 },
    });

    await review(owner, booking, 4).expect(201);
    expect((await reviewsOf(owner, booking)).theirs).toMatchObject({
      text: 'Wobbly wheel',
      author: { name: 'Sam R.', role: 'renter' },
    });
    expect(await publicView(`/listings/${listing.id}`)).toMatchObject({
      ratingAvg: 2,
      ratingCount: 1,
      owner: { ratingAvg: 2 },
    });
    expect((await renter.get('/me')).body).toMatchObject({
      ratingAvg: 4,
      ratingCount: 1,
      tripCount: 1,
    });
  });

  test('a lone review is published 14 days after completion, when writing closes', async () => {
    const { renter, owner, listing, booking } = await completedTrip(api);
    await review(renter, booking, 5).expect(201);
    await api.advanceHours(14 * 24 - 1);
    expect((await reviewsOf(renter, booking)).mine.published).toBe(false);
    api.setClock(booking.reviewBy);
    expect(await codeOf(review(owner, booking, 1))).toBe('reviews_closed');
    await api.advanceHours(0);
    expect(await publicView(`/listings/${listing.id}`)).toMatchObject({
      ratingAvg: 5,
      ratingCount: 1,
    });
    expect(await noticesOf(owner)).toContain('Sam R.’s review is published');
  });

  test('an account deleted meanwhile holds up no publication, and its reviews leave public view', async () => {
    const { renter, owner, listing, booking } = await completedTrip(api);
    await review(owner, booking, 4).expect(201);
    await owner.delete('/me').expect(204);
    await review(renter, booking, 5).expect(201);
    expect((await renter.get('/me')).body.ratingAvg).toBe(4);
    await api.guest.get(`/listings/${listing.id}/reviews`).expect(404);
    await api.guest.get(`/people/${owner.id}/reviews`).expect(404);
  });

  test('a trailer’s reviews come newest first, paged, with the spread of stars', async () => {
    let scene = {};
    for (const [month, stars] of [
      ['02', 5],
      ['03', 3],
      ['04', 5],
    ]) {
      const { renter, booking, ...rest } = await completedTrip(api, {
        ...scene,
        startDate: `2027-${month}-01`,
      });
      scene = rest;
      await Promise.all([
        review(renter, booking, stars, month).expect(201),
        review(scene.owner, booking, 1).expect(201),
      ]);
    }
    const path = `/listings/${scene.listing.id}/reviews`;
    const first = await publicView(path, { limit: 2 });
    const second = await publicView(path, { cursor: first.nextCursor });
    expect([...first.items, ...second.items].map(({ text }) => text)).toEqual(['04', '03', '02']);
    expect(first.summary).toEqual({
      ratingAvg: 13 / 3,
      ratingCount: 3,
      starCounts: [0, 0, 1, 0, 2],
    });
  });
});
