import { isLead } from '../src/config/leads.js';
import { AUSTIN, publishListing } from './support/listings.js';
import { useAgents } from './support/staff.js';
import { useTestApi } from './support/testApi.js';

const api = useTestApi();
const { agent, lead } = useAgents(api);

const TULSA = { lat: 36.154, lng: -95.9928 };
const THREE_DAYS = { startDate: '2027-01-15', endDate: '2027-01-18' };
const LONG_RATES = { dayPriceCents: 125_00, weekPriceCents: 500_00, monthPriceCents: 1600_00 };

const createListing = async (fields) => publishListing(await api.signUp(), fields);

const readQuote = async ({ id }, query) =>
  (await api.guest.get(`/listings/${id}/quote`, { ...THREE_DAYS, ...query }).expect(200)).body;

async function findSearchResult(listing, query) {
  const { body } = await api.guest.get('/listings', query).expect(200);
  return body.items.find(({ id }) => id === listing.id);
}

describe('week and month prices', () => {
  const THREE_WEEKS = { startDate: '2027-01-15', endDate: '2027-02-05' };

  test('lower a quote, which states the saving', async () => {
    expect(await readQuote(await createListing(LONG_RATES), THREE_WEEKS)).toMatchObject({
      subtotalCents: 1500_00,
      savingCents: 1125_00,
      lineItems: [
        { code: 'rent', label: '$500 × 3 weeks', amountCents: 1500_00 },
        { code: 'service_fee', amountCents: 150_00 },
      ],
    });
  });

  test('lower a search result’s total, which states the saving', async () => {
    const listing = await createListing(LONG_RATES);
    expect(await findSearchResult(listing, { ...AUSTIN, ...THREE_WEEKS })).toMatchObject({
      ...LONG_RATES,
      totalCents: 1650_00,
      savingCents: 1125_00,
    });
  });

  test('are checked against a changed day price', async () => {
    const owner = await api.signUp();
    const { id } = await publishListing(owner, LONG_RATES);
    const { body } = await owner.patch(`/listings/${id}`, { dayPriceCents: 60_00 }).expect(400);
    expect(body.fields).toEqual({
      weekPriceCents: 'Enter $60 to $420: a week costs between 1 and 7 days.',
    });
  });
});

describe('a tax rate', () => {
  const saveRate = (staff, state, fields) =>
    staff.put(`/staff/tax-rates/${state}`, { name: 'Sales tax', ratePercent: 10, ...fields });

  beforeEach(() => saveRate(lead, 'OK').expect(200));

  test('is added to the quotes of its state', async () => {
    const quote = await readQuote(await createListing(TULSA), { coverageTier: 'premium' });
    expect(quote).toMatchObject({ taxCents: 12_00, totalCents: 219_00 });
  });

  test('leaves other states alone', async () => {
    const quote = await readQuote(await createListing(), { coverageTier: 'premium' });
    expect(quote).toMatchObject({ taxCents: 0, totalCents: 207_00 });
  });

  test('is in a search result’s total', async () => {
    const listing = await createListing(TULSA);
    const result = await findSearchResult(listing, { ...TULSA, ...THREE_DAYS });
    expect(result.totalCents).toBe((await readQuote(listing)).totalCents);
  });

  test('is on the public listing', async () => {
    const { id } = await createListing(TULSA);
    const { body: listing } = await api.guest.get(`/listings/${id}`).expect(200);
    expect(listing.taxRate).toMatchObject({ name: 'Sales tax', ratePercent: 10 });
  });

  test('is read as a lead would type it', async () => {
    await saveRate(lead, 'nm', { ratePercent: ' 4.875 %' }).expect(200);
    expect((await lead.get('/staff/tax-rates')).body.items).toContainEqual(
      expect.objectContaining({ state: 'NM', ratePercent: 4.875, includesFees: false }),
    );
  });

  test.each([8.2501, -1, 825, '8,25'])('of %j is refused', async (ratePercent) => {
    await saveRate(lead, 'OK', { ratePercent }).expect(400);
  });

  test('can’t be set by an agent who isn’t a lead', async () => {
    expect((await saveRate(agent, 'OK').expect(403)).body.code).toBe('lead_only');
  });
});

test('without STAFF_LEAD_EMAILS the first staff address is the lead', () => {
  const STAFF_EMAILS = ['first@towfolk.test', 'second@towfolk.test'];
  expect(STAFF_EMAILS.map((email) => isLead({ STAFF_EMAILS }, email))).toEqual([true, false]);
});
