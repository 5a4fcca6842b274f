import { useNavigation } from '@react-navigation/native';
import { formatDayRange } from '@towfolk/domain/format';
import { FLEET_CALENDAR_DAYS, listWeekLanes } from '@towfolk/domain/hosting';
import { View } from 'react-native';
import { CalendarCard } from '../../../components/calendar';
import { ListingStatusBadge } from '../../../components/listing/ListingStatusBadge';
import { Column, Icon, Row, Tappable, Text } from '../../../components/ui';
import { useStyles } from '../HostScreen.styles';

const MARKS = {
  booked: { name: 'Booked', icon: 'checkmark-circle', color: 'good' },
  requested: { name: 'Requested', icon: 'hourglass-outline', color: 'waiting' },
  out: { name: 'Out', icon: 'alarm', color: 'bad' },
  blocked: { name: 'Blocked', icon: 'lock-closed', color: 'muted' },
  imported: { name: 'Imported', icon: 'sync', color: 'brandText' },
};

function SpanFace({ state, text, style }) {
  const styles = useStyles();
  const { icon, color = 'muted' } = MARKS[state] ?? {};
  return (
    <View style={[styles.spanFace, styles[state], style]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      {text ? (
        <Text variant="tag" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {text}
        </Text>
      ) : null}
    </View>
  );
}

export function WeekLegend() {
  const styles = useStyles();
  return (
    <Row wrap gap="md" aria-hidden>
      {Object.entries(MARKS).map(([state, { name }]) => (
        <Row key={state} gap="xs">
          <SpanFace state={state} style={styles.legendFace} />
          <Text variant="caption" color="muted">
            {name}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

function spanText({ state, days, trip }) {
  if (state === 'free') return Number(days[0].slice(8));
  return days.length > 1 && (trip?.renterName ?? MARKS[state].name);
}

function Span({ span, onPress }) {
  const styles = useStyles();
  const { state, days, trip } = span;
  const width = `${(100 * days.length) / FLEET_CALENDAR_DAYS}%`;
  if (state === 'gap') return <View style={{ width }} />;
  const stateName = MARKS[state]?.name.toLowerCase() ?? state;
  const name = [formatDayRange(days[0], days.at(-1)), stateName, trip?.renterName];
  return (
    <Tappable
      label={name.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.span, { width }]}
    >
      <SpanFace state={state} text={spanText(span)} />
    </Tappable>
  );
}

export function WeekRow({ trailer }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const open = (trip) =>
    trip
      ? navigation.navigate('Trip', { bookingId: trip.id })
      : navigation.navigate('ListingCalendar', { listingId: trailer.id });
  return (
    <CalendarCard gap={null} style={styles.weekRow}>
      <Tappable onPress={open} style={styles.weekTitle}>
        <Text variant="label" grow numberOfLines={1}>
          {trailer.title}
        </Text>
        {trailer.unbookableReason && <ListingStatusBadge listing={trailer} />}
        <Icon name="chevron-forward" size={16} color="muted" />
      </Tappable>
      <Column gap="xs">
        {listWeekLanes(trailer).map((spans, index) => (
          <Row key={index} gap={null}>
            {spans.map((span) => (
              <Span key={span.days[0]} span={span} onPress={() => open(span.trip)} />
            ))}
          </Row>
        ))}
      </Column>
    </CalendarCard>
  );
}
