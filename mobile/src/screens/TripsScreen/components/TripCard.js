import {
  describeNextStep,
  describeTripAlert,
  OPEN_STATUSES,
  statusLabel,
} from '@towfolk/domain/trips';
import { TripStatusBadge } from '../../../components/trips/TripStatusBadge';
import { describeStay, TripSummary } from '../../../components/trips/TripSummary';
import { Avatar, Card, Column, Divider, Icon, Picture, Row, Text } from '../../../components/ui';
import { useStyles } from '../TripsScreen.styles';

// A renter's next trailer gets a large picture; a host has too many trips for that.
const isFeatured = ({ role, status }) =>
  role === 'renter' && (status === 'accepted' || status === 'active');

export function TripCard({ booking, now, onPress }) {
  const styles = useStyles();
  const { otherPerson, role, status, actions } = booking;
  const isOpen = OPEN_STATUSES.includes(status);
  // A past trip is listed under a heading with its year.
  const stay = isOpen ? describeStay(booking, now) : describeStay(booking);
  const featured = isFeatured(booking);
  const alert = describeTripAlert(booking);
  const nextStep = (isOpen || actions.length > 0) && describeNextStep(booking, now);
  const step = alert ? { ...alert, icon: 'alert-circle' } : nextStep;
  const stepColor = alert || statusLabel(booking).tone === 'bad' ? 'bad' : 'brandText';
  return (
    <Card gap={null} onPress={onPress} style={styles.card}>
      {featured && <Picture uri={booking.photo.cardUrl} style={styles.cover} />}
      <Column gap="md" style={styles.body}>
        {featured ? (
          <Column gap="xxs">
            <Text variant="header" numberOfLines={2}>
              {booking.title}
            </Text>
            <Text variant="caption" color="muted">
              {`${stay} · ${booking.approxCity}`}
            </Text>
          </Column>
        ) : (
          <TripSummary booking={booking} detail={stay} />
        )}
        {step && (
          <Row>
            <Icon name={step.icon} size={16} color={stepColor} />
            <Text variant="label" color={stepColor} grow>
              {step.title}
            </Text>
          </Row>
        )}
        <Divider />
        <Row spread wrap>
          <Row style={styles.person}>
            <Avatar person={otherPerson} size={28} />
            <Text variant="caption" color="muted" numberOfLines={1}>
              {`${otherPerson.name} · ${role === 'renter' ? 'Host' : 'Renter'}`}
            </Text>
          </Row>
          <TripStatusBadge booking={booking} />
        </Row>
      </Column>
    </Card>
  );
}
