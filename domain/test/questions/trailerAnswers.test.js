import { GEAR, specsOf, TRAILER_TYPE_IDS } from '../../src/catalog/index.js';
import { listOpeningQuestions, PASSAGES, replyAsText, replyTo } from '../../src/help/index.js';
import { readDayCount, readWeightLb } from '../../src/help/trailer/quantities.js';
import { buildListing } from './listings.js';

const DATES = { startDate: '2027-03-12', endDate: '2027-03-15' };
const HAULER = {
  type: 'car_hauler',
  capacityLb: 7000,
  lengthFt: 18,
  emptyWeightLb: 2200,
  minDays: 2,
  minCoverageTier: 'premium',
  rules: 'No concrete\n\nStay in Texas',
};
const TAX_RATE = { name: 'Sales tax', ratePercent: 10, includesFees: false };

const getReplyText = (question, fields, context) =>
  replyAsText(replyTo(question, { listing: buildListing(fields), ...context }));

describe('a question on a trailer’s page', () => {
  test.each([
    ['What size ball do I need?', '2-5/16″ ball'],
    ['wich hitch', '2-5/16″ ball'],
    ['how much wieght can it take', '7,000 lb'],
    ['can it carry 2 tons', '4,000 lb is within its capacity'],
    ['can it carry 8,500 lbs', '1,500 lb too heavy'],
    ['will my 20 ft truck fit', '20 ft is longer than its 18 ft'],
    ['how much gravel can it take', 'about 2.3 yards'],
    ['does it have a tarp', 'I don’t see that in the listing'],
    ['can i leave the state', '“Stay in Texas.”'],
    ['How much for 3 days?', '$40 a day. A trip of 3 days comes to $207.00'],
    ['how much for one day', 'the shortest trip that this host allows'],
    ['Can I skip the insurance?', 'its host requires Premium'],
    ['can i rent it for 1 day', 'too short'],
    ['How long can I keep it?', 'at least 2 days, and up to 90 days'],
    ['any rules?', '• No concrete\n• Stay in Texas'],
    ['Are straps included?', 'Ratchet straps: Included'],
    ['How many axles?', '2 axles'],
    ['how long is it', '18 ft'],
    ['How tall is it?', 'hasn’t listed'],
    ['What’s the GVWR?', '9,200 lb'],
    ['Who owns it?', 'Hank M.'],
    ['any reviews', '4.8 out of 5, from 12 reviews'],
    ['do i need a brake controller', 'electric brakes'],
    ['is it available saturday', 'See the calendar'],
    ['can i haul sheep', '“No concrete. Stay in Texas.”'],
    ['give me a summary', 'This 18 ft car hauler in Austin, TX is $40 a day'],
    ['what if im late', 'day price is $40'],
    ['driving 700 miles, how old are the tires', 'New tires last spring'],
  ])('"%s" is answered from the listing', (question, expected) => {
    expect(getReplyText(question, HAULER)).toContain(expected);
  });

  test.each([
    ['If I cancel the day before, how much do I get back?', 'refund'],
    ['Does the coverage include a flat tire?', 'coverage-limits'],
    ['Is my cargo covered?', 'coverage-limits'],
    ['When does my refund arrive?', 'refund-timing'],
    ['Am I charged if the host says no?', 'request-declined'],
    ['how much is insurance', 'coverage-plans'],
    ['how do i hitch it up', 'hitch-up'],
    ['looks splendid, how do i book it', 'book'],
  ])('"%s" is answered from Help', (question, passageId) => {
    const listing = buildListing(HAULER);
    expect(replyTo(question, { listing })).toMatchObject({ kind: 'article', passageId });
  });

  test.each([
    ['What’s my total?', {}, 'comes to $207.00'],
    ['What’s my total?', { taxRate: TAX_RATE }, 'comes to $219.00'],
    ['how much a day', {}, 'Your trip of 3 days'],
    ['how much for a week', { weekPriceCents: 200_00 }, '7 days comes to $395.00'],
    ['If I cancel the day before, how much do I get back?', {}, '$147.00 back'],
    ['what if i cancel 1 day before', { taxRate: TAX_RATE }, '$153.00 back'],
  ])('with dates chosen, "%s" and %j gives "%s"', (question, fields, expected) => {
    expect(getReplyText(question, { ...HAULER, ...fields }, { dates: DATES })).toContain(expected);
  });

  test('about availability names the blocked day among the chosen dates', () => {
    const context = { dates: DATES, blocked: { '2027-03-13': 'owner' } };
    expect(getReplyText('is it available', HAULER, context)).toContain('on Sat, Mar 13');
  });

  test('about availability lists upcoming taken days as ranges', () => {
    const days = ['2027-01-02', '2027-05-01', '2027-05-02', '2027-06-10'];
    const blocked = Object.fromEntries(days.map((day) => [day, 'owner']));
    const text = getReplyText('which days are taken', HAULER, { blocked });
    expect(text).toContain('It’s taken on May 1 – 2; Jun 10.');
  });

  test('about a spare tire doesn’t quote a sentence about the other tires', () => {
    expect(getReplyText('Is there a spare tire?', HAULER)).not.toContain('New tires');
  });

  test('about a cargo quotes only its sentence from long rules', () => {
    const rules = `No concrete. ${'Sweep it out. '.repeat(20)}`;
    expect(getReplyText('can i haul concrete', { rules })).toContain('“No concrete.”');
  });

  test.each(['what size ball and what plug', 'does it have brakes', 'which connector'])(
    '"%s" gets the hitch, plug and brakes together',
    (question) => {
      const text = getReplyText(question, HAULER);
      for (const fact of [/2-5\/16″ ball/, /7-way/, /electric/i]) expect(text).toMatch(fact);
    },
  );

  test('about size gives the capacity too', () => {
    expect(getReplyText('how big is it', HAULER)).toContain('Capacity: 7,000 lb');
  });

  test('about axles says whether the wheels are dual', () => {
    expect(getReplyText('How many axles?', { type: 'gooseneck' })).toContain('Dual wheels: Yes');
  });

  test('about horses gives the stall count', () => {
    expect(getReplyText('How many horses?', { type: 'horse' })).toContain('Stalls: 3');
  });

  test.each(TRAILER_TYPE_IDS)('reaches each spec of the %s type by its label', (type) => {
    for (const { label, kind, options } of specsOf(type)) {
      const questions = {
        flag: `does it have ${label}`,
        choice: `is it ${Object.values(options ?? {}).join(' or ')}`,
        number: `${label}?`,
        text: 'what type of trailer is it',
      };
      expect(getReplyText(questions[kind], { type })).toContain(label);
    }
  });

  test.each(Object.entries(GEAR))('reaches the gear %s by its label', (id, label) => {
    const text = getReplyText(`does it come with ${label}`, { gear: [id] });
    expect(text).toMatch(new RegExp(`${label}(:| is) included`, 'i'));
  });

  test.each(TRAILER_TYPE_IDS)('prints no missing value for a bare %s listing', (type) => {
    const nullFields = ['emptyWeightLb', 'deckWidthIn', 'axles', 'brakes', 'plug', 'ratingAvg'];
    const bare = {
      ...Object.fromEntries([...nullFields, 'rules', 'description'].map((name) => [name, null])),
      ...{ type, specs: {}, gear: [], ratingCount: 0 },
    };
    for (const { heading } of PASSAGES.filter(({ forTrailer }) => forTrailer)) {
      expect(getReplyText(heading, bare, { dates: DATES })).not.toMatch(/undefined|null|NaN|false/);
    }
  });

  test('that the assistant opens with is answered from the listing', () => {
    const listing = buildListing();
    const replies = listOpeningQuestions(listing).map((question) => replyTo(question, { listing }));
    expect(new Set(replies.map(({ kind }) => kind))).toEqual(new Set(['trailer']));
  });
});

test.each([
  ['3 days', 3],
  ['a 4-day trip', 4],
  ['a couple of days', 2],
  ['for the whole week', 7],
  ['two weeks', 14],
  ['a week and a half', 11],
  ['a week and 2 days', 9],
  ['a month', 30],
  ['Friday to Monday', 3],
  ['fri-sun', 2],
  ['from the 5th to the 8th', 3],
  ['March 12-16', 4],
  ['the weekend', 2],
  ['my total', null],
])('readDayCount reads "%s" as %s', (text, expected) => {
  expect(readDayCount(text)).toBe(expected);
});

test.each([
  ['2 tons', 4000],
  ['a ton and a half', 3000],
  ['half a ton', 1000],
  ['5,500lbs', 5500],
  ['7k', 7000],
  ['a car', null],
  ['my 3/4 ton truck', null],
])('readWeightLb reads "%s" as %s', (text, expected) => {
  expect(readWeightLb(text)).toBe(expected);
});

test.each([
  ['Would he deliver it to my house?', '$25 + $3 a mile, within 30 miles'],
  ['does it have a tarp', 'Tarp: $5/day, at checkout'],
  ['Which extras are there?', 'Tarp, $5/day; Ball mount, $8'],
  ['What size ball do I need?', 'A ball mount is an extra, for $8.'],
])('%j is answered from the listing’s extras and delivery', (question, expected) => {
  const extras = [
    { id: 'tarp', name: 'Tarp', priceCents: 5_00, per: 'day' },
    { id: 'mount', name: 'Ball mount', priceCents: 8_00, per: 'trip' },
  ];
  const delivery = { radiusMi: 30, baseCents: 25_00, perMileCents: 3_00 };
  expect(getReplyText(question, { ...HAULER, gear: [], extras, delivery })).toContain(expected);
});
