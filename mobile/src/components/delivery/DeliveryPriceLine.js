import { formatPrice } from '@towfolk/domain/format';
import { IconLine } from '../ui';

/** What delivery to the searched place adds to a card's price. Nothing if it doesn't go there. */
export function DeliveryPriceLine({ trailer: { deliveryCents } }) {
  if (deliveryCents == null) return null;
  return (
    <IconLine icon="car-outline">
      {`Delivers here for ${deliveryCents ? `${formatPrice(deliveryCents)} more` : 'free'}`}
    </IconLine>
  );
}
