import { createBilledTrip } from './support/bills.js';
import { applyChange, buildExtension, requestChangeQuote } from './support/changes.js';
import { expectConsistentLedger } from './support/ledgerInvariants.js';
import { useAgents } from './support/staff.js';
import { useTestApi } from './support/testApi.js';
import { acceptedTrip, readTrip, TEST_CARDS } from './support/trips.js';

const api = useTestApi();
const { agent } = useAgents(api);
afterEach(() => expectConsistentLedger(api));

const sendStaffAction = ({ booking }, action, body) =>
  agent.post(`/staff/bookings/${booking.id}/${action}`, { reason: 'Agreed.', ...body }).expect(204);

describe('the $207 trip with a goodwill refund of $180', () => {
  let trip;
  beforeEach(async () => {
    trip = await acceptedTrip(api);
    await sendStaffAction(trip, 'refund', { amountCents: 180_00, refundedCents: 0 });
  });

  const removeLastDay = async () => applyChange(trip, await buildExtension(trip, -1));

  test('is quoted the $27 that is left as the refund for one day fewer', async () => {
    const { endDate } = await buildExtension(trip, -1);
    const { body } = await requestChangeQuote(trip, { endDate }).expect(200);
    expect(body).toMatchObject({ differenceCents: -69_00, refundCents: 27_00 });
  });

  test('has only price lines after it is shortened', async () => {
    const { lineItems } = (await removeLastDay()).booking;
    expect(lineItems.map(({ code }) => code)).toEqual(['rent', 'coverage', 'service_fee']);
  });

  test('is charged a whole day when the removed day is added again', async () => {
    expect((await buildExtension(await removeLastDay())).differenceCents).toBe(69_00);
  });
});

test('a paid damage balance stays paid when the trip’s bill becomes a balance', async () => {
  const trip = await createBilledTrip(api, {
    coverageTier: 'none',
    card: TEST_CARDS.declinesOffSession,
  });
  const { renter, owner, booking } = trip;
  const claimPath = `/bookings/${booking.id}/claim`;
  const photoIds = await owner.uploadPhotos('claim');
  await owner
    .post(claimPath, { photoIds, text: 'A bent fender.', amountCents: 300_00 })
    .expect(201);
  await renter.post(`${claimPath}/answer`, { text: 'I bent it.' }).expect(200);
  await sendStaffAction(trip, 'decide', { damageCents: 300_00 });
  await renter.post(`${claimPath}/pay`, { card: TEST_CARDS.good }).expect(200);
  await api.advanceHours(48);

  expect((await readTrip(renter, booking)).balanceDueCents).toBe(88_00);
  expect((await renter.get(claimPath)).body.claim.decision.balanceDueCents).toBe(0);
});
