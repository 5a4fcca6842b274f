import { formatPrice } from '@towfolk/domain/format';
import { Badge } from '../ui';

/** What delivery to the searched place adds to a card's price. Nothing if it doesn't go there. */
export function DeliveryBadge({ trailer: { deliveryCents }, style }) {
  if (deliveryCents == null) return null;
  const label = deliveryCents ? `Delivers +${formatPrice(deliveryCents)}` : 'Delivers free';
  return <Badge tone="waiting" icon="car" label={label} style={style} />;
}
