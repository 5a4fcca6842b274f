import { Badge, Group, SegmentedControl, Text } from '@mantine/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { agentName } from '@towfolk/domain/staff';
import { useNavigate } from 'react-router';
import { ticketsQuery } from '../../api/tickets';
import { QueueLayout, QueueRow } from '../../components/layout';
import { UrgentBadge } from '../../components/records/badges';
import { PersonAvatar } from '../../components/records/people';
import { Ago, Waiting } from '../../components/ui';
import { useAddressFilters } from '../../hooks/useAddressFilters';
import { getTicketQueue, QUEUES } from '../../navigation/queues';
import { Ticket } from './Ticket';

const VIEWS = [
  {
    value: 'waiting',
    label: 'Waiting',
    title: 'No one is waiting',
    text: 'The next question opens here as soon as it’s asked.',
  },
  {
    value: 'mine',
    label: 'Mine',
    title: 'You hold no tickets',
    text: 'Answer or take a ticket, and it stays here until it’s closed.',
  },
  {
    value: 'answered',
    label: 'Answered',
    title: 'No answered tickets',
    text: 'A ticket rests here while it’s the other person’s turn.',
  },
  {
    value: 'closed',
    label: 'Closed',
    title: 'No closed tickets',
    text: 'A closed ticket reopens when its person writes again.',
  },
];

const renderRow = ({ id, person, subject, preview, status, since, assignee, isUrgent }) => (
  <QueueRow
    to={`/tickets/${id}`}
    picture={<PersonAvatar person={person} />}
    title={person.name}
    aside={
      status === 'waiting' ? (
        <Waiting since={since} queue={getTicketQueue({ isUrgent })} />
      ) : (
        <Ago instant={since} />
      )
    }
  >
    <Group gap="xs" wrap="nowrap">
      <UrgentBadge ticket={{ isUrgent }} />
      <Text size="sm" fw={500} truncate flex={1}>
        {subject}
      </Text>
    </Group>
    <Group gap="xs" wrap="nowrap" justify="space-between">
      <Text size="sm" c="dimmed" truncate>
        {preview !== subject && preview}
      </Text>
      {assignee && (
        <Badge variant="default" title={`Assigned to ${assignee}`}>
          {agentName(assignee)}
        </Badge>
      )}
    </Group>
  </QueueRow>
);

export function TicketsPage() {
  const navigate = useNavigate();
  const [filters] = useAddressFilters();
  const {
    value: view,
    title,
    text,
  } = VIEWS.find(({ value }) => value === filters.view) ?? VIEWS[0];
  return (
    <QueueLayout
      queue={QUEUES.tickets}
      query={useInfiniteQuery(ticketsQuery({ view }))}
      controls={
        <SegmentedControl
          aria-label="Which tickets"
          size="xs"
          mx={-8}
          data={VIEWS}
          value={view}
          onChange={(chosen) => navigate(`/tickets?view=${chosen}`)}
        />
      }
      empty={{ art: 'messages', title, text }}
      renderRow={renderRow}
    >
      {(id) => <Ticket id={id} />}
    </QueueLayout>
  );
}
