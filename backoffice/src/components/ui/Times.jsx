import { Badge, Text } from '@mantine/core';
import { IconAlertTriangle, IconClock } from '@tabler/icons-react';
import { HOUR_MS, MINUTE_MS } from '@towfolk/domain/dates';
import { formatDuration, formatMoment } from '@towfolk/domain/format';
import { useNow } from '../../stores/clock';

/** How long something has waited in `queue`, marked once that is longer than the queue's target. */
export function Waiting({ since, queue, prefix }) {
  const waited = useNow() - Date.parse(since);
  const isLate = waited > queue.targetHours * HOUR_MS;
  const icon = isLate ? (
    <IconAlertTriangle size={13} role="img" aria-label="Late" />
  ) : (
    <IconClock size={13} />
  );
  return (
    <Badge color={isLate ? 'bad' : 'neutral'} leftSection={icon} title={formatMoment(since)}>
      {prefix} {formatDuration(waited)}
    </Badge>
  );
}

export function Ago({ instant }) {
  const passed = useNow() - Date.parse(instant);
  return (
    <Text
      component="time"
      dateTime={instant}
      title={formatMoment(instant)}
      size="sm"
      c="dimmed"
      flex="none"
    >
      {passed < MINUTE_MS ? 'Just now' : `${formatDuration(passed)} ago`}
    </Text>
  );
}
