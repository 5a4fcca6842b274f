import {
  CONTEXT_LENGTH,
  createWordSet,
  FILLER_WORDS,
  getPrecedingWords,
  splitClauses,
} from './words.js';

const MAIL_WORDS = createWordSet('address addy contact email emails mail message reach write');
const ROLE_MAILBOXES = createWordSet(
  'admin billing booking bookings contact dispatch hello info office rentals sales service support',
);
const KNOWN_SITES = createWordSet(`
  amazon autozone craigslist ebay etrailer facebook google harborfreight homedepot lowes towfolk
  tractorsupply uhaul walmart youtube`);
// Pronouns, particles and short verbs, which no other rule here tells from a name.
const FUNCTION_WORDS = createWordSet(`
  again all also and apply are be both but cheap cheaper even free here is it just less look me more
  much now off one online only or out over pay re register renew right s same sale shop sold some
  stock that them there these this those too up us was were work`);
// What follows one of these is the thing that the sentence is about: "an adapter", "buy straps".
const NOUN_PHRASE_STARTS = createWordSet(`
  a an any another best better bought buy cheap check find for found full get good got more my new
  of order ordered our same saw see some that the their these this those your`);
const NOUN_PHRASE_ENDS = createWordSet('and at is m me or s to try use');
const INFLECTED_WORD = /[^aeiosuy]s$|(?:[cgrtz]|ch|sh|ul)es$|.{4}ed$|.{3}ing$|able$/;
const HANDLE = /^[a-z]+[._][a-z\d]|^[a-z]{3,}\d|\s/;
const MAX_NOUN_PHRASE_WORDS = 4;

function endsNounPhrase(before) {
  const boundary = getPrecedingWords(splitClauses(before.slice(-CONTEXT_LENGTH)).at(-1))
    .slice(0, MAX_NOUN_PHRASE_WORDS)
    .find((word) => NOUN_PHRASE_STARTS.has(word) || NOUN_PHRASE_ENDS.has(word));
  return NOUN_PHRASE_STARTS.has(boundary);
}

/** Whether `mailbox` can be no word of a sentence: "dale62", "sam.rivera", "sam dot rivera". */
export const isHandle = (mailbox) => HANDLE.test(mailbox);

/** Tells the address "sam at example.com" from the sentence "an adapter at example.com". */
export function isMailbox(mailbox, { before, siteName }) {
  if (FUNCTION_WORDS.has(mailbox) || !/^[a-z]{2}|^[a-z][._]/.test(mailbox)) return false;
  const cue = getPrecedingWords(before).find((word) => !FILLER_WORDS.has(word));
  if (MAIL_WORDS.has(cue) || isHandle(mailbox)) return true;
  if (KNOWN_SITES.has(siteName) || endsNounPhrase(before)) return false;
  return ROLE_MAILBOXES.has(mailbox) || !INFLECTED_WORD.test(mailbox);
}
