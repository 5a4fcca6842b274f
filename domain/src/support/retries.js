const LEADING_BREAK = /^[\s.,;:!?]+/;

function removeDeliveredText(text, deliveredText) {
  if (text === deliveredText) return '';
  const suffix = text.slice(deliveredText.length);
  if (text.startsWith(deliveredText) && LEADING_BREAK.test(suffix)) {
    return suffix.replace(LEADING_BREAK, '');
  }
  const prefix = text.slice(0, -deliveredText.length);
  return text.endsWith(deliveredText) && /\s$/.test(prefix) ? prefix.trimEnd() : text;
}

/**
 * What a resent `text` adds to the `deliveredTexts` of its earlier attempts, oldest first: nothing,
 * what was typed before or after them, or all of it if it was reworded.
 */
export function getUndeliveredText(text, deliveredTexts) {
  return deliveredTexts.reduce(removeDeliveredText, text);
}

/** The turns of a resent `transcript` from its first question that isn't in `deliveredTexts`. */
export function getUndeliveredTurns(transcript, deliveredTexts) {
  const index = transcript.findIndex(
    ({ from, text }) => from === 'person' && !deliveredTexts.includes(text),
  );
  return index < 0 ? [] : transcript.slice(index);
}
