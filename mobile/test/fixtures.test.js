import { BOOKING_STATUSES } from '@towfolk/domain/trips';
import { findReplyProblems } from '../../domain/test/replyProblems';
import { SENT_BILL } from './support/bills';
import { bookingAs } from './support/bookings';
import { VERIFIED_USER } from './support/renderApp';
import { SCREEN_REPLIES } from './support/screenReplies';

const STAY = { startDate: '2027-01-15', endDate: '2027-01-18' };

const REPLIES = {
  ...SCREEN_REPLIES,
  'GET /me': VERIFIED_USER,
  'POST /bookings/trip-2/bill': SENT_BILL,
};

// Fixtures have readable ids, such as 'trip-1'.
const isIdFormatIssue = ({ format }) => format === 'uuid';

const findFixtureProblems = (call, reply) =>
  findReplyProblems(call, JSON.parse(JSON.stringify(reply)), isIdFormatIssue);

test.each(Object.entries(REPLIES))('the fixture for %s matches the API’s schema', (call, reply) => {
  const body = typeof reply === 'function' ? reply({ params: STAY }) : reply;
  expect(findFixtureProblems(call, body)).toEqual([]);
});

describe.each(['renter', 'owner'])('a booking as the %s', (role) => {
  test.each(BOOKING_STATUSES)('matches the API’s schema when %s', (status) => {
    expect(findFixtureProblems('GET /bookings/trip-1', bookingAs(role, { status }))).toEqual([]);
  });
});
