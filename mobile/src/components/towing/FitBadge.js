import { useFit } from '../../hooks/useFit';
import { Badge, Text } from '../ui';
import { FIT_STATUSES } from './towStatuses';

/** "Fits", "Too narrow"… Renders nothing if there is no load and nothing against the vehicle. */
export function FitBadge({ trailer, style }) {
  const fit = useFit(trailer);
  if (!fit) return null;
  const { tone, icon } = FIT_STATUSES[fit.status];
  return <Badge label={fit.label} tone={tone} icon={icon} style={style} />;
}

/** Why the trailer doesn't fit, or what is left to check. Renders nothing for a plain fit. */
export function FitReason({ trailer }) {
  const fit = useFit(trailer);
  if (!fit?.reason) return null;
  return (
    <Text variant="caption" color={fit.status === 'over' ? 'bad' : 'muted'}>
      {fit.reason}
    </Text>
  );
}
