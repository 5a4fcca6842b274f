import { formatBookedExtras } from '@towfolk/domain/extras';
import { formatFacts } from '@towfolk/domain/format';
import { IconLine } from '../ui';

/** Where a Booking is delivered, and its extras. Nothing if it has neither. */
export function TripOptionLines({ booking }) {
  const { delivery } = booking;
  const extras = formatBookedExtras(booking);
  return (
    <>
      {delivery && (
        <IconLine icon="location-outline" color="text">
          {formatFacts([
            `Delivery to ${delivery.address ?? delivery.area}`,
            delivery.distanceMi > 0 && `${delivery.distanceMi}\u00a0mi`,
          ])}
        </IconLine>
      )}
      {extras ? (
        <IconLine icon="bag-add-outline" color="text">{`Extras: ${extras}`}</IconLine>
      ) : null}
    </>
  );
}
