import { wallClock } from '@towfolk/domain/dates';
import {
  getDeviceTimeZone,
  formatDay,
  formatTime,
  yearUnlessCurrent,
} from '@towfolk/domain/format';
import { tripTimes } from '@towfolk/domain/trips';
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

/** Pickup and return, by the clock where the trailer is. */
export function HandoverTimes({ trip, between = <Icon name="arrow-forward" color="brandText" /> }) {
  const { startDate, endDate, handoverTime, approxCity } = trip;
  const time = formatTime(handoverTime);
  const isLocal = wallClock(tripTimes(trip).startsAt, getDeviceTimeZone()).time === handoverTime;
  return (
    <Column gap="sm">
      <Row gap="xxs">
        <Handover label="Pickup" day={startDate} time={time} />
        {between}
        <Handover
          label="Return"
          day={endDate}
          time={startDate === endDate ? 'By midnight' : time}
          textAlign="right"
        />
      </Row>
      {!isLocal && <IconLine icon="globe-outline">{`Times are local to ${approxCity}.`}</IconLine>}
    </Column>
  );
}
