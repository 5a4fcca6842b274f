import { statusLabel } from '@towfolk/domain/trips';
import { Badge } from '../ui';

export const TripStatusBadge = ({ booking, style }) => (
  <Badge {...statusLabel(booking)} style={style} />
);
