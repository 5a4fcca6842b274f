import { TRAILER_TYPES } from '@towfolk/domain/catalog';
import { View } from 'react-native';
import { HandoverTimes } from '../../../components/trips/HandoverTimes';
import { TripStatusBadge } from '../../../components/trips/TripStatusBadge';
import { Quote } from '../../../components/trips/Quote';
import { Card, Column, Divider, Notice, Picture, Text } from '../../../components/ui';
import { useStyles } from '../TripScreen.styles';
import { WhatIsNext } from './WhatIsNext';

const FAILED_CHARGE_ADVICE = {
  renter:
    'The host tried to accept, but your bank refused the charge. Call your bank, or withdraw this request and send it again with another card.',
  owner: 'The renter has been told. You can try Accept again until the request expires.',
};

export function TripHeading({ booking }) {
  const styles = useStyles();
  const { reason } = booking.history.at(-1);
  const hasEndedEarly = booking.status === 'declined' || booking.status === 'cancelled';
  return (
    <Column gap="lg">
      <View>
        <Picture uri={booking.photo.cardUrl} style={styles.cover} />
        <TripStatusBadge booking={booking} style={styles.status} />
      </View>
      <Column gap="xxs">
        <Text variant="eyebrow" color="brandText">
          {`${TRAILER_TYPES[booking.type].name} · ${booking.approxCity}`}
        </Text>
        <Text variant="title" role="heading" aria-level={2} numberOfLines={2}>
          {booking.title}
        </Text>
      </Column>
      {booking.status === 'requested' && booking.payment.captureFailed && (
        <Notice
          tone="bad"
          title="The card couldn’t be charged"
          message={FAILED_CHARGE_ADVICE[booking.role]}
        />
      )}
      <Card gap="lg">
        <WhatIsNext booking={booking} />
        {hasEndedEarly && reason ? <Quote label="Reason" text={reason} /> : null}
        <Divider />
        <HandoverTimes trip={booking} />
      </Card>
    </Column>
  );
}
