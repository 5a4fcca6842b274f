import {
  describeHistory,
  formatDestination,
  hasClaim,
  TRANSITIONS,
  getStepTitle,
} from './index.js';

const createHistory = (...statuses) => statuses.map((status) => ({ status }));

test.each([
  ['1100 Congress Ave', '1100 Congress Ave, Austin, TX'],
  ['Hart Storage, 9 Elm St, Unit 4', 'Hart Storage, 9 Elm St, Unit 4, Austin, TX'],
  ['N64W23 Main St', 'N64W23 Main St, Austin, TX'],
  ['9 Elm St, Round Rock, TX', '9 Elm St, Round Rock, TX'],
  ['9 Elm St, Round Rock 78664', '9 Elm St, Round Rock 78664'],
  ['Behind the red barn', '30.27,-97.74'],
  ['Lot 4', '30.27,-97.74'],
  ['', '30.27,-97.74'],
])('the address "%s" gives the destination "%s"', (address, expected) => {
  const pickup = { address, lat: 30.27, lng: -97.74 };
  expect(formatDestination({ pickup, approxCity: 'Austin, TX' })).toBe(expected);
});

test.each(TRANSITIONS)('the event $event has a title of its own', ({ event, to: status }) => {
  const trip = { wasAccepted: true };
  expect(getStepTitle({ event, status }, trip)).not.toBe(getStepTitle({ status }, trip));
});

test('a history with no events, as version 1 cached it, is titled by status', () => {
  const steps = describeHistory({ history: createHistory('requested', 'cancelled') });
  expect(steps.map(({ title }) => title)).toEqual(['Requested', 'Request withdrawn']);
});

test('a withdrawn dispute leaves no claim', () => {
  const history = createHistory('active', 'disputed', 'active', 'returned', 'completed');
  expect(hasClaim({ status: 'completed', history })).toBe(false);
});
