import { QUOTAS } from '@towfolk/domain/quotas';
import { eq } from 'drizzle-orm';
import PDFDocument from 'pdfkit';
import { quotaWindows } from '../src/database/schema/quotas.js';
import { receipts } from '../src/database/schema/receipts.js';
import { CLEANING_FEE, createBilledTrip, getBillPath } from './support/bills.js';
import { useTestApi } from './support/testApi.js';
import { acceptedTrip, TEST_CARDS } from './support/trips.js';
import { createTripWithBalance } from './support/tripStates.js';

const api = useTestApi();
afterEach(() => jest.restoreAllMocks());

const getPath = ({ id }, suffix = '') => `/bookings/${id}/receipt${suffix}`;

/** Downloads the PDF, and returns the strings that were drawn in it, joined by " | ". */
async function readReceiptText({ renter, booking }) {
  const drawText = jest.spyOn(PDFDocument.prototype, 'text');
  const { body } = await renter
    .get(getPath(booking))
    .expect(200)
    .expect('Content-Type', 'application/pdf');
  expect(body.subarray(0, 5).toString()).toBe('%PDF-');
  return drawText.mock.calls.map(([text]) => text).join(' | ');
}

const readDetails = async ({ renter, booking }) =>
  (await renter.get(getPath(booking, '/details')).expect(200)).body;

const listReceiptMails = async ({ email }) =>
  (await api.mailTo(email)).filter(({ subject }) => subject.startsWith('Your receipt'));

const cancelTrip = async ({ renter, booking }) => {
  await renter.post(`/bookings/${booking.id}/cancel`).expect(200);
  await api.waitForJobs();
};

describe('the PDF', () => {
  test('names the renter, company and job, with their accents', async () => {
    const renter = await api.signUp({ name: 'Nguyễn Thị Łucja Peña' });
    const trip = await acceptedTrip(api, { renter });
    const details = { companyName: 'Øster & Şahin LLC™', jobReference: 'PO\n<4471>' };
    await renter.put(getPath(trip.booking, '/details'), details).expect(200);
    expect(await readReceiptText(trip)).toContain(
      `Øster & Şahin LLC™\nNguyễn Thị Łucja Peña\n${renter.email}\nJob reference: PO <4471>`,
    );
  });

  test('has a font for each script and emoji of a name', async () => {
    const { renter, booking } = await acceptedTrip(api);
    const details = { companyName: '王伟 김민준 محمد प्रिया 🚜', jobReference: '' };
    await renter.put(getPath(booking, '/details'), details).expect(200);
    const { body } = await renter.get(getPath(booking)).expect(200);
    expect(new Set(body.toString('latin1').match(/(?<=\/BaseFont \/\w+\+)Noto[A-Za-z]+/g))).toEqual(
      new Set(['NotoSansSC', 'NotoSansKR', 'NotoSansArabic', 'NotoSansDevanagari', 'NotoEmoji']),
    );
  });

  test('counts a paid damage balance in "You paid"', async () => {
    const trip = await createTripWithBalance(api, { damageCents: 1250_33 });
    const payPath = `/bookings/${trip.booking.id}/balance/pay`;
    await trip.renter.post(payPath, { card: TEST_CARDS.good }).expect(200);
    const text = await readReceiptText(trip);
    expect(text).toContain('Balance | Visa ending in 4242 | Charged | $1,250.33');
    expect(text).toContain('Total | $1,382.33');
    expect(text).toContain('You paid | $1,382.33');
  });

  test('says what an unpaid balance is for', async () => {
    const trip = await createTripWithBalance(api, { damageCents: 1250_33 });
    expect(await readReceiptText(trip)).toContain('Unpaid balance | Damage | $1,250.33');
  });

  test('lists a paid bill', async () => {
    const trip = await createBilledTrip(api, { fees: [CLEANING_FEE] });
    await trip.renter.post(`${getBillPath(trip)}/pay`).expect(200);
    const text = await readReceiptText(trip);
    expect(text).toContain('Late return, $40 × 2 days | $80.00');
    expect(text).toContain('Cleaning | $50.00');
    expect(text).toContain('You paid | $395.00');
  });

  test('shows a refund that the gateway refused as delayed, and still paid', async () => {
    const trip = await acceptedTrip(api, { coverageTier: 'premium' });
    jest.spyOn(api.gateway, 'refund').mockResolvedValue({ ok: false, reason: 'Card closed.' });
    await cancelTrip(trip);
    expect(await readReceiptText(trip)).toContain('You paid | $207.00 | Refund delayed | $207.00');
  });

  test('keeps the rules that were agreed after the listing changes', async () => {
    const trip = await acceptedTrip(api);
    await trip.owner.patch(`/listings/${trip.listing.id}`, { rules: 'No gravel.' }).expect(200);
    const text = await readReceiptText(trip);
    expect(text).toContain(trip.booking.rules);
    expect(text).not.toContain('No gravel.');
  });

  test('is not for the host, since it names the card', async () => {
    const { owner, booking } = await acceptedTrip(api);
    await owner.get(getPath(booking)).expect(404);
  });
});

describe('the number', () => {
  test('is the same for concurrent first reads', async () => {
    const trip = await acceptedTrip(api);
    const replies = await Promise.all([trip, trip, trip].map(readDetails));
    expect(new Set(replies.map(({ number }) => number)).size).toBe(1);
  });

  test('differs between trips', async () => {
    const first = await readDetails(await acceptedTrip(api));
    const second = await readDetails(await acceptedTrip(api));
    expect(second.number).not.toBe(first.number);
  });
});

describe('the mail', () => {
  test('follows a charge once, with the PDF attached', async () => {
    const trip = await acceptedTrip(api);
    await api.advanceHours(1);
    await api.advanceHours(1);
    const { number } = await readDetails(trip);
    expect(await listReceiptMails(trip.renter)).toMatchObject([
      {
        attachments: [
          { filename: `towfolk-receipt-${number}.pdf`, contentType: 'application/pdf' },
        ],
      },
    ]);
  });

  test('follows a refund too', async () => {
    const trip = await acceptedTrip(api, { coverageTier: 'premium' });
    await api.advanceHours(1);
    await cancelTrip(trip);
    await api.advanceHours(1);
    expect((await listReceiptMails(trip.renter))[1].text).toContain('$207.00 refunded');
  });

  test('goes only on request to a renter who turned payment mail off', async () => {
    const { renter, booking } = await acceptedTrip(api);
    const setting = { kind: 'payment', channel: 'email', enabled: false };
    await renter.patch('/notifications/settings', setting).expect(200);
    await api.advanceHours(1);
    expect(await listReceiptMails(renter)).toEqual([]);
    await renter.post(getPath(booking, '/mail')).expect(204);
    expect(await listReceiptMails(renter)).toHaveLength(1);
  });

  test('is refused past the daily quota', async () => {
    const { renter, booking } = await acceptedTrip(api);
    await renter.post(getPath(booking, '/mail')).expect(204);
    await api.db
      .update(quotaWindows)
      .set({ useCount: QUOTAS.receiptMails.verified })
      .where(eq(quotaWindows.userId, renter.id));
    await renter.post(getPath(booking, '/mail')).expect(429);
  });
});

test('deleting the account erases the company name and job reference', async () => {
  const trip = await acceptedTrip(api);
  const details = { companyName: 'Rivera Hauling', jobReference: '12 Oak St' };
  await trip.renter.put(getPath(trip.booking, '/details'), details).expect(200);
  await cancelTrip(trip);
  await trip.renter.delete('/me').expect(204);
  const rows = await api.db.select().from(receipts).where(eq(receipts.bookingId, trip.booking.id));
  expect(rows).toMatchObject([{ companyName: '', jobReference: '' }]);
});
