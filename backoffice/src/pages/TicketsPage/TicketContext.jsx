import { Stack } from '@mantine/core';
import { ListingBadge, TripBadge } from '../../components/records/badges';
import { TicketsPanel } from '../../components/records/CasePanels';
import { PersonPanel } from '../../components/records/PersonPanel';
import { ListingLink, TripLink } from '../../components/records/trailers';
import { Panel } from '../../components/ui';

export const TicketContext = ({ ticket: { person, trip, listing } }) => (
  <Stack>
    {trip && (
      <Panel title="Trip" aside={<TripBadge trip={trip} />}>
        <TripLink trip={trip} />
      </Panel>
    )}
    {listing && !trip && (
      <Panel title="Listing" aside={<ListingBadge listing={listing} />}>
        <ListingLink listing={listing} />
      </Panel>
    )}
    <PersonPanel title="Person" person={person} />
    <TicketsPanel title="Their tickets" filter={{ userId: person.id }} />
  </Stack>
);
