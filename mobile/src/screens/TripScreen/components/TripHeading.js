import { TRAILER_TYPES } from '@towfolk/domain/catalog';
import { findStandingReason } from '@towfolk/domain/trips';
import { View } from 'react-native';
import { HandoverTimes } from '../../../components/trips/HandoverTimes';
import { TripAlert } from '../../../components/trips/TripAlert';
import { TripStatusBadge } from '../../../components/trips/TripStatusBadge';
import { Quote } from '../../../components/trips/Quote';
import { Card, Column, Divider, Picture, Text } from '../../../components/ui';
import { useStyles } from '../TripScreen.styles';
import { DenialTicketButton } from './DenyPickup';
import { WhatIsNext } from './WhatIsNext';

export function TripHeading({ booking }) {
  const styles = useStyles();
  const reason = findStandingReason(booking);
  const ticketId = booking.status === 'accepted' && booking.pickupDenial?.conversationId;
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
      <TripAlert booking={booking} />
      <Card gap="lg">
        <WhatIsNext booking={booking} />
        {reason ? <Quote label="Reason" text={reason} /> : null}
        {ticketId && <DenialTicketButton conversationId={ticketId} />}
        <Divider />
        <HandoverTimes trip={booking} />
      </Card>
    </Column>
  );
}
