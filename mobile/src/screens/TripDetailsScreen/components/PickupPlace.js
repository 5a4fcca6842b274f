import { inspectionDueIn } from '@towfolk/domain/inspections';
import { findStreetAddress, formatDestination } from '@towfolk/domain/trips';
import { PinMap } from '../../../components/map';
import { Quote } from '../../../components/trips/Quote';
import { Button, Card, Column, IconDisc, Row, Section, Text, Titled } from '../../../components/ui';
import { openDirections } from '../../../services/outsideApps';

const MAP_HEIGHT = 160;

export function PickupPlace({ booking }) {
  const { pickup, status, role, approxCity, delivery } = booking;
  if (status === 'requested' && role === 'renter' && !delivery) {
    return (
      <Section title="Pickup and return">
        <Card>
          <Row gap="md">
            <IconDisc name="lock-closed" tone="neutral" />
            <Titled
              title={approxCity}
              detail="The address and phone number appear here once the host accepts."
            />
          </Row>
        </Card>
      </Section>
    );
  }
  if (!pickup) return null;
  const hasHandoverAhead = Boolean(inspectionDueIn(status));
  // Beside a street address, a pin at the city's center would mislead.
  const showsMap = !findStreetAddress(booking);
  return (
    <Section title={delivery ? 'Delivery and collection' : 'Pickup and return'}>
      <Card>
        {showsMap && <PinMap lat={pickup.lat} lng={pickup.lng} height={MAP_HEIGHT} />}
        <Column gap="xxs">
          <Text variant="strong" selectable>
            {pickup.address || 'At the pin on the map'}
          </Text>
          <Text variant="caption" color="muted">
            {delivery ? 'The host brings the trailer here, and collects it.' : approxCity}
          </Text>
        </Column>
        {pickup.notes ? <Quote label="Pickup notes" text={pickup.notes} /> : null}
        {hasHandoverAhead && (
          <Button
            title="Directions"
            icon="navigate-outline"
            kind="secondary"
            compact
            onPress={() => openDirections(formatDestination(booking))}
          />
        )}
      </Card>
    </Section>
  );
}
