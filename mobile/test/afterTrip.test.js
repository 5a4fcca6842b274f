import { act, screen, waitFor } from '@testing-library/react-native';
import { refresh } from '../src/api/queryClient';
import { pickPhotos } from '../src/services/pickPhotos';
import { bookingAs, photoNamed } from './support/bookings';
import { refusal, renderApp, VERIFIED_USER } from './support/renderApp';
import { bodiesOf, expectText, press, typeInto } from './support/steps';

jest.mock('../src/services/pickPhotos', () => ({
  pickPhotos: jest.fn(async () => [{ uri: 'file:///fender.jpg', width: 800, height: 600 }]),
}));

const PHOTO = photoNamed('0b9c1f0e-52a4-4a53-9d0c-6f2b8f6b1a77');

const tripThatWent = (statuses, { role = 'renter', ...fields } = {}) =>
  bookingAs(role, {
    id: 'b1',
    listingId: 'l1',
    status: statuses.at(-1),
    history: statuses.map((status) => ({ status, actor: 'owner', at: '2027-01-05T15:00:00Z' })),
    claimBy: '2027-01-07T15:30:00Z',
    reviewBy: '2027-01-19T15:00:00Z',
    actions: [],
    ...fields,
  });

const CLAIM = {
  status: 'awaiting_answer',
  actions: [],
  reporter: 'owner',
  respondent: 'renter',
  amountCents: 1250_00,
  text: 'The fender is bent.',
  photos: [PHOTO],
  createdAt: '2027-01-05T17:00:00Z',
  answerBy: '2027-01-07T17:00:00Z',
};

const review = (stars, text) => ({
  id: text,
  author: { name: 'Dana N.', role: 'renter' },
  stars,
  text,
  published: true,
  createdAt: '2026-12-15T12:00:00Z',
});

/** Serves one trip. Each of `writes` changes the `state` that later reads see. */
function openTrip(path, state, writes = {}) {
  const write = (change) => (call) => Object.assign(state, change(call.body));
  const replies = {
    'GET /bookings/b1': () => state.booking,
    'GET /bookings/b1/claim': () => ({ claim: state.claim ?? null, offerPause: state.offerPause }),
    'GET /bookings/b1/reviews': () => ({
      mine: state.mine ?? null,
      theirs: null,
      theirsWritten: false,
    }),
    'GET /inspections': { items: [] },
    'POST /photos': PHOTO,
    ...Object.fromEntries(Object.entries(writes).map(([route, change]) => [route, write(change)])),
  };
  return renderApp({ path: `trips/b1${path}`, user: VERIFIED_USER, replies });
}

test('an owner reports damage, and then pauses the trailer', async () => {
  const calls = openTrip(
    '/claim',
    { booking: tripThatWent(['returned'], { role: 'owner', actions: ['claim'] }) },
    {
      'POST /bookings/b1/claim': () => ({ claim: CLAIM, offerPause: true }),
      'POST /listings/l1/pause': () => ({ offerPause: false }),
    },
  );
  await expectText('45 h left');
  await press('Send report');
  await expectText('Add at least one photo of the damage.');

  await press('Add photos');
  await expectText(/Take one up close/);
  await typeInto('What happened', 'The fender is bent.');
  await typeInto('Cost of the damage', '$1,250');
  await press('Send report');
  await expectText('Report $1,250.00 of damage?');
  expect(bodiesOf(calls, 'POST /bookings/b1/claim')).toEqual([]);
  await press('Report damage');
  await expectText('Waiting for Hank M.');
  expect(bodiesOf(calls, 'POST /bookings/b1/claim')).toEqual([
    { photoIds: [PHOTO.id], text: 'The fender is bent.', amountCents: 1250_00 },
  ]);

  await press('Pause the trailer');
  await waitFor(() => expect(screen.queryByText('Does it need repairs?')).toBeNull());
});

describe('a damage report that is filled in', () => {
  async function fillInReport() {
    const state = { booking: tripThatWent(['returned'], { actions: ['claim'] }) };
    const calls = openTrip('/claim', state, { 'POST /bookings/b1/claim/answer': () => ({}) });
    await press('Add photos');
    await typeInto('What happened', 'The jack is bent.');
    await typeInto('Cost of the damage', '80');
    async function changeTrip(changes) {
      Object.assign(state, changes);
      await act(() => refresh('bookings', 'claims'));
      await act(() => jest.advanceTimersByTimeAsync(0));
    }
    return { calls, changeTrip };
  }

  test('becomes the answer, with its amount, when the other side files first', async () => {
    const { calls, changeTrip } = await fillInReport();
    await changeTrip({ booking: tripThatWent(['returned', 'disputed']) });
    await changeTrip({ claim: { ...CLAIM, actions: ['answer'] } });
    await press('Send answer');
    expect(bodiesOf(calls, 'POST /bookings/b1/claim/answer')).toEqual([
      { photoIds: [PHOTO.id], text: 'The jack is bent.', amountCents: 80_00 },
    ]);
  });

  test('stays on screen when the time to report ends', async () => {
    const { changeTrip } = await fillInReport();
    await changeTrip({ booking: tripThatWent(['returned', 'completed']) });
    await expectText('Contact support');
    expect(screen.getByDisplayValue('The jack is bent.')).toBeOnTheScreen();
  });

  test('waits for a photo that is still being converted', async () => {
    await fillInReport();
    pickPhotos.mockImplementationOnce(({ onPicked }) => new Promise(() => onPicked(1)));
    await press('Add photos');
    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  });
});

test('a renter’s answer is kept through a failure, then shown', async () => {
  const answer = jest
    .fn((sent) => ({
      claim: {
        ...CLAIM,
        status: 'in_review',
        answer: { ...sent, photos: [], at: CLAIM.createdAt },
      },
    }))
    .mockImplementationOnce(() => {
      throw refusal(500, { code: 'server_error', message: 'Something went wrong.' });
    });
  const state = {
    booking: tripThatWent(['returned', 'disputed']),
    claim: { ...CLAIM, actions: ['answer'] },
  };
  openTrip('', state, { 'POST /bookings/b1/claim/answer': answer });
  await press('Answer the claim');
  await typeInto('Your side', 'It was bent at pickup.');
  await press('Send answer');
  await expectText('Something went wrong.');
  await press('Send answer');
  await expectText('Your answer');
  expect(screen.getByText('It was bent at pickup.')).toBeOnTheScreen();
});

test.each([
  [['returned', 'disputed'], 'Return inspection'],
  [['active', 'disputed'], 'Pickup inspection'],
])('a claim on a trip with the history %j links to its %s', async (statuses, expectedTitle) => {
  openTrip('/claim', { booking: tripThatWent(statuses), claim: CLAIM });
  await press(/Inspection photos/);
  await expectText(expectedTitle);
});

test('a decision shows who pays what and why, and the renter pays the balance', async () => {
  const decided = (balanceDueCents) => ({
    booking: tripThatWent(['disputed', 'completed'], {
      balanceDueCents,
      balances: [{ source: 'claim', status: balanceDueCents ? 'due' : 'paid' }],
      actions: balanceDueCents ? ['payBalance'] : [],
    }),
    claim: {
      ...CLAIM,
      status: 'decided',
      decision: {
        damageCents: 15_300_00,
        coveredCents: 15_000_00,
        balanceCents: 300_00,
        balanceDueCents,
        reason: 'It is new damage.',
      },
    },
  });
  const calls = openTrip('', decided(300_00), {
    'POST /bookings/b1/balance/pay': () => decided(0),
  });
  for (const text of ['$15,000.00', 'You owe', 'It is new damage.']) await expectText(text);
  await press('Pay the balance');
  const card = {
    'Card number': '4242424242424242',
    Expiry: '12/30',
    CVC: '123',
    'Billing ZIP': '78701',
  };
  for (const [label, text] of Object.entries(card)) await typeInto(label, text);
  await press('Pay $300.00');
  await expectText('You paid');
  expect(bodiesOf(calls, 'POST /bookings/b1/balance/pay')).toMatchObject([
    { card: { number: '4242424242424242', expMonth: 12, expYear: 2030 } },
  ]);
});

test('a review needs stars, and then waits on the trip for the other side’s', async () => {
  const calls = openTrip(
    '/review',
    { booking: tripThatWent(['completed'], { actions: ['review'] }) },
    {
      'POST /reviews': ({ stars, text }) => ({
        booking: tripThatWent(['completed']),
        mine: { ...review(stars, text), published: false },
      }),
    },
  );
  await typeInto('Your review', 'Tows straight.');
  await press('Submit review');
  await expectText('Choose 1 to 5 stars.');
  await press('4 stars, Good', 'radio');
  await press('Submit review');
  await expectText(/Hidden until Hank M. writes one too/);
  expect(bodiesOf(calls, 'POST /reviews')).toEqual([
    { bookingId: 'b1', stars: 4, text: 'Tows straight.' },
  ]);
});

test.each([
  ['/review', 'Nothing to review yet'],
  ['/claim', 'No claim on this trip'],
])('a link to %s on an active trip says why there is no form', async (path, title) => {
  openTrip(path, { booking: tripThatWent(['active']) });
  await expectText(title);
});

test.each([
  ['trailers/l1/reviews', 'GET /listings/l1/reviews'],
  ['people/p2/reviews', 'GET /people/p2/reviews'],
])('%s shows the spread and the reviews, fetched without a token', async (path, route) => {
  const summary = { ratingAvg: 4, ratingCount: 2, starCounts: [0, 0, 1, 0, 1] };
  const page = {
    items: [review(5, 'Spotless.'), review(3, 'A bit rusty.')],
    nextCursor: null,
    summary,
  };
  const calls = renderApp({ path, user: VERIFIED_USER, replies: { [route]: page } });
  await expectText('A bit rusty.');
  expect(screen.getByRole('img', { name: '3 stars: 1 review' })).toBeOnTheScreen();
  expect(calls.find((call) => call.route === route).token).toBeUndefined();
});
