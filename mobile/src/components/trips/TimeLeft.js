import { formatDuration } from '@towfolk/domain/format';
import { useNow } from '../../hooks/useNow';
import { Badge } from '../ui';

/** A countdown to a deadline, by the server's clock. */
export function TimeLeft({ until }) {
  const ms = new Date(until) - useNow();
  return ms > 0 ? (
    <Badge tone="waiting" label={`${formatDuration(ms)} left`} />
  ) : (
    <Badge label="Time is up" />
  );
}
