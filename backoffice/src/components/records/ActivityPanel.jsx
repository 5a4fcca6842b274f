import { Anchor, Group, Stack, Text } from '@mantine/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import { agentName, STAFF_ACTIONS } from '@towfolk/domain/staff';
import { Link } from 'react-router';
import { auditQuery } from '../../api/audit';
import { Paged } from '../layout';
import { Ago, NoneYet, Panel } from '../ui';
import { SHORT_PAGE } from './CasePanels';

function subjectOf({ ticketId, trip, listing, person }) {
  if (ticketId) return [`/tickets/${ticketId}`, person.name];
  if (trip) return [`/trips/${trip.id}`, trip.title];
  if (listing) return [`/listings/${listing.id}`, listing.title];
  return person ? [`/people/${person.id}`, person.name] : [];
}

/** A link to what an audit entry is about, if it is about anything. */
export function EntrySubject({ entry, before }) {
  const [path, name] = subjectOf(entry);
  if (!path) return null;
  return (
    <>
      {before}
      <Anchor component={Link} to={path}>
        {name}
      </Anchor>
    </>
  );
}

const REPORT_NOTE = /^Report ([\da-f-]{36})$/;

/** The note of a reported conversation's read is the report's id, which this shows as a link. */
export function EntryNote({ entry: { action, note } }) {
  const [, reportId] = (action === 'conversation_read' && note?.match(REPORT_NOTE)) || [];
  if (!reportId) return note;
  return (
    <>
      From{' '}
      <Anchor component={Link} to={`/reports/${reportId}`} inherit underline="always">
        a report
      </Anchor>
    </>
  );
}

/** The audit log in brief. A `filter` names its subject, which the lines then leave out. */
export const ActivityPanel = ({ filter, title = 'Staff activity', aside }) => (
  <Panel title={title} aside={aside} flush>
    <Paged
      query={useInfiniteQuery(auditQuery({ ...SHORT_PAGE, ...filter }))}
      empty={<NoneYet>Nothing yet.</NoneYet>}
    >
      {(entries) => (
        <Stack gap="sm" px="lg" pb="lg">
          {entries.map((entry) => (
            <div key={entry.id}>
              <Group justify="space-between" wrap="nowrap">
                <Text fw={600}>{STAFF_ACTIONS[entry.action]}</Text>
                <Ago instant={entry.createdAt} />
              </Group>
              <Text size="sm" c="dimmed" lineClamp={3} title={entry.note}>
                {agentName(entry.staffEmail)}
                {filter ? (
                  entry.note && (
                    <>
                      : <EntryNote entry={entry} />
                    </>
                  )
                ) : (
                  <EntrySubject entry={entry} before=" · " />
                )}
              </Text>
            </div>
          ))}
        </Stack>
      )}
    </Paged>
  </Panel>
);
