// Extras and delivery as the model states them.
import { DELIVERY, DESTINATION, DOLLY, STRAPS } from '../support/tripOptions.js';

export const LISTED_OPTIONS = { extras: [STRAPS, DOLLY], delivery: DELIVERY };
export const DELIVERY_ADDRESS = `${DESTINATION.deliveryAddress}, Austin, TX ${DESTINATION.deliveryZip}`;

const DELIVERY_CENTS = 64_00;

export const pickOptions = ({ pick }) => ({
  extras: pick([[], [], [STRAPS], [STRAPS, DOLLY]]),
  isDelivered: pick([false, false, false, true]),
});

export const offersOptions = (listing, { extras, isDelivered }) =>
  extras.every((extra) => listing.extras.includes(extra)) && (!isDelivered || listing.delivery);

export const toRequestFields = ({ extras, isDelivered }) => ({
  extraIds: extras.map(({ id }) => id),
  ...(isDelivered && DESTINATION),
});

export const sumExtras = ({ extras }, period) =>
  extras.reduce((sum, { per, priceCents }) => sum + (per === period ? priceCents : 0), 0);

export const priceOptions = (options, days) =>
  sumExtras(options, 'trip') +
  sumExtras(options, 'day') * days +
  (options.isDelivered ? DELIVERY_CENTS : 0);

export const isSelfService = (trip) => trip.listing.selfService && !trip.isDelivered;
