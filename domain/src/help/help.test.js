import { PRIVACY_POLICY, TERMS_OF_USE } from '../legal/index.js';
import fc from 'fast-check';
import {
  ARTICLES,
  findArticle,
  findPassage,
  PASSAGES,
  replyAsText,
  replyTo,
  searchHelp,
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

  test('have unique passage ids', () => {
    expect(new Set(PASSAGES.map(({ id }) => id)).size).toBe(PASSAGES.length);
  });

  test('give every passage example questions', () => {
    expect(PASSAGES.filter(({ asks }) => !asks?.length).map(({ id }) => id)).toEqual([]);
  });

  test('list no example question under two passages', () => {
    const examples = PASSAGES.flatMap(({ asks }) => [
      ...new Set(asks.map((ask) => ask.toLowerCase())),
    ]).sort();
    expect(examples.filter((example, index) => example === examples[index + 1])).toEqual([]);
  });

  test('name only existing passages in covers', () => {
    const coveredIds = PASSAGES.flatMap(({ covers = [] }) => covers);
    expect(coveredIds.filter((id) => !findPassage(id))).toEqual([]);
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

  test.each([
    ['is there a minimum age', 'age'],
    ['would i need a cdl', 'license'],
    ['ok to leave the state?', 'out-of-state'],
    ['do u take a deposti', 'deposit'],
    ['how do i work the dump bed', 'dump-bed'],
    ['trailer wasnt as described', 'not-as-described'],
    ['backing up with surge brakes', 'surge-reverse'],
    ['How long can I keep it?', 'trip-length'],
    ['why is it making me update', 'update-app'],
    ['app crashed again', 'app-problem'],
    ['have not received my refund', 'refund-timing'],
    ['can some1 else tow it', 'other-driver'],
    ['is a 1 way trip possible', 'delivery'],
    ['were is the pickup spot', 'location'],
    ['it says i have a balance and cant book', 'balance-due'],
    ['can i book from my laptop without downloading anything', 'devices'],
    ['im standing at the trailer and the combo isnt working', 'access-code'],
  ])('answers "%s" with the passage %s', (question, passageId) => {
    expect(replyTo(question)).toMatchObject({ kind: 'article', passageId });
  });

  test('offers two or three questions for an ambiguous one', () => {
    const { kind, suggestions } = replyTo('change it');
    expect([kind, [2, 3].includes(suggestions.length)]).toEqual(['unsure', true]);
  });

  test.each(['Do you sell trailers?', 'who won the world series', 'got a recipe for chili', '???'])(
    'offers support for "%s"',
    (question) => {
      expect(replyTo(question).kind).toBe('none');
    },
  );

  test.each(['cancel gym membership', 'mineral deposit in the kettle', 'any good podcasts'])(
    'doesn’t answer "%s" on one shared word',
    (question) => {
      expect(['unsure', 'none']).toContain(replyTo(question).kind);
    },
  );

  test('doesn’t suggest what was asked before', () => {
    const [first] = replyTo('how do I cancel').suggestions;
    expect(replyTo('how do I cancel', { askedBefore: [first] }).suggestions).not.toContain(first);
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
