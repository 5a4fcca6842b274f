import { Anchor, Text } from '@mantine/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { formatPhone } from '@towfolk/domain/accounts';
import { formatMoney, formatNumber, formatPrice } from '@towfolk/domain/format';
import { Link } from 'react-router';
import { listingsQuery } from '../../api/listings';
import { peopleQuery } from '../../api/people';
import { ticketsQuery } from '../../api/tickets';
import { tripsQuery } from '../../api/trips';
import { formatDate } from '../../utils/format';
import { PagedTable } from '../layout';
import { ListingBadge, StandingBadge, TicketBadge, TripBadge } from './badges';
import { PersonLink } from './people';
import { RecordLink } from './RecordLink';
import { ListingLink, TripLink } from './trailers';

const partyColumn = (title, party) => ({
  title,
  w: '18%',
  cell: ({ [party]: person }) => (
    <Text lineClamp={2}>
      <Anchor component={Link} to={`/people/${person.id}`} c="inherit" fw={400}>
        {person.name}
      </Anchor>
    </Text>
  ),
});

export const RENTER_COLUMN = partyColumn('Renter', 'renter');
export const OWNER_COLUMN = partyColumn('Host', 'owner');

/** A table of `queryFor(filter)`. `without` is a column that the page around it makes needless. */
function tableOf(queryFor, columns) {
  return function RecordTable({ filter, without, ...table }) {
    const shown = columns.filter((column) => column !== without);
    return <PagedTable query={useInfiniteQuery(queryFor(filter))} columns={shown} {...table} />;
  };
}

export const PeopleTable = tableOf(peopleQuery, [
  { title: 'Person', cell: (person) => <PersonLink person={person} /> },
  { title: 'Phone', w: 170, cell: ({ phone }) => phone && formatPhone(phone) },
  { title: 'Standing', w: 140, cell: (person) => <StandingBadge person={person} /> },
  { title: 'Trips', w: 90, ta: 'right', cell: ({ tripCount }) => formatNumber(tripCount) },
  { title: 'Joined', w: 150, ta: 'right', cell: ({ createdAt }) => formatDate(createdAt) },
]);

export const ListingsTable = tableOf(listingsQuery, [
  { title: 'Listing', cell: (listing) => <ListingLink listing={listing} /> },
  OWNER_COLUMN,
  { title: 'Status', w: 130, cell: (listing) => <ListingBadge listing={listing} /> },
  {
    title: 'Per day',
    w: 110,
    ta: 'right',
    cell: ({ dayPriceCents }) => dayPriceCents && formatPrice(dayPriceCents),
  },
]);

export const TripsTable = tableOf(tripsQuery, [
  { title: 'Trip', cell: (trip) => <TripLink trip={trip} /> },
  RENTER_COLUMN,
  OWNER_COLUMN,
  { title: 'Status', w: 110, cell: (trip) => <TripBadge trip={trip} /> },
  { title: 'Total', w: 130, ta: 'right', cell: ({ totalCents }) => formatMoney(totalCents) },
]);

export const TicketsTable = tableOf(ticketsQuery, [
  {
    title: 'Ticket',
    cell: ({ id, number, subject, status }) => (
      <RecordLink to={`/tickets/${id}?view=${status}`} title={subject} detail={`#${number}`} />
    ),
  },
  partyColumn('Person', 'person'),
  { title: 'Status', w: 130, cell: ({ status }) => <TicketBadge status={status} /> },
  { title: 'Since', w: 150, ta: 'right', cell: ({ since }) => formatDate(since) },
]);
