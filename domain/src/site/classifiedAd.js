import { GEAR, listKeyFacts, listSpecs } from '../catalog/index.js';
import { describeDelivery } from '../delivery/index.js';
import { formatCount, formatPrice } from '../format/index.js';
import { listLongRates } from '../pricing/index.js';

const joinLines = (lines) => lines.filter(Boolean).join('\n');

function describeRates(listing) {
  const rates = [{ name: 'day', priceCents: listing.dayPriceCents }, ...listLongRates(listing)];
  const prices = rates.map(({ name, priceCents }) => `${formatPrice(priceCents)}/${name}`);
  return `${prices.join(', ')}, plus fees`;
}

/** `{ title, body }` in plain text, from a published listing's public fields only. */
export function buildClassifiedAd(listing, shareUrl) {
  const { title, description, approxCity, gear, minDays, delivery } = listing;
  const facts = [...listKeyFacts(listing), ...listSpecs(listing)];
  const paragraphs = [
    description,
    joinLines([
      describeRates(listing),
      minDays > 1 && `Minimum rental: ${formatCount(minDays, 'day')}`,
      `Pickup in ${approxCity}`,
      delivery && `Delivery: ${describeDelivery(delivery)}`,
    ]),
    joinLines([
      ...facts.map(({ label, text }) => `- ${label}: ${text}`),
      gear.length > 0 && `- Included: ${gear.map((id) => GEAR[id]).join(', ')}`,
    ]),
    `See open dates and book on Towfolk:\n${shareUrl}`,
  ];
  return { title: `For rent: ${title}`, body: paragraphs.filter(Boolean).join('\n\n') };
}
