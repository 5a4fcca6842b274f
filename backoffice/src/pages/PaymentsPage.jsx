import { Text } from '@mantine/core';
import { IconCheck } from '@tabler/icons-react';
import { useInfiniteQuery } from '@tanstack/react-query';
import { describeOperation } from '@towfolk/domain/staff';
import { failedPaymentsQuery } from '../api/payments';
import { Heading, Page, PagedTable } from '../components/layout';
import { PersonLink } from '../components/records/people';
import { RetryButton } from '../components/records/RetryButton';
import { TripLink } from '../components/records/trailers';
import { Empty, Panel, Waiting } from '../components/ui';
import { QUEUES } from '../navigation/queues';

const Failure = ({ operation }) => (
  <>
    <Text fw={600}>{describeOperation(operation)}</Text>
    <Text size="sm" c="bad">
      {operation.failureReason}
    </Text>
  </>
);

const COLUMNS = [
  { title: 'What failed', cell: (operation) => <Failure operation={operation} /> },
  { title: 'For', cell: ({ person }) => <PersonLink person={person} /> },
  { title: 'Trip', cell: ({ trip }) => (trip ? <TripLink trip={trip} /> : 'Never booked') },
  {
    title: 'Waiting',
    w: 110,
    cell: ({ createdAt }) => <Waiting since={createdAt} queue={QUEUES.payments} />,
  },
  {
    title: 'Action',
    w: 130,
    ta: 'right',
    cell: (operation) => <RetryButton operation={operation} />,
  },
];

const EMPTY = (
  <Empty
    icon={IconCheck}
    tone="good"
    title="No failed payments"
    text="Anything that a bank refuses shows up here, with its reason."
    py={64}
  />
);

export const PaymentsPage = () => (
  <Page title="Payments">
    <Heading
      title="Payments"
      subtitle="Payouts, refunds and hold releases that failed, oldest first"
    />
    <Panel flush>
      <PagedTable query={useInfiniteQuery(failedPaymentsQuery)} columns={COLUMNS} empty={EMPTY} />
    </Panel>
  </Page>
);
