import { useFit } from '../../hooks/useFit';
import { Badge } from '../ui';
import { FIT_STATUSES } from './towStatuses';

/** "Fits", "Too narrow"… Renders nothing if there is no load and nothing against the vehicle. */
export function FitBadge({ trailer, style }) {
  const fit = useFit(trailer);
  if (!fit) return null;
  const { tone, icon } = FIT_STATUSES[fit.status];
  return <Badge label={fit.label} tone={tone} icon={icon} style={style} />;
}
