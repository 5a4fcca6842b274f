import { Text } from '@mantine/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { BILL_REVIEW_CAUSES } from '@towfolk/domain/bills';
import { formatMoney } from '@towfolk/domain/format';
import { billsQuery } from '../api/bills';
import { Heading, Page, PagedTable } from '../components/layout';
import { RENTER_COLUMN } from '../components/records/tables';
import { TripLink } from '../components/records/trailers';
import { Empty, Panel, Waiting } from '../components/ui';
import { QUEUES } from '../navigation/queues';

const Billed = ({ bill }) => (
  <>
    <Text fw={600}>{formatMoney(bill.billedCents)}</Text>
    <Text size="sm" c="dimmed">
      {BILL_REVIEW_CAUSES[bill.reviewCause]}
    </Text>
  </>
);

const COLUMNS = [
  { title: 'Trip', cell: (trip) => <TripLink trip={trip} under={QUEUES.bills.path} /> },
  RENTER_COLUMN,
  { title: 'Billed', w: '28%', cell: ({ bill }) => <Billed bill={bill} /> },
  {
    title: 'Waiting',
    w: 120,
    ta: 'right',
    cell: ({ bill }) => <Waiting since={bill.escalatedAt} queue={QUEUES.bills} />,
  },
];

const EMPTY = (
  <Empty
    art="trust"
    title="No bills to decide"
    text="A host’s bill shows up here when the renter disputes it, or when an unanswered one needs checking."
  />
);

export const BillsPage = () => (
  <Page title="Bills">
    <Heading title="Bills" subtitle="Late days and fees that wait for a decision, oldest first" />
    <Panel flush>
      <PagedTable query={useInfiniteQuery(billsQuery)} columns={COLUMNS} empty={EMPTY} />
    </Panel>
  </Page>
);
