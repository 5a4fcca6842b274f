import { Anchor, Divider, Group } from '@mantine/core';
import { formatPhone } from '@towfolk/domain/accounts';
import { formatBookedExtras } from '@towfolk/domain/extras';
import { formatMoment } from '@towfolk/domain/format';
import { ROLE_NAMES } from '@towfolk/domain/staff';
import { describeVehicle } from '@towfolk/domain/towing';
import { formatDue, PARTIES } from '@towfolk/domain/trips';
import { Link } from 'react-router';
import { MessageButton } from '../../components/records/MessageButton';
import { PersonLink } from '../../components/records/people';
import { Facts, Panel, Quote } from '../../components/ui';

const COMPACT = { variant: 'subtle', size: 'sm', px: 'xs', mr: -10, leftSection: null };

const phoneOf = ({ phone }) => phone && formatPhone(phone);

export const PartiesPanel = ({ trip }) => (
  <Panel
    title="Trip"
    aside={
      <Anchor component={Link} to={`/listings/${trip.listingId}`}>
        Open listing
      </Anchor>
    }
  >
    {PARTIES.map((party) => (
      <Group key={party} justify="space-between" wrap="nowrap" gap={4}>
        <PersonLink person={trip[party]} detail={ROLE_NAMES[party]} />
        <MessageButton person={trip[party]} trip={trip} button={COMPACT} />
      </Group>
    ))}
    <Divider />
    <Facts
      facts={{
        'Renter’s phone': phoneOf(trip.renter),
        'Host’s phone': phoneOf(trip.owner),
        Pickup: formatMoment(trip.startsAt, trip.timeZone),
        Return: formatDue(trip),
        [trip.delivery ? 'Delivery to' : 'Address']: trip.pickup.address || trip.delivery?.area,
        Extras: formatBookedExtras(trip),
        Plate: trip.identification.plate,
        VIN: trip.identification.vin,
        'Tow vehicle': trip.towVehicle && describeVehicle(trip.towVehicle),
      }}
    />
    {trip.rules && <Quote by="Rules that the renter agreed to">{trip.rules}</Quote>}
  </Panel>
);
