import { RouteRow } from '../../../components/account/RouteRow';
import { RowGroup } from '../../../components/ui';

export function TripLinks({ booking: { id, listingId } }) {
  return (
    <RowGroup>
      <RouteRow icon="eye-outline" title="View the listing" to="Trailer" params={{ listingId }} />
      <RouteRow
        icon="arrow-undo-outline"
        title="How refunds work"
        to="HelpArticle"
        params={{ slug: 'cancellations-and-refunds' }}
      />
      <RouteRow
        icon="help-buoy-outline"
        title="Get help with this trip"
        detail="People answer seven days a week."
        to="ContactSupport"
        params={{ bookingId: id }}
      />
    </RowGroup>
  );
}
