import { formatPrice } from '@towfolk/domain/format';
import { Badge } from '../ui';

/** The price of delivery to one ZIP code, which it names since the renter's own may differ. */
export function DeliveryBadge({ trailer: { deliveryCents, deliveryZip }, style }) {
  if (!deliveryZip) return null;
  const price = deliveryCents ? `+${formatPrice(deliveryCents)}` : 'free';
  const label = `Delivers to ${deliveryZip} ${price}`;
  return <Badge tone="waiting" icon="car" label={label} style={style} />;
}
