import { listingStatusLabel } from '@towfolk/domain/listings';
import { Badge } from '../ui';

export const ListingStatusBadge = ({ listing, style }) => (
  <Badge {...listingStatusLabel(listing)} style={style} />
);
