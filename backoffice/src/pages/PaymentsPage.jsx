import { Badge, Text } from '@mantine/core';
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
      {!operation.canRetry && ' Look for it in the provider’s dashboard.'}
    </Text>
  </>
);

const COLUMNS = [
  { title: 'Problem', cell: (operation) => <Failure operation={operation} /> },
  { title: 'For', cell: ({ person }) => <PersonLink person={person} /> },
  { title: 'Trip', cell: ({ trip }) => (trip ? <TripLink trip={trip} /> : 'Never booked') },
  {
    title: 'Waiting',
    w: 110,
    cell: ({ createdAt }) => <Waiting since={createdAt} queue={QUEUES.payments} />,
  },
  {
    title: 'Action',
    w: 140,
    ta: 'right',
    cell: (operation) =>
      operation.canRetry ? (
        <RetryButton operation={operation} />
      ) : (
        <Badge color="waiting">Still asking</Badge>
      ),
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
      subtitle="Payments that failed, or that the gateway hasn’t answered, oldest first"
    />
    <Panel flush>
      <PagedTable query={useInfiniteQuery(failedPaymentsQuery)} columns={COLUMNS} empty={EMPTY} />
    </Panel>
  </Page>
);
