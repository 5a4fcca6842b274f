import { Text } from '@mantine/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { REPORT_REASONS } from '@towfolk/domain/chat';
import { reportsQuery } from '../../api/reports';
import { QueueLayout, QueueRow } from '../../components/layout';
import { PersonAvatar } from '../../components/records/people';
import { Cover } from '../../components/records/trailers';
import { Waiting } from '../../components/ui';
import { QUEUES } from '../../navigation/queues';
import { Report } from './Report';

const EMPTY = {
  art: 'support',
  title: 'No open reports',
  text: 'When someone reports a person or a listing, it opens here.',
};

const renderRow = ({ id, person, listing, reason, createdAt }) => (
  <QueueRow
    to={`/reports/${id}`}
    picture={
      listing ? (
        <Cover trailer={listing} width={40} height={40} />
      ) : (
        <PersonAvatar person={person} />
      )
    }
    title={listing?.title ?? person.name}
    aside={<Waiting since={createdAt} queue={QUEUES.reports} />}
  >
    <Text size="sm" c="dimmed" truncate>
      {REPORT_REASONS[reason].label}
    </Text>
  </QueueRow>
);

export const ReportsPage = () => (
  <QueueLayout
    queue={QUEUES.reports}
    query={useInfiniteQuery(reportsQuery())}
    empty={EMPTY}
    renderRow={renderRow}
  >
    {(id) => <Report id={id} />}
  </QueueLayout>
);
