import { RouteRow } from '../../../components/account/RouteRow';
import { Card, Icon, Row, RowGroup, Section, Text } from '../../../components/ui';

export function TripRules({ booking }) {
  const rules = booking.rules.split('\n').filter((rule) => rule.trim());
  if (rules.length === 0) return null;
  return (
    <Section title="Rules" hint="As they stood when the trip was requested.">
      <Card gap="sm">
        {rules.map((rule, index) => (
          <Row key={index} align="flex-start">
            <Icon name="checkmark" color="muted" />
            <Text grow>{rule}</Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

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
