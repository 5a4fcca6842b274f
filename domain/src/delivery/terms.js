// A listing's `delivery`: `{ radiusMi, baseCents, perMileCents }`, or null if the host doesn't deliver.
import { z } from 'zod';
import { formatCount, formatPrice } from '../format/index.js';
import {
  asTypedDollars,
  asTypedNumber,
  centsField,
  dollarsField,
  numberField,
} from '../input/index.js';
import { measureMiles } from '../places/index.js';

export const MAX_DELIVERY_RADIUS_MI = 250;

const createDeliveryField = (createPriceField) =>
  z
    .object(
      {
        radiusMi: numberField({
          min: 1,
          max: MAX_DELIVERY_RADIUS_MI,
          unit: 'mi',
          required: 'Enter how far you deliver.',
        }),
        baseCents: createPriceField({
          min: 0,
          max: 1_000_00,
          period: 'trip',
          required: 'Enter a base price, or 0.',
        }),
        perMileCents: createPriceField({
          min: 0,
          max: 50_00,
          period: 'mile',
          required: 'Enter a price per mile, or 0.',
        }),
      },
      { error: 'Give the delivery radius, base price and price per mile.' },
    )
    .nullable();

export const deliveryField = createDeliveryField(centsField);

/** The editor's side of `deliveryField`, with prices in dollars. */
export const typedDeliveryField = createDeliveryField(dollarsField);

export const asTypedDelivery = ({ radiusMi, baseCents, perMileCents }) => ({
  radiusMi: asTypedNumber(radiusMi),
  baseCents: asTypedDollars(baseCents),
  perMileCents: asTypedDollars(perMileCents),
});

/**
 * The `selectedDelivery` of a trip's price terms, for the ZIP center `destination`. Null if the
 * listing doesn't deliver there. It is measured from the public point, so no price locates the host.
 */
export function selectDelivery({ delivery, publicLat, publicLng }, destination) {
  if (!delivery) return null;
  const { radiusMi, baseCents, perMileCents } = delivery;
  const distanceMi = Math.ceil(measureMiles({ lat: publicLat, lng: publicLng }, destination));
  return distanceMi <= radiusMi ? { baseCents, perMileCents, distanceMi } : null;
}

/** "$25 + $3 a mile", "$25", "$3 a mile" or "Free". */
const formatDeliveryRate = ({ baseCents, perMileCents }) =>
  [baseCents && formatPrice(baseCents), perMileCents && `${formatPrice(perMileCents)} a mile`]
    .filter(Boolean)
    .join(' + ') || 'Free';

/** "from $25", or the whole rate if it has only one part. */
export const formatStartingPrice = (delivery) =>
  delivery.baseCents && delivery.perMileCents
    ? `from ${formatPrice(delivery.baseCents)}`
    : formatDeliveryRate(delivery);

/** "$25 + $3 a mile, within 30 miles". */
export const describeDelivery = (delivery) =>
  `${formatDeliveryRate(delivery)}, within ${formatCount(delivery.radiusMi, 'mile')}`;
