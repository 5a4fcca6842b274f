import { addDays } from '@towfolk/domain/dates';
import { boundsAround } from '@towfolk/domain/places';
import { sumForCode } from '@towfolk/domain/pricing';
import { NO_FILTERS, toSearchCriteria } from '@towfolk/domain/search';
import { AUSTIN, publishListing } from './support/listings.js';
import { useTestApi } from './support/testApi.js';
import { DELIVERY } from './support/tripOptions.js';

const api = useTestApi();

const RADII_MI = [1, 5, 12, 13, 14, 15, 80, 250];

let listings;
beforeAll(async () => {
  const owner = await api.signUp();
  const photoIds = await owner.uploadPhotos('listing');
  const deliveries = [null, ...RADII_MI.map((radiusMi) => ({ ...DELIVERY, radiusMi }))];
  listings = await Promise.all(
    deliveries.map((delivery) => publishListing(owner, { photoIds, delivery })),
  );
});

const listItems = async (path, query) => (await api.guest.get(path, query).expect(200)).body.items;

async function findZipCenter(zip) {
  const [{ lat, lng }] = await listItems('/places', { q: zip });
  return { lat, lng };
}

async function quoteDeliveries(deliveryZip) {
  const centsById = {};
  for (const { id, today } of listings) {
    const query = { startDate: addDays(today, 5), endDate: addDays(today, 6), deliveryZip };
    const { status, body } = await api.guest.get(`/listings/${id}/quote`, query);
    if (status === 200) centsById[id] = sumForCode(body.lineItems, 'delivery');
  }
  return centsById;
}

test.each([
  ['78701', 0, 8],
  ['78746', 4.8, 7],
  ['78732', 11.9, 6],
  ['78726', 12.2, 5],
  ['78764', 13.02, 4],
  ['78610', 14.06, 3],
  ['78738', 14.94, 3],
  ['78205', 74, 2],
  ['75201', 183, 1],
  ['79901', 528, 0],
])(
  '“Delivers here” agrees with the quotes for %s, %d miles away',
  async (zip, _miles, expectedCount) => {
    const cards = await listItems('/listings', { ...(await findZipCenter(zip)), delivers: true });
    const centsById = Object.fromEntries(cards.map(({ id, deliveryCents }) => [id, deliveryCents]));
    expect(centsById).toEqual(await quoteDeliveries(zip));
    expect(cards).toHaveLength(expectedCount);
  },
);

test('without the filter, only the cards that deliver to the place have a delivery price', async () => {
  const cards = await listItems('/listings', await findZipCenter('78205'));
  expect(cards).toHaveLength(9);
  expect(cards.filter(({ deliveryCents }) => deliveryCents !== null)).toHaveLength(2);
});

test('a card names the ZIP code that its delivery is priced to', async () => {
  const [card] = await listItems('/listings', { lat: 30.44, lng: -97.83, delivers: true });
  expect((await quoteDeliveries(card.deliveryZip))[card.id]).toBe(card.deliveryCents);
});

test('the map filters by the searched place, wherever its view is', async () => {
  const place = await findZipCenter('78205');
  const criteria = toSearchCriteria({ place, filters: { ...NO_FILTERS, delivers: true } });
  const [{ lat, lng, count }] = await listItems('/map/pins', {
    ...boundsAround(AUSTIN, 10),
    ...criteria,
  });
  expect(count).toBe(2);
  expect(await listItems('/map/listings', { lat, lng, ...criteria })).toHaveLength(2);
});

test('nothing delivers to a point far from any ZIP code', async () => {
  expect(await listItems('/listings', { lat: 26, lng: -93, delivers: true })).toEqual([]);
});
