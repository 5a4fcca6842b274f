const RENTER_QUESTIONS = [
  'Is it free this weekend?',
  'What do I need to tow it?',
  'Are tie-downs included?',
];

const SCREENING_QUESTIONS = ['What will you be hauling?', 'What will you tow it with?'];

/** By the status of the conversation's trip; `none` if it has no trip. */
const OWNER_REPLIES = {
  none: ['Yes, it’s available.', ...SCREENING_QUESTIONS],
  requested: SCREENING_QUESTIONS,
  accepted: ['See you at pickup!', 'Message me when you’re on your way.'],
};

/** Texts to offer as the viewer's first message. `rows` is the output of buildThreadRows. */
export function suggestMessages({ role, trip, lastSeq }, rows) {
  if (rows.some((row) => row.mine)) return [];
  if (role === 'renter' && lastSeq === 0) return RENTER_QUESTIONS;
  if (role === 'owner' && rows.length > 0) return OWNER_REPLIES[trip?.status ?? 'none'] ?? [];
  return [];
}
