import { LISTING_FIELDS } from '../listings/index.js';
import { mentionsOutsidePayment } from './index.js';

test.each([
  'I can pay cash',
  'Do you take Venmo?',
  'zelle or CashApp works',
  'Cheaper if we go off the app',
  'Let’s take this off the platform',
  'No fees if you pay cash',
  'Why not pay cash?',
  'No cash, Venmo only',
  'Book direct and save',
  'The dump trailer is $20 less in cash',
  'Pay me cash for the landfill fee',
  'You can pay me at pickup',
  'Ｖｅｎｍｏ is fine',
])('%j mentions an outside payment', (text) => {
  expect(mentionsOutsidePayment(text)).toBe(true);
});

test.each([
  'I’m hauling cashews to Cashmere',
  'I’ll check the lights',
  'Can I drive the mower off the platform myself?',
  'If I book it, can I roll the safe off the platform?',
  'I got your address off the app',
  'I’m moving a cash register and two shelves',
  'The dump only takes cash',
  'Bring cash for the landfill fee',
  'The toll booth is cash only',
  'No cash, Venmo or Zelle.',
  'I don’t take cash',
  'Cash is not accepted',
  'You pay directly in the app',
])('%j mentions no outside payment', (text) => {
  expect(mentionsOutsidePayment(text)).toBe(false);
});

test.each([
  ['Call (512) 555-0142 today', 'Take out “(512) 555-0142”. A listing can’t show a phone number'],
  ['Sam@Example.com or 512.555.0142', 'Take out “Sam@Example.com” and “512.555.0142”.'],
  ['Cash or Venmo gets 20% off', 'Take out “Cash or Venmo”. Renters pay only in Towfolk'],
])('the refusal of the listing text %j quotes the words at fault', (text, expected) => {
  expect(LISTING_FIELDS.description.safeParse(text).error.issues[0].message).toMatch(expected);
});
