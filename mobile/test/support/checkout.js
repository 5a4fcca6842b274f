import { act, fireEvent, screen } from '@testing-library/react-native';
import { bookingAs } from './bookings';
import { createQuoteReply } from './quotes';
import { renderApp, VERIFIED_USER } from './renderApp';
import { typeInto } from './steps';

const { title, type, approxCity, timeZone, handoverTime, dayPriceCents, otherPerson, photo } =
  bookingAs('renter');

export const TRAILER = {
  ...{ id: 'trailer-1', title, type, approxCity, timeZone, handoverTime, dayPriceCents },
  ...{ rules: '', minCoverageTier: 'none', photos: [photo], owner: otherPerson },
};

export const SAVED_VISA = {
  id: 'card-1',
  brand: 'Visa',
  last4: '4242',
  expMonth: 3,
  expYear: 2031,
  isExpired: false,
};

/** Opens checkout for the $40 trailer. Other options are changes to the listing. */
export function openCheckout(
  { startDate = '2027-01-15', endDate = '2027-01-18', blocked = {}, ...changes } = {},
  replies = {},
) {
  const listing = { ...TRAILER, ...changes };
  return renderApp({
    path: `trailers/trailer-1/book?startDate=${startDate}&endDate=${endDate}`,
    user: VERIFIED_USER,
    replies: {
      'GET /listings/trailer-1': listing,
      'GET /listings/trailer-1/calendar': { today: '2027-01-05', minDays: 1, blocked },
      'GET /listings/trailer-1/quote': createQuoteReply(listing),
      ...replies,
    },
  });
}

export async function typeCard(number) {
  const cvc = number.startsWith('3') ? '1234' : '123';
  const fields = { 'Card number': number, Expiry: '3/2031', CVC: cvc, 'Billing ZIP': '78701-1234' };
  for (const [label, text] of Object.entries(fields)) await typeInto(label, text);
}

export const closeSheet = () =>
  act(async () => fireEvent.press(screen.getAllByLabelText('Close').at(-1)));
