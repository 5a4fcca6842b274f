import { MINUTE_MS } from '@towfolk/domain/dates';
import { formatDuration } from '@towfolk/domain/format';
import { useNow } from '../../hooks/useNow';

/** "just now" or "12 min ago" */
export function useTimeAgo(instant) {
  const elapsedMs = useNow() - new Date(instant);
  return elapsedMs < MINUTE_MS ? 'just now' : `${formatDuration(elapsedMs)} ago`;
}
