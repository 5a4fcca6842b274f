import { Stack } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { formatPhone } from '@towfolk/domain/accounts';
import { getTripCoverage } from '@towfolk/domain/pricing';
import { describeVehicle } from '@towfolk/domain/towing';
import { tripQuery } from '../../api/trips';
import { FetchedListingBadge, TripBadge } from '../../components/records/badges';
import { TicketsPanel } from '../../components/records/CasePanels';
import { PersonPanel } from '../../components/records/PersonPanel';
import { ListingLink, TripLink } from '../../components/records/trailers';
import { HandoverPanel } from '../../components/trips/HandoverPanel';
import { Facts, Panel } from '../../components/ui';

export function PendingHandover({ bookingId }) {
  const { data: trip } = useQuery(tripQuery(bookingId));
  return trip ? <HandoverPanel trip={trip} /> : null;
}

/** What an agent needs to help someone at the roadside, without leaving the ticket. */
function RoadsideFacts({ bookingId }) {
  const { data: trip } = useQuery(tripQuery(bookingId));
  if (!trip) return null;
  const { renter, owner, identification, towVehicle } = trip;
  return (
    <Facts
      facts={{
        'Renter’s phone': renter.phone && formatPhone(renter.phone),
        Host: owner.name,
        'Host’s phone': owner.phone && formatPhone(owner.phone),
        Coverage: getTripCoverage(trip).name,
        Plate: identification.plate,
        Tires: identification.tireSize,
        Spare: identification.spareLocation,
        'Tow vehicle': towVehicle && describeVehicle(towVehicle),
      }}
    />
  );
}

export const TicketContext = ({ ticket: { person, trip, listing, isUrgent } }) => (
  <Stack>
    {trip && (
      <Panel title="Trip" aside={<TripBadge trip={trip} />}>
        <TripLink trip={trip} />
        {isUrgent && <RoadsideFacts bookingId={trip.id} />}
      </Panel>
    )}
    {trip && <PendingHandover bookingId={trip.id} />}
    {listing && !trip && (
      <Panel title="Listing" aside={<FetchedListingBadge listingId={listing.id} />}>
        <ListingLink listing={listing} />
      </Panel>
    )}
    <PersonPanel title="Person" person={person} />
    <TicketsPanel title="Their tickets" filter={{ userId: person.id }} />
  </Stack>
);
