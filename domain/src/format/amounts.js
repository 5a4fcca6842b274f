const numbers = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });
const dollars = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });

/** "7,000", "16.5" */
export const formatNumber = (value) => numbers.format(value);

/** "$207.00", for receipts and totals. */
export const formatMoney = (cents) => dollars.format(cents / 100);

/** "$12.00", or "−$12.00" for a credit. */
export const formatSignedMoney = (cents) =>
  `${cents < 0 ? '−' : ''}${formatMoney(Math.abs(cents))}`;

/** "$40" or "$19.99", for price tags. */
export const formatPrice = (cents) => formatMoney(cents).replace(/\.00$/, '');

export const formatPounds = (pounds) => `${formatNumber(pounds)} lb`;

export const formatFeet = (feet) => `${formatNumber(feet)} ft`;

/** "1 day", "3 days" */
export const formatCount = (count, one, many = `${one}s`) =>
  `${formatNumber(count)} ${count === 1 ? one : many}`;

/** Replaces each space in `text` with a no-break space. */
export const preventLineBreaks = (text) => text.replace(/ /g, '\u00a0');

/** "3,000 lb · 12 ft": those that are given, with lines breaking only between them. */
export const formatFacts = (facts) => facts.filter(Boolean).map(preventLineBreaks).join('\u00a0· ');
