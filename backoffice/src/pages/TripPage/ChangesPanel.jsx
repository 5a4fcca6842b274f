import { Badge, Group, Stack, Text } from '@mantine/core';
import {
  CHANGE_CAUSES,
  CHANGE_LABELS,
  formatDifference,
  listMovedHandovers,
} from '@towfolk/domain/changes';
import { formatMoment } from '@towfolk/domain/format';
import { Panel, Quote } from '../../components/ui';
import { joinDetails } from '../../utils/format';

function ChangeEntry({ change, trip: { timeZone, owner } }) {
  const { label, tone } = CHANGE_LABELS[change.status];
  const formatInstant = (instant) => formatMoment(instant, timeZone);
  return (
    <Stack gap={4}>
      <Group justify="space-between">
        <Badge color={tone}>{label}</Badge>
        <Text size="sm">Renter pays {formatDifference(change.differenceCents)}</Text>
      </Group>
      {listMovedHandovers(change.previous, change, timeZone).map((handover) => (
        <Text key={handover.label} size="sm">
          {handover.label}: from {handover.from} to <b>{handover.to}</b>
        </Text>
      ))}
      <Text size="sm" c="dimmed">
        {joinDetails(
          `Asked ${formatInstant(change.createdAt)}`,
          change.closedAt
            ? `Closed ${formatInstant(change.closedAt)}`
            : `Expires ${formatInstant(change.respondBy)}`,
          change.isInstant && 'Instant book',
          CHANGE_CAUSES[change.cause],
        )}
      </Text>
      {change.reason && <Quote by={owner.name}>{change.reason}</Quote>}
    </Stack>
  );
}

export function ChangesPanel({ trip }) {
  return (
    <Panel title="Changes">
      {trip.changes.map((change) => (
        <ChangeEntry key={change.id} change={change} trip={trip} />
      ))}
    </Panel>
  );
}
