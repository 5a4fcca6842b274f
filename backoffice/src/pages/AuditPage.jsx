import { Button, NativeSelect, Text } from '@mantine/core';
import { IconHistory } from '@tabler/icons-react';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { STAFF_ACTIONS } from '@towfolk/domain/staff';
import { auditQuery } from '../api/audit';
import { agentsQuery } from '../api/queues';
import { Heading, Page, PagedTable } from '../components/layout';
import { EntryNote, EntrySubject } from '../components/records/ActivityPanel';
import { Empty, Panel } from '../components/ui';
import { useAddressFilters } from '../hooks/useAddressFilters';
import { formatDateAndTime } from '../utils/format';

const Details = ({ entry }) => (
  <>
    <EntrySubject entry={entry} />
    <Text size="sm" c="dimmed">
      <EntryNote entry={entry} />
    </Text>
  </>
);

const COLUMNS = [
  { title: 'When', w: 200, c: 'dimmed', cell: ({ createdAt }) => formatDateAndTime(createdAt) },
  { title: 'Agent', w: '21%', cell: ({ staffEmail }) => staffEmail },
  { title: 'Action', w: 200, cell: ({ action }) => <Text fw={600}>{STAFF_ACTIONS[action]}</Text> },
  { title: 'About', cell: (entry) => <Details entry={entry} /> },
];

const ACTION_CHOICES = Object.entries(STAFF_ACTIONS).map(([value, label]) => ({ value, label }));

export function AuditPage() {
  const [{ staffEmail, action }, change] = useAddressFilters();
  const agents = useQuery(agentsQuery).data?.items ?? [];
  const empty = (
    <Empty icon={IconHistory} title="No entries match" text="Try another agent or action." py={64}>
      <Button variant="default" onClick={() => change({ staffEmail: '', action: '' })}>
        Clear filters
      </Button>
    </Empty>
  );
  return (
    <Page title="Audit log">
      <Heading
        title="Audit log"
        subtitle="Every staff action, ID view and conversation read, newest first"
      >
        <NativeSelect
          aria-label="Agent"
          data={[{ value: '', label: 'All agents' }, ...agents]}
          value={staffEmail ?? ''}
          onChange={({ target }) => change({ staffEmail: target.value })}
        />
        <NativeSelect
          aria-label="Action"
          data={[{ value: '', label: 'All actions' }, ...ACTION_CHOICES]}
          value={action ?? ''}
          onChange={({ target }) => change({ action: target.value })}
        />
      </Heading>
      <Panel flush>
        <PagedTable
          query={useInfiniteQuery(auditQuery({ staffEmail, action }))}
          columns={COLUMNS}
          empty={empty}
        />
      </Panel>
    </Page>
  );
}
