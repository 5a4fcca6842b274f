import { Text } from '@mantine/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { formatMoney } from '@towfolk/domain/format';
import { disputesQuery } from '../api/trips';
import { Heading, Page, PagedTable } from '../components/layout';
import { ClaimBadge } from '../components/records/badges';
import { RENTER_COLUMN } from '../components/records/tables';
import { TripLink } from '../components/records/trailers';
import { Empty, Panel, Waiting } from '../components/ui';
import { QUEUES } from '../navigation/queues';

const Claimed = ({ trip: { claim, ...trip } }) => (
  <>
    <Text fw={600}>{claim.amountCents ? formatMoney(claim.amountCents) : 'Not returned'}</Text>
    <Text size="sm" c="dimmed" truncate>
      by {trip[claim.reporter]?.name ?? 'support'}
    </Text>
  </>
);

const COLUMNS = [
  { title: 'Trip', cell: (trip) => <TripLink trip={trip} under={QUEUES.disputes.path} /> },
  RENTER_COLUMN,
  { title: 'Claimed', w: '19%', cell: (trip) => <Claimed trip={trip} /> },
  { title: 'Status', w: 150, cell: ({ claim }) => <ClaimBadge status={claim.status} /> },
  {
    title: 'Waiting',
    w: 120,
    ta: 'right',
    cell: ({ claim }) => <Waiting since={claim.createdAt} queue={QUEUES.disputes} />,
  },
];

const EMPTY = (
  <Empty
    art="trust"
    title="No open disputes"
    text="A trip shows up here when damage is reported, or its trailer never comes back."
  />
);

export const DisputesPage = () => (
  <Page title="Disputes">
    <Heading title="Disputes" subtitle="Claims that wait for a decision, oldest first" />
    <Panel flush>
      <PagedTable query={useInfiniteQuery(disputesQuery)} columns={COLUMNS} empty={EMPTY} />
    </Panel>
  </Page>
);
