import { screen, waitFor } from '@testing-library/react-native';
import { pickPhotos } from '../src/services/pickPhotos';
import { bookingAs } from './support/bookings';
import { createQuoteReply } from './support/quotes';
import { renderApp, VERIFIED_USER } from './support/renderApp';
import { bodiesOf, expectText, press } from './support/steps';

jest.mock('../src/services/pickPhotos');

const CHECKOUT = {
  listingId: '5b0c7f0e-52a4-4a53-9d0c-6f2b8f6b1a77',
  startDate: '2027-01-15',
  endDate: '2027-01-18',
};
const CHECKOUT_PATH = `trailers/${CHECKOUT.listingId}/book?startDate=2027-01-15&endDate=2027-01-18`;

const { photo, otherPerson, ...booking } = bookingAs('renter');
const TRAILER = {
  ...booking,
  id: CHECKOUT.listingId,
  minCoverageTier: 'none',
  photos: [photo],
  owner: otherPerson,
};

function openApp(path, userChanges) {
  const user = { ...VERIFIED_USER, ...userChanges };
  const listingRoute = `GET /listings/${CHECKOUT.listingId}`;
  const replies = {
    [listingRoute]: TRAILER,
    [`${listingRoute}/calendar`]: { today: '2027-01-05', minDays: 1, blocked: {} },
    [`${listingRoute}/quote`]: createQuoteReply(TRAILER),
    'POST /photos': { id: 'photo-1' },
    'POST /verification': user,
    'GET /verification/checkout': { checkout: { ...CHECKOUT, title: TRAILER.title } },
    'PUT /verification/checkout': '',
  };
  return renderApp({ path, user, replies });
}

async function submitPhotos() {
  pickPhotos.mockResolvedValue([{ uri: 'file:///photo.jpg' }]);
  for (let count = 0; count < 2; count++) {
    await press(/^Take /);
    await press('Use this photo');
  }
  await press('Submit for review');
}

test('an ID sent from checkout carries the trailer and dates', async () => {
  const calls = openApp(CHECKOUT_PATH, { idStatus: 'none' });
  await press('Start verification');
  await submitPhotos();
  expect(bodiesOf(calls, 'POST /verification')).toMatchObject([{ checkout: CHECKOUT }]);
});

test('a checkout opened during the review is sent to the server', async () => {
  const calls = openApp(CHECKOUT_PATH, { idStatus: 'pending' });
  await expectText('We’re checking your ID');
  await waitFor(() => expect(bodiesOf(calls, 'PUT /verification/checkout')).toEqual([CHECKOUT]));
});

test('after a restart, the approved ID leads back to its checkout', async () => {
  openApp('verification');
  await press('Continue booking');
  await expectText('Request to book');
});

test('a trip that ends after the ID expires asks for a new ID before payment', async () => {
  const calls = openApp(CHECKOUT_PATH, { idExpiresOn: '2027-01-17' });
  await expectText(/Jan 17, 2027/);
  expect(screen.queryByRole('button', { name: 'Continue to payment' })).toBeNull();
  await press('Add a new ID');
  await press('Start verification');
  await submitPhotos();
  expect(bodiesOf(calls, 'POST /verification')).toMatchObject([{ checkout: CHECKOUT }]);
});

test('the name form says what a change hides before anything is typed', async () => {
  openApp('settings/details');
  await expectText(/hides your trailers/);
});
