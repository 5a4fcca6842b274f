import { textField } from '../input/index.js';
import { findContacts } from './contacts.js';
import { findOutsidePayments } from './outsidePayment.js';

const MAX_QUOTE_COUNT = 3;

const RULES = [
  {
    findRanges: findContacts,
    reason:
      'A listing can’t show a phone number or e-mail address. Renters get your number once you accept.',
  },
  {
    findRanges: findOutsidePayments,
    reason: 'Renters pay only in Towfolk, which keeps you both covered.',
  },
];

function quoteRanges(text, ranges) {
  const quotes = new Set(ranges.map(({ start, end }) => `“${text.slice(start, end)}”`));
  return [...quotes].slice(0, MAX_QUOTE_COUNT).join(' and ');
}

/** Why `text` can't be published on a listing, quoting the words at fault, or ''. */
export const describePublicTextProblem = (text) =>
  RULES.flatMap(({ findRanges, reason }) => {
    const ranges = findRanges(text);
    return ranges.length ? `Take out ${quoteRanges(text, ranges)}. ${reason}` : [];
  }).join(' ');

/** A `textField` that a listing publishes: no contact details, and no offer to pay outside. */
export const publicTextField = (options) =>
  textField(options).superRefine((text, context) => {
    const message = describePublicTextProblem(text);
    if (message) context.addIssue({ code: 'custom', message });
  });
