import { normalizeText } from './normalizedText.js';
import { CONTEXT_LENGTH, createWordSet, getPrecedingWords, splitClauses } from './words.js';

const either = (...patterns) => `(?:${patterns.join('|')})`;

const METHOD = either(
  'cash ?app',
  '(?<!johnny )cash(?! (?:register|crop|drawer|road|rd|street|st)s?\\b)',
  'venmo|zelle|pay ?pal|(?:apple|google|samsung) ?pay|western union|moneygram|bitcoin|btc|crypto',
  'money orders?|(?:wire|bank) transfers?',
  "(?:personal|cashier['’]?s|by|write (?:you |me )?a|take|accept) checks?",
  'checks?(?= (?:is |are )?(?:accepted|welcome|preferred))',
);
const METHOD_LIST = `${METHOD}(?:(?:, ?|/|,? (?:or|and|&) )(?:${METHOD}|checks?)){0,5}`;
const DIRECT_DEAL = either(
  '(?:pay|paying|paid|payment|settle up)(?: (?:you|me|us|the rest|is|due)){0,2} (?:direct(?:ly)?|in person|on the side|(?:at|on|upon) (?:pick ?-?up|arrival|delivery))',
  '(?:book|rent|deal)(?:ing)?(?: (?:with|from) (?:you|me|us))? direct(?:ly)?',
  '(?:skip|avoid|bypass|cut out|go around) (?:the )?(?:app|towfolk|middle ?man|(?:service|booking|platform) fees?)',
  'under the table|off[ -](?:app|platform)',
);
// Also said of a trailer's deck and of what was read in the app, so it needs talk of a deal.
const OUTSIDE_APP = '(?:off|outside)(?: of)? (?:the |this )?(?:app|platform|site|towfolk)';
const MENTION = new RegExp(`\\b(?:${METHOD_LIST}|${DIRECT_DEAL}|(${OUTSIDE_APP}))\\b`, 'g');

const DEAL =
  /\b(?:pay\w*|paid|cheaper|discount|fees?|deal|save|book|rent|settle|arrange|talk|chat|we go|(?:do|take|handle) this|do it)\b/;

const THIRD_PARTY =
  /\b(?:landfill|dump (?:only |fee|site|takes|charges|wants)|transfer station|toll|quarry|scrap ?yard|boat (?:ramp|launch)|gas station|ferry|auction|seller)/;
const HOST_OR_DEAL = /\b(?:i|we|me|us|rent\w*|deposit|discount|off)\b/;

/** "The landfill only takes cash" is advice, not an offer. */
const paysThirdParty = (clause) => THIRD_PARTY.test(clause) && !HOST_OR_DEAL.test(clause);

const NEGATIONS = createWordSet('no not never t dont cant cannot wont');
const NEGATED_VERBS = createWordSet(
  'accept accepting any ask by carry do in me need offer pay take taking to use with',
);
const FOLLOWING_DENIAL =
  /^(?: payments?| deals?)? (?:(?:is |are )?(?:not|never) (?:accepted|allowed|taken|needed)|(?:is|are)n['’]?t (?:accepted|allowed|needed)|(?:in|on|through|via|with) (?:the app|towfolk))/;
const FOLLOWING_OFFER = /^ (?:only|preferred|works|is fine|is ok)/;

/** "No cash" and "pay directly in the app" state the rule, and don't break it. */
function isDenied(before, after) {
  if (FOLLOWING_OFFER.test(after)) return false;
  const words = getPrecedingWords(before).filter((word) => !NEGATED_VERBS.has(word));
  return FOLLOWING_DENIAL.test(after) || (NEGATIONS.has(words[0]) && words[1] !== 'why');
}

/** The `{ start, end }` of each mention of cash, a payment app or a deal outside Towfolk. */
export function findOutsidePayments(text) {
  const { normalized, toSourceRange } = normalizeText(text);
  return [...normalized.matchAll(MENTION)].flatMap(({ 0: mention, 1: ambiguous, index: start }) => {
    const end = start + mention.length;
    const before = splitClauses(normalized.slice(0, start).slice(-CONTEXT_LENGTH)).at(-1);
    const [after] = splitClauses(normalized.slice(end, end + CONTEXT_LENGTH));
    const isAboutPayment = !ambiguous || DEAL.test(before + after);
    const isAllowed =
      isDenied(before, after) || (mention === 'cash' && paysThirdParty(before + after));
    return isAboutPayment && !isAllowed ? toSourceRange({ start, end }) : [];
  });
}

export const mentionsOutsidePayment = (text) => findOutsidePayments(text).length > 0;
