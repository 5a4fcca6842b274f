import { formatPrice } from '@towfolk/domain/format';
import { Badge } from '../ui';

const roundUpToDollar = (cents) => Math.ceil(cents / 100) * 100;

/** An estimate: `deliveryCents` is the price to the searched place, not to the renter's address. */
export function DeliveryBadge({ trailer: { deliveryCents, deliveryZip }, style }) {
  if (!deliveryZip) return null;
  const label = deliveryCents
    ? `Delivery about ${formatPrice(roundUpToDollar(deliveryCents))}`
    : 'Free delivery nearby';
  return <Badge tone="waiting" icon="car" label={label} style={style} />;
}
