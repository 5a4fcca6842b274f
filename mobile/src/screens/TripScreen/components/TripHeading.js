import { drivesToHandover } from '@towfolk/domain/delivery';
import { inspectionDueIn } from '@towfolk/domain/inspections';
import { TripStatusBadge } from '../../../components/trips/TripStatusBadge';
import { Column, Row, Text } from '../../../components/ui';
import { useTripHeadline } from '../../../hooks/useTripHeadline';

/** Where the viewer has to go for the next handover, if anywhere. */
export function findHandoverAddress(booking) {
  return drivesToHandover(booking) && inspectionDueIn(booking.status)
    ? booking.pickup?.address
    : null;
}

export function TripHeading({ booking }) {
  const { title, message } = useTripHeadline(booking);
  const address = findHandoverAddress(booking);
  return (
    <Column gap="sm">
      <Row>
        <TripStatusBadge booking={booking} />
      </Row>
      <Column gap="xs">
        <Text variant="title" role="heading" aria-level={2}>
          {title}
        </Text>
        {address ? <Text selectable>{address}</Text> : null}
        <Text variant={address ? 'caption' : 'body'} color="muted">
          {message}
        </Text>
      </Column>
    </Column>
  );
}
