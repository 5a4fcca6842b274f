import { wallClock } from '@towfolk/domain/dates';
import { getHandoverNames } from '@towfolk/domain/delivery';
import {
  getDeviceTimeZone,
  formatDay,
  formatTime,
  yearUnlessCurrent,
} from '@towfolk/domain/format';
import { getSlotTimes } from '@towfolk/domain/trips';
import { useNow } from '../../hooks/useNow';
import { Column, Icon, IconLine, Row, Text } from '../ui';

function Handover({ label, day, time, textAlign }) {
  const year = yearUnlessCurrent(day, useNow());
  return (
    <Column grow accessible>
      <Text variant="eyebrow" color="muted" style={{ textAlign }}>
        {label}
      </Text>
      <Text variant="section" style={{ textAlign }}>
        {formatDay(day)}
      </Text>
      <Text variant="caption" color="muted" style={{ textAlign }}>
        {year ? `${year} · ${time}` : time}
      </Text>
    </Column>
  );
}

/** Says whose clock a trip's times are on, unless the phone's agrees with it. */
export function LocalTimeNote({ trip: { startsAt, timeZone, approxCity } }) {
  const isLocal =
    wallClock(startsAt, getDeviceTimeZone()).time === wallClock(startsAt, timeZone).time;
  return isLocal ? null : (
    <IconLine icon="globe-outline">{`Times are local to ${approxCity}.`}</IconLine>
  );
}

/** Pickup and return, by the clock where the trailer is. `trip` is a Booking, or a listing with a quote. */
export function HandoverTimes({ trip, between = <Icon name="arrow-forward" color="brandText" /> }) {
  const { startDate, endDate } = trip;
  const { pickupTime, returnTime } = getSlotTimes(trip);
  const names = getHandoverNames(trip);
  return (
    <Column gap="sm">
      <Row gap="xxs">
        <Handover
          label={names.pickup}
          day={startDate}
          time={trip.isPickupAsap ? 'Once the host agrees' : formatTime(pickupTime)}
        />
        {between}
        <Handover
          label={names.return}
          day={endDate}
          time={returnTime ? formatTime(returnTime) : 'By midnight'}
          textAlign="right"
        />
      </Row>
      <LocalTimeNote trip={trip} />
    </Column>
  );
}
