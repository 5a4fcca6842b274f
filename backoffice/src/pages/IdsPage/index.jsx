import { Text } from '@mantine/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { formatDay } from '@towfolk/domain/format';
import { waitingIdsQuery } from '../../api/ids';
import { QueueLayout, QueueRow } from '../../components/layout';
import { PersonAvatar } from '../../components/records/people';
import { Waiting } from '../../components/ui';
import { QUEUES } from '../../navigation/queues';
import { IdReview } from './IdReview';

const EMPTY = {
  art: 'idCard',
  title: 'No IDs are waiting',
  text: 'The next one opens here as soon as someone sends it.',
};

const renderRow = ({ id, person, submittedAt, pickupDate }) => (
  <QueueRow
    to={`/ids/${id}`}
    picture={<PersonAvatar person={person} />}
    title={person.name}
    aside={<Waiting since={submittedAt} queue={QUEUES.ids} />}
  >
    <Text size="sm" c="dimmed" truncate>
      {pickupDate ? `Pickup ${formatDay(pickupDate)}` : person.email}
    </Text>
  </QueueRow>
);

export const IdsPage = () => (
  <QueueLayout
    queue={QUEUES.ids}
    query={useInfiniteQuery(waitingIdsQuery)}
    empty={EMPTY}
    renderRow={renderRow}
  >
    {(id) => <IdReview id={id} />}
  </QueueLayout>
);
