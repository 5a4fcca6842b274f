import {
  describeNextStep,
  describeTripAlert,
  OPEN_STATUSES,
  statusLabel,
} from '@towfolk/domain/trips';
import { TripStatusBadge } from '../../../components/trips/TripStatusBadge';
import { describeStay } from '../../../components/trips/TripSummary';
import { Card, Column, IconLine, Picture, Row, Text } from '../../../components/ui';
import { useStyles } from '../TripsScreen.styles';

export function TripCard({ booking, now, onPress }) {
  const styles = useStyles();
  const { otherPerson, role, status, actions } = booking;
  const isOpen = OPEN_STATUSES.includes(status);
  // A past trip is listed under a heading with its year.
  const stay = isOpen ? describeStay(booking, now) : describeStay(booking);
  const alert = describeTripAlert(booking);
  const hasNextStep = isOpen || actions.length > 0 || booking.bill?.status === 'sent';
  const nextStep = hasNextStep && describeNextStep(booking, now);
  const step = alert ? { ...alert, icon: 'alert-circle' } : nextStep;
  const stepColor = alert || statusLabel(booking).tone === 'bad' ? 'bad' : 'brandText';
  return (
    <Card onPress={onPress} style={styles.card}>
      <Picture uri={booking.photo.thumbUrl} style={styles.photo} />
      <Column grow gap="xxs">
        <Text variant="strong" numberOfLines={2}>
          {booking.title}
        </Text>
        <Text variant="caption" color="muted">
          {stay}
        </Text>
        {step && (
          <IconLine icon={step.icon} color={stepColor}>
            {step.title}
          </IconLine>
        )}
        <Row wrap style={styles.statusRow}>
          <TripStatusBadge booking={booking} />
          <Text variant="caption" color="muted" numberOfLines={1}>
            {`${role === 'renter' ? 'Host' : 'Renter'}: ${otherPerson.name}`}
          </Text>
        </Row>
      </Column>
    </Card>
  );
}
