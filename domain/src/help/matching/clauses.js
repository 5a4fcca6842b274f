const CLAUSE_BREAK = /[,.!?;] | (?:so|but) /i;
const QUESTION_OPENING =
  /^(?:(?:what|how|when|where|why|who)s?|which|can|could|do|does|did|is|are|am|will|would|should|any|anything|has|was)\b/i;

/**
 * The clauses of `text` that ask something, when its other clauses only give background: "are the
 * tires good" from "going 500 miles, are the tires good". Otherwise an empty string.
 */
export function findAskingClauses(text) {
  const clauses = text.split(CLAUSE_BREAK);
  const askingClauses = clauses.filter((clause) => QUESTION_OPENING.test(clause.trim()));
  return askingClauses.length < clauses.length ? askingClauses.join(' ') : '';
}
