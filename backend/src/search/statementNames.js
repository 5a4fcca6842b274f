// Each combination of filters is its own statement, and every connection keeps those that it has
// prepared. The cap bounds that memory.
export const MAX_PREPARED_STATEMENTS = 200;

const namesByText = new Map();

/** The name under which pg prepares `text`, or undefined (not prepared) once the cap is reached. */
export function getStatementName(text) {
  if (!namesByText.has(text) && namesByText.size < MAX_PREPARED_STATEMENTS) {
    namesByText.set(text, `search_${namesByText.size}`);
  }
  return namesByText.get(text);
}
