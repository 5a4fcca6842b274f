import { formatPrice } from '../format/index.js';

/** "$10", or "$5/day". */
export const formatExtraPrice = ({ priceCents, per }) =>
  `${formatPrice(priceCents)}${per === 'day' ? '/day' : ''}`;

/** "Tarp, $10; Dolly, $5/day". */
export const formatExtraList = (extras) =>
  extras.map((extra) => `${extra.name}, ${formatExtraPrice(extra)}`).join('; ');

/** The extras that a booking froze. */
export const listBookedExtras = ({ priceTerms }) => priceTerms.selectedExtras;

/** "Ratchet straps, Tarp", or '' for a booking without extras. */
export const formatBookedExtras = (booking) =>
  listBookedExtras(booking)
    .map(({ name }) => name)
    .join(', ');
