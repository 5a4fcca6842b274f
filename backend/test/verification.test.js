import { addDays } from '@towfolk/domain/dates';
import { allPages } from './support/chat.js';
import { publishListing } from './support/listings.js';
import { submitId, useAgents } from './support/staff.js';
import { pathOf, useTestApi } from './support/testApi.js';
import { requestBody } from './support/trips.js';

const api = useTestApi();
const { agent } = useAgents(api);

const NAME = 'Nora Bennett';
let listing;

beforeAll(async () => {
  listing = await publishListing(await api.signUp());
});

const buildCheckout = (startDate) => ({
  listingId: listing.id,
  startDate,
  endDate: addDays(startDate, 2),
});
const readAccount = async (person) => (await person.get('/me').expect(200)).body;
const readCheckout = async (person) =>
  (await person.get('/verification/checkout').expect(200)).body.checkout;
const readLatestLink = async (person) => (await person.get('/notifications')).body.items[0].link;
const approveId = (checkId, fields) =>
  agent.post(`/staff/ids/${checkId}/approve`, { name: NAME, ...fields });
const rejectId = (checkId) =>
  agent.post(`/staff/ids/${checkId}/reject`, { reason: 'Too blurry.' }).expect(204);

async function createApplicant(checkout) {
  const person = await api.signUp({ name: NAME, idStatus: 'none' });
  return { ...person, checkId: await submitId(api, person, checkout) };
}

describe('the checkout that waits for an ID', () => {
  test('is the link of the approval’s notification', async () => {
    const applicant = await createApplicant(buildCheckout('2027-01-15'));
    await approveId(applicant.checkId).expect(204);
    expect(await readLatestLink(applicant)).toBe(
      `/trailers/${listing.id}/book?startDate=2027-01-15&endDate=2027-01-17`,
    );
  });

  test('opens from the approval’s mail', async () => {
    const applicant = await createApplicant(buildCheckout('2027-01-15'));
    await approveId(applicant.checkId).expect(204);
    const [link] = (await api.mailTo(applicant.email)).at(-1).text.match(/https:\S+/);
    const { headers } = await api.guest.get(pathOf(link)).expect(302);
    expect(headers.location).toContain('/book?startDate=2027-01-15&endDate=2027-01-17');
  });

  test('loses its dates once they have passed', async () => {
    const applicant = await createApplicant(buildCheckout('2027-01-06'));
    api.setClock('2027-01-07T18:00:00Z');
    await approveId(applicant.checkId).expect(204);
    expect(await readLatestLink(applicant)).toBe(`/trailers/${listing.id}/book`);
  });

  test('survives a rejection and a resubmission', async () => {
    const checkout = buildCheckout('2027-01-15');
    const applicant = await createApplicant(checkout);
    await rejectId(applicant.checkId);
    await submitId(api, applicant);
    expect(await readCheckout(applicant)).toMatchObject({ ...checkout, title: listing.title });
  });

  test('is replaced by a checkout opened during the review', async () => {
    const applicant = await createApplicant(buildCheckout('2027-01-15'));
    await applicant.put('/verification/checkout', buildCheckout('2027-02-01')).expect(204);
    expect(await readCheckout(applicant)).toMatchObject({ startDate: '2027-02-01' });
  });

  test('ends when the trailer is requested', async () => {
    const applicant = await createApplicant(buildCheckout('2027-01-15'));
    await approveId(applicant.checkId).expect(204);
    await applicant.post('/bookings', requestBody(listing)).expect(201);
    expect(await readCheckout(applicant)).toBeNull();
  });

  test('ends two weeks after the submission, once its dates have passed', async () => {
    const applicant = await createApplicant(buildCheckout('2027-01-15'));
    await approveId(applicant.checkId).expect(204);
    api.setClock('2027-01-20T18:00:00Z');
    expect(await readCheckout(applicant)).toBeNull();
  });

  test('orders the agents’ queue by pickup date', async () => {
    const withoutTrip = await createApplicant();
    const later = await createApplicant(buildCheckout('2027-03-01'));
    const sooner = await createApplicant(buildCheckout('2027-01-06'));
    const expectedIds = [sooner, later, withoutTrip].map(({ checkId }) => checkId);

    const queue = await allPages(agent, '/staff/ids', { limit: 1 });
    expect(queue.map(({ id }) => id).filter((id) => expectedIds.includes(id))).toEqual(expectedIds);
  });
});

describe('an approval', () => {
  test('records the expiry date and the age check', async () => {
    const { checkId } = await createApplicant();
    const findings = { expiresOn: '2031-04-30', isAdult: true };
    await approveId(checkId, findings).expect(204);
    expect((await agent.get(`/staff/ids/${checkId}`)).body).toMatchObject(findings);
  });

  test.each([
    ['expiresOn', '2027-01-04'],
    ['isAdult', false],
  ])('is refused when %s is %s', async (field, value) => {
    const { checkId } = await createApplicant();
    const { body } = await approveId(checkId, { [field]: value }).expect(400);
    expect(Object.keys(body.fields)).toEqual([field]);
  });
});

describe('an ID that expires', () => {
  async function createRenter(daysAfterTrip) {
    const renter = await createApplicant();
    const expiresOn = addDays(requestBody(listing).endDate, daysAfterTrip);
    await approveId(renter.checkId, { expiresOn }).expect(204);
    return renter;
  }

  test('on the return date allows the trip', async () => {
    const renter = await createRenter(0);
    await renter.post('/bookings', requestBody(listing)).expect(201);
  });

  test('before the return date refuses the trip until a new ID is approved', async () => {
    const renter = await createRenter(-1);
    const { body } = await renter.post('/bookings', requestBody(listing)).expect(403);
    expect(body.code).toBe('id_expires');

    await approveId(await submitId(api, renter), { expiresOn: '2035-01-01' }).expect(204);
    await renter.post('/bookings', requestBody(listing)).expect(201);
  });

  test('stays verified while its renewal is pending or rejected', async () => {
    const renter = await createRenter(30);
    const checkId = await submitId(api, renter);
    expect(await readAccount(renter)).toMatchObject({ verified: true, idRenewalStatus: 'pending' });
    await rejectId(checkId);
    expect(await readAccount(renter)).toMatchObject({
      verified: true,
      idRenewalStatus: 'rejected',
    });
  });

  test('becomes pending if the name changes during its renewal', async () => {
    const renter = await createRenter(30);
    await submitId(api, renter);
    const { body } = await renter.patch('/me', { name: 'Nora Stone' }).expect(200);
    expect(body).toMatchObject({ idStatus: 'pending', idRenewalStatus: 'none', idExpiresOn: null });
  });
});
