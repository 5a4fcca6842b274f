import escapeHtml from 'escape-html';

class Markup {
  #source;

  constructor(source) {
    this.#source = source;
  }

  toString() {
    return this.#source;
  }
}

function serializeValue(value) {
  if (value instanceof Markup) return String(value);
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return value === false ? '' : escapeHtml(value ?? '');
}

/**
 * A template tag that escapes every value but the result of another `html` template. Arrays are
 * joined, and `false`, `null` and `undefined` are omitted.
 */
export const html = (strings, ...values) =>
  new Markup(String.raw({ raw: strings }, ...values.map(serializeValue)));

/** XML has the same escapes. */
export const xml = html;

/** A script element's content isn't unescaped, so `<` needs JSON's escape instead of HTML's. */
export function renderStructuredData(data) {
  const json = JSON.stringify({ '@context': 'https://schema.org', ...data });
  return new Markup(
    `<script type="application/ld+json">${json.replaceAll('<', '\\u003c')}</script>`,
  );
}
