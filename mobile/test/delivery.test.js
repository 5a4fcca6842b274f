import { act, screen } from '@testing-library/react-native';
import { changeFilters } from '../src/stores/search';
import { useTowVehicleStore } from '../src/stores/towVehicle';
import { bookingAs } from './support/bookings';
import { openCheckout, SAVED_VISA, TRAILER } from './support/checkout';
import { createQuoteReply } from './support/quotes';
import { refusal } from './support/renderApp';
import { bodiesOf, expectText, press, typeInto } from './support/steps';

const LISTING_FIELDS = {
  ...{ hitch: 'ball_2in', capacityLb: 3000 },
  extras: [{ id: 'straps', name: 'Ratchet straps', priceCents: 10_00, per: 'trip' }],
  delivery: { radiusMi: 30, baseCents: 25_00, perMileCents: 3_00 },
};

/** `findRefusal(params)` may return the body of a refused quote. */
function openCheckoutWithOptions(findRefusal = () => null) {
  const booking = bookingAs('renter');
  const createQuote = createQuoteReply({ ...TRAILER, ...LISTING_FIELDS });
  return openCheckout(LISTING_FIELDS, {
    'GET /payment-methods': { items: [SAVED_VISA], nextCursor: null },
    'GET /listings/trailer-1/quote': (call) => {
      const body = findRefusal(call.params);
      if (body) throw refusal(400, body);
      return createQuote(call);
    },
    'POST /bookings': booking,
    'GET /bookings/trip-1': booking,
  });
}

async function addDelivery(address) {
  await press(/Deliver it to me/, 'checkbox');
  await typeInto('Street address', address);
  await press('Add delivery');
}

test('checkout sends the extras, the address and its pasted ZIP code', async () => {
  const calls = openCheckoutWithOptions();
  await press(/Ratchet straps/, 'checkbox');
  await addDelivery('9 Elm St, Austin TX 78726');
  await press('Send request · $206.00');
  expect(bodiesOf(calls, 'POST /bookings')).toMatchObject([
    { extraIds: ['straps'], deliveryAddress: '9 Elm St, Austin TX 78726', deliveryZip: '78726' },
  ]);
});

test('an unticked delivery sends no address', async () => {
  const calls = openCheckoutWithOptions();
  await addDelivery('9 Elm St 78726');
  await press(/Deliver it to me/, 'checkbox');
  await press('Send request · $132.00');
  expect(JSON.stringify(bodiesOf(calls, 'POST /bookings'))).not.toMatch(/Elm|78726/);
});

test('an address out of range is refused in the sheet, which keeps it', async () => {
  const message = 'The host delivers within 30 miles.';
  openCheckoutWithOptions(
    ({ deliveryZip }) =>
      deliveryZip && { code: 'delivery_unavailable', message, fields: { deliveryZip: message } },
  );
  await addDelivery('9 Elm St 75201');
  await expectText(message);
  expect(screen.getByLabelText('Street address').props.value).toBe('9 Elm St 75201');
});

test('checkout recovers from an extra that the host has removed', async () => {
  openCheckoutWithOptions(
    ({ extraIds }) => extraIds && { code: 'extra_unavailable', message: 'It is gone.' },
  );
  await press(/Ratchet straps/, 'checkbox');
  await press('Choose extras again');
  await expectText('Send request · $132.00');
});

test('a failed tow check offers delivery', async () => {
  openCheckoutWithOptions();
  await expectText('Send request · $132.00');
  await act(async () => useTowVehicleStore.setState({ vehicle: { hitches: ['pintle'] } }));
  await press(/Have it delivered instead/);
  await expectText('Where should it go?');
});

test('checkout asks for the address after a search for delivery', async () => {
  changeFilters({ delivers: true });
  openCheckoutWithOptions();
  await expectText('Where should it go?');
});
