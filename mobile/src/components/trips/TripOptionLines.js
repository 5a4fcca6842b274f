import { formatBookedExtras } from '@towfolk/domain/extras';
import { formatCount } from '@towfolk/domain/format';
import { IconLine } from '../ui';

const formatDeliveryPlace = ({ address, area, distanceMi }) =>
  address ?? (distanceMi ? `${area}, ${formatCount(distanceMi, 'mile')} away` : area);

/** Where a Booking is delivered, and its extras. Nothing if it has neither. */
export function TripOptionLines({ booking, hidesAddress }) {
  const extras = formatBookedExtras(booking);
  return (
    <>
      {booking.delivery && !hidesAddress && (
        <IconLine icon="location-outline" color="text">
          {`Delivery to ${formatDeliveryPlace(booking.delivery)}`}
        </IconLine>
      )}
      {extras ? (
        <IconLine icon="bag-add-outline" color="text">{`Extras: ${extras}`}</IconLine>
      ) : null}
    </>
  );
}
