import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { BLANK_LISTING } from '@towfolk/domain/listings';
import { DEFAULT_HANDOVER_HOURS } from '@towfolk/domain/trips';
import { useListingDrafts } from '../src/stores/listingDrafts';
import { bookingAs } from './support/bookings';
import { openCheckout, SAVED_VISA, TRAILER } from './support/checkout';
import { createQuoteReply } from './support/quotes';
import { refusal, renderApp, VERIFIED_USER } from './support/renderApp';
import { bodiesOf, expectText, press } from './support/steps';

const HOURS = { handoverHours: DEFAULT_HANDOVER_HOURS };
const SAVED_CARDS = { 'GET /payment-methods': { items: [SAVED_VISA], nextCursor: null } };

async function pickTime(groupLabel, time) {
  const group = await screen.findByLabelText(groupLabel);
  await act(async () => fireEvent.press(within(group).getByText(time)));
}

describe('checkout', () => {
  test('books the chosen times instantly', async () => {
    const booking = bookingAs('renter', { status: 'accepted', isInstant: true });
    const calls = openCheckout(
      { ...HOURS, instantBook: true },
      { ...SAVED_CARDS, 'POST /bookings': booking, 'GET /bookings/trip-1': booking },
    );
    await pickTime('Pickup time', '1 PM');
    await expectText('Back by 1 PM on Monday, Jan 18.');
    await press('Change return time');
    await pickTime('Return time', '10:30 AM');
    await expectText('Back by 10:30 AM on Monday, Jan 18.');
    await press('Book for $132.00');
    expect(bodiesOf(calls, 'POST /bookings')).toMatchObject([
      { pickupTime: '13:00', returnTime: '10:30', isInstant: true },
    ]);
  });

  test('says why an instant listing takes a request', async () => {
    const instantObstacle = { code: 'short_notice', message: 'The host confirms this one.' };
    const createQuote = createQuoteReply({ ...TRAILER, ...HOURS });
    openCheckout(
      { ...HOURS, instantBook: true },
      {
        ...SAVED_CARDS,
        'GET /listings/trailer-1/quote': (call) => ({ ...createQuote(call), instantObstacle }),
      },
    );
    await expectText(instantObstacle.message);
    await expectText('Send request · $132.00');
  });

  test('asks for another time when the default slot has just gone', async () => {
    const createRefusal = () =>
      refusal(409, { code: 'slot_unavailable', message: '9 AM isn’t available.' });
    const createQuote = createQuoteReply({ ...TRAILER, ...HOURS });
    openCheckout(HOURS, {
      ...SAVED_CARDS,
      'GET /listings/trailer-1/quote'(call) {
        if (call.params.pickupTime === '09:00') throw createRefusal();
        return createQuote(call);
      },
      'POST /bookings'() {
        throw createRefusal();
      },
    });
    await press('Send request · $132.00');
    await press('Choose another time');
    await expectText('Pickup on Friday');
  });
});

test('a second listing starts with the first one’s address and hours', async () => {
  useListingDrafts.setState({}, true);
  const fields = {
    ...{ lat: 30.27, lng: -97.74, address: '9 Elm St' },
    handoverHours: [{ weekday: 6, from: '07:00', to: '12:00' }],
  };
  const calls = renderApp({
    path: 'host/listings/new',
    user: VERIFIED_USER,
    replies: {
      'GET /host/listing-defaults': { listingCount: 1, fields },
      'POST /listings': ({ body }) => ({
        ...BLANK_LISTING,
        ...body,
        ownerId: VERIFIED_USER.id,
        status: 'draft',
        photos: [],
      }),
    },
  });
  await press('All steps');
  await press(/9 Elm St/);
  await press('Save draft');
  await expectText('Draft saved.');
  expect(bodiesOf(calls, 'POST /listings')).toMatchObject([fields]);
});
