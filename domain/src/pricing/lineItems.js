// A line item is `{ code, label, quantity, amountCents, payee }`. A negative amount is a credit.

export const PAYEES = ['owner', 'towfolk', 'tax'];

/** What added a line item to a booking. */
export const LINE_ITEM_SOURCES = ['trip', 'change', 'cancellation', 'goodwill', 'bill', 'claim'];

/** The sources whose lines sum to a booking's `totalCents`. */
export const TRIP_PRICE_SOURCES = ['trip', 'change'];

const PAYEE_BY_CODE = {
  rent: 'owner',
  extra: 'owner',
  delivery: 'owner',
  fee: 'owner',
  late_cancellation: 'owner',
  damage: 'owner',
  coverage: 'towfolk',
  service_fee: 'towfolk',
  coverage_recovery: 'towfolk',
  goodwill: 'towfolk',
  tax: 'tax',
};

const CODES_IN_DISPLAY_ORDER = Object.keys(PAYEE_BY_CODE);

export function createLineItem(code, label, amountCents, quantity = 1) {
  if (!PAYEE_BY_CODE[code]) throw new Error(`Unknown line item code "${code}"`);
  return { code, label, quantity, amountCents, payee: PAYEE_BY_CODE[code] };
}

export const sumAmounts = (items) => items.reduce((sum, item) => sum + item.amountCents, 0);

export const sumForPayee = (lineItems, payee) =>
  sumAmounts(lineItems.filter((line) => line.payee === payee));

export const sumForCode = (lineItems, code) =>
  sumAmounts(lineItems.filter((line) => line.code === code));

/** The amounts that a quote and a booking state beside their lines. */
export const summarizeLineItems = (lineItems) => ({
  subtotalCents: sumForCode(lineItems, 'rent'),
  coverageCents: sumForCode(lineItems, 'coverage'),
  serviceFeeCents: sumForCode(lineItems, 'service_fee'),
  taxCents: sumForCode(lineItems, 'tax'),
  totalCents: sumAmounts(lineItems),
  payoutCents: sumForPayee(lineItems, 'owner'),
});

export const negateLineItems = (lineItems) =>
  lineItems.map(({ code, label, amountCents, quantity }) =>
    createLineItem(code, label, -amountCents, -quantity),
  );

/** Merges the lines that share a code and label, and drops those that cancel out. */
export function mergeLineItems(lineItems) {
  const mergedByKey = new Map();
  for (const { code, label, amountCents, quantity } of lineItems) {
    const key = `${code} ${label}`;
    if (!mergedByKey.has(key)) mergedByKey.set(key, createLineItem(code, label, 0, 0));
    mergedByKey.get(key).amountCents += amountCents;
    mergedByKey.get(key).quantity += quantity;
  }
  const merged = [...mergedByKey.values()].filter((line) => line.amountCents || line.quantity);
  return CODES_IN_DISPLAY_ORDER.flatMap((code) => merged.filter((line) => line.code === code));
}

/** The lines that, added to `oldLineItems`, give `newLineItems`. */
export const diffLineItems = (oldLineItems, newLineItems) =>
  mergeLineItems([...negateLineItems(oldLineItems), ...newLineItems]);

/** Splits `amountCents` over `limits` in order, filling each before the next. */
export function allocateInOrder(amountCents, limits) {
  let remainingCents = amountCents;
  return limits.map((limitCents) => {
    const shareCents = Math.min(remainingCents, limitCents);
    remainingCents -= shareCents;
    return shareCents;
  });
}
