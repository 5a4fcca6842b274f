import { Stack } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { tripQuery } from '../../api/trips';
import { FetchedListingBadge, TripBadge } from '../../components/records/badges';
import { TicketsPanel } from '../../components/records/CasePanels';
import { PersonPanel } from '../../components/records/PersonPanel';
import { ListingLink, TripLink } from '../../components/records/trailers';
import { HandoverPanel } from '../../components/trips/HandoverPanel';
import { Panel } from '../../components/ui';

export function PendingHandover({ bookingId }) {
  const { data: trip } = useQuery(tripQuery(bookingId));
  return trip ? <HandoverPanel trip={trip} /> : null;
}

export const TicketContext = ({ ticket: { person, trip, listing } }) => (
  <Stack>
    {trip && (
      <Panel title="Trip" aside={<TripBadge trip={trip} />}>
        <TripLink trip={trip} />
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
