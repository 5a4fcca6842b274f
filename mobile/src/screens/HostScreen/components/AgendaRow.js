import { useNavigation } from '@react-navigation/native';
import { dayIn, daysBetween } from '@towfolk/domain/dates';
import { getHandoverNames } from '@towfolk/domain/delivery';
import { formatDay, formatDayRange, formatFacts, formatTime } from '@towfolk/domain/format';
import { getSlotTimes } from '@towfolk/domain/trips';
import { InspectionButton } from '../../../components/trips/InspectionButton';
import { TripOptionLines } from '../../../components/trips/TripOptionLines';
import { TripStatusBadge } from '../../../components/trips/TripStatusBadge';
import { TripSummary } from '../../../components/trips/TripSummary';
import { Badge, Card, IconLine, Row, Tappable, Text } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useStyles } from '../HostScreen.styles';

const NEAR_DAYS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

const HANDOVER_BADGES = {
  pickup: { icon: 'log-out-outline', tone: 'brand' },
  return: { icon: 'log-in-outline', tone: 'waiting' },
};

export const withDayHeadings = (entries) =>
  entries.flatMap((entry, index) =>
    entry.day === entries[index - 1]?.day
      ? entry
      : [{ ...entry, id: `${entry.id}/day`, isHeading: true }, entry],
  );

function Handover({ kind, booking, isDue }) {
  const navigation = useNavigation();
  const name = getHandoverNames(booking)[kind];
  const { pickupTime, returnTime } = getSlotTimes(booking);
  const time = kind === 'pickup' ? pickupTime : returnTime;
  const isNext = booking.actions.includes(kind);
  return (
    <Card>
      <Tappable
        onPress={() => navigation.navigate('Trip', { bookingId: booking.id })}
        style={useStyles().cardTop}
      >
        <Row gap="xs" wrap>
          <Badge
            {...HANDOVER_BADGES[kind]}
            label={`${name} ${time ? `at ${formatTime(time)}` : 'by midnight'}`}
          />
          {booking.overdue && <TripStatusBadge booking={booking} />}
        </Row>
        <TripSummary
          booking={booking}
          detail={formatFacts([
            booking.otherPerson.name,
            formatDayRange(booking.startDate, booking.endDate),
          ])}
        />
        <TripOptionLines booking={booking} handoverKind={kind} />
        {booking.selfService && (
          <IconLine icon="key-outline">Self-service: you don’t need to be there.</IconLine>
        )}
        {isNext && !isDue && !booking.selfService && (
          <IconLine icon="camera-outline">{`Next: do the ${kind} inspection together.`}</IconLine>
        )}
      </Tappable>
      {isNext && isDue && <InspectionButton booking={booking} kind={kind} compact />}
    </Card>
  );
}

export function AgendaRow({ row: { isHeading, day, kind, booking } }) {
  const styles = useStyles();
  const daysAhead = daysBetween(dayIn(useNow(), booking.timeZone), day);
  if (!isHeading) return <Handover kind={kind} booking={booking} isDue={daysAhead <= 0} />;
  return (
    <Text variant="section" role="heading" aria-level={2} style={styles.dayHeading}>
      {[NEAR_DAYS[daysAhead], formatDay(day)].filter(Boolean).join(' · ')}
    </Text>
  );
}
