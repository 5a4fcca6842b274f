import { formatBookedExtras } from '@towfolk/domain/extras';
import { formatCount } from '@towfolk/domain/format';
import { IconLine } from '../ui';

const formatDeliveryPlace = ({ address, area, distanceMi }) =>
  address ?? (distanceMi ? `${area}, ${formatCount(distanceMi, 'mile')} away` : area);

/** Where a Booking is delivered, and its extras. Nothing if it has neither. */
export function TripOptionLines({ booking, handoverKind, hidesAddress }) {
  const extras = formatBookedExtras(booking);
  const prefix = handoverKind === 'return' ? 'Collection from' : 'Delivery to';
  return (
    <>
      {booking.delivery && !hidesAddress && (
        <IconLine icon="location-outline" color="text">
          {`${prefix} ${formatDeliveryPlace(booking.delivery)}`}
        </IconLine>
      )}
      {extras ? (
        <IconLine icon="bag-add-outline" color="text">{`Extras: ${extras}`}</IconLine>
      ) : null}
    </>
  );
}
