import fc from 'fast-check';
import {
  ARTICLES,
  findArticle,
  openingQuestions,
  PRIVACY_POLICY,
  replyAsText,
  replyTo,
  searchHelp,
  TERMS_OF_USE,
} from './index.js';

const textOf = ({ summary, passages }) => [summary, ...passages.map(replyAsText)].join('\n');

describe('the articles', () => {
  test('print the figures of the rules', () => {
    expect(textOf(findArticle('prices-and-fees'))).toContain('$120 + $75 + $12 = $207');
    expect(textOf(findArticle('cancellations-and-refunds'))).toMatch(/48 hours.*50%.*\$147/);
    expect(textOf(findArticle('coverage'))).toContain('$25 a day, covers up to $35,000');
    for (const page of [...ARTICLES, TERMS_OF_USE, PRIVACY_POLICY]) {
      expect(textOf(page)).not.toMatch(/undefined|NaN|'/);
    }
  });

  test.each([
    ['ref', 'cancellations-and-refunds'],
    ['insu', 'coverage'],
    ['HITCH', 'hitching-up'],
    ['payuot', 'payouts'],
  ])('a search for "%s" finds %s first, once', (typed, slug) => {
    const slugs = searchHelp(typed).map(({ article }) => article.slug);
    expect(slugs.lastIndexOf(slug)).toBe(0);
  });

  test('a search for something else finds nothing', () => {
    expect(searchHelp('sourdough')).toEqual([]);
  });
});

describe('the assistant', () => {
  test('answers every question that it suggests with that very passage', () => {
    for (const article of ARTICLES) {
      for (const { heading } of article.passages) {
        const reply = replyTo(heading);
        expect([reply.article.slug, reply.heading]).toEqual([article.slug, heading]);
      }
    }
  });

  test('doesn’t suggest what was asked before', () => {
    const [first, ...rest] = replyTo('how do I cancel').suggestions;
    expect(replyTo('how do I cancel', { askedBefore: [first] }).suggestions).toEqual(rest);
  });

  test.each(['Hi!', 'ok thanks', 'Thank you so much'])('takes "%s" as a courtesy', (said) => {
    expect(replyTo(said).kind).toBe('courtesy');
  });

  test('has a reply for any text at all', () => {
    const awkward = fc.constantFrom('', '???', 'constructor __proto__', '🚚', 'a '.repeat(50_000));
    fc.assert(
      fc.property(fc.oneof(awkward, fc.string({ unit: 'binary' })), (text) => {
        expect(replyTo(text).text).toMatch(/\w/);
      }),
    );
  });
});

describe('on a trailer’s page', () => {
  const listing = {
    type: 'car_hauler',
    hitch: 'ball_2_5_16in',
    capacityLb: 7000,
    lengthFt: 18,
    emptyWeightLb: null,
    brakes: 'electric',
    dayPriceCents: 40_00,
    minDays: 3,
    minCoverageTier: 'premium',
    rules: 'No concrete\n\nStay in Texas',
    specs: { winch: true },
    gear: ['straps'],
    approxCity: 'Austin, TX',
    handoverTime: '09:00',
  };

  test.each([
    ['what size ball', '2-5/16″ ball'],
    ['wich hitch', '2-5/16″ ball'],
    ['what hitch do i need', '2-5/16″ ball'],
    ['will a 2 5/16 ball work', '2-5/16″ ball'],
    ['how much wieght can it take', '7,000 lb'],
    ['capacity?', '7,000 lb'],
    ['can it carry 5000 lbs', '7,000 lb'],
    ['how much a day', '$40 a day. A trip of 3 days comes to $207.00'],
    ['price', '$40 a day'],
    ['how much does it cost', '$40 a day'],
    ['whats the minimum', 'at least 3 days'],
    ['can i rent it for 1 day', 'at least 3 days'],
    ['any rules?', '• No concrete\n• Stay in Texas'],
    ['does it have a winch', 'Winch: Yes'],
    ['does it come with straps', 'Ratchet straps'],
    ['how long is it', '18 ft'],
    ['do i need a brake controller', 'electric brakes'],
    ['how heavy is it empty', 'hasn’t listed its empty weight'],
    ['is it available saturday', 'See the calendar'],
  ])('"%s" is answered from the listing', (question, expected) => {
    const reply = replyTo(question, { listing });
    expect([reply.kind, replyAsText(reply)]).toEqual([
      'trailer',
      expect.stringContaining(expected),
    ]);
  });

  test.each([
    ['how much is insurance', 'coverage'],
    ['how do i hitch it up', 'hitching-up'],
    ['what if i cancel', 'cancellations-and-refunds'],
    ['how do i book this', 'requesting'],
  ])('"%s" is still answered from Help', (question, slug) => {
    expect(replyTo(question, { listing })).toMatchObject({ kind: 'article', article: { slug } });
  });

  test('each opening question is about the trailer', () => {
    const kinds = openingQuestions(listing).map((question) => replyTo(question, { listing }).kind);
    expect(new Set(kinds)).toEqual(new Set(['trailer']));
  });
});
