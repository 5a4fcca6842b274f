import { addDays } from '@towfolk/domain/dates';
import { formatCount, formatDay } from '@towfolk/domain/format';
import { countTripDays } from '@towfolk/domain/pricing';
import { findTakenDay, isDayClosed, MAX_TRIP_DAYS } from '@towfolk/domain/trips';
import { useState } from 'react';
import { DateRangeSheet, MonthCalendar, TimeChips } from '../calendar';
import { Sheet } from '../layout';
import { Column, ListRow, RowGroup, Text } from '../ui';

/** Takes DateRangeSheet's props, for a trip whose pickup is fixed. */
function ReturnDaySheet({ open, onClose, today, blocked, closedDays, firstDay, value, onChange }) {
  const { startDate } = value;

  function describeDay(endDate) {
    if (findTakenDay({ startDate, endDate }, blocked)) {
      return { state: 'blocked', note: 'unavailable', disabled: true };
    }
    return isDayClosed(closedDays, 'return', endDate) && { note: 'no returns', disabled: true };
  }

  function selectDay(endDate) {
    onClose();
    onChange({ startDate, endDate });
  }

  return (
    <Sheet open={open} onClose={onClose} title="Choose your return day">
      <MonthCalendar
        today={today}
        firstDay={firstDay > today ? firstDay : today}
        lastDay={addDays(startDate, MAX_TRIP_DAYS)}
        initialDay={value.endDate}
        range={value}
        describeDay={describeDay}
        onDayPress={selectDay}
      />
    </Sheet>
  );
}

/** `times` is empty for a one-day trip that is due by midnight. */
function TimeChoice({ label, times = [], value, onChange }) {
  if (times.length === 0) return null;
  return (
    <Column gap="sm">
      <Text variant="label">{label}</Text>
      <TimeChips label={label} times={times} value={value} onChange={onChange} />
    </Column>
  );
}

/** Edits `stay`, whose times may be left out. `slots` is the last quote, with the times on offer. */
export function StayEditor({ booking, calendar, stay, slots, onChange }) {
  const [isPickingDates, setIsPickingDates] = useState(false);
  const { startDate, endDate } = stay;
  const pickupTime = stay.pickupTime ?? slots?.pickupTime;
  const DateSheet = booking.canMovePickup ? DateRangeSheet : ReturnDaySheet;
  return (
    <>
      <RowGroup>
        <ListRow
          icon="calendar-outline"
          title={`${formatDay(startDate)} – ${formatDay(endDate)}`}
          detail={formatCount(countTripDays(stay), 'day')}
          onPress={() => setIsPickingDates(true)}
        />
      </RowGroup>
      {booking.canMovePickup && (
        <TimeChoice
          label="Pickup time"
          times={slots?.pickupTimes}
          value={pickupTime}
          onChange={(time) => onChange({ startDate, endDate, pickupTime: time })}
        />
      )}
      <TimeChoice
        key={slots?.pickupTime}
        label="Return time"
        times={slots?.returnTimes}
        value={stay.returnTime ?? slots?.returnTime}
        onChange={(returnTime) => onChange({ startDate, endDate, pickupTime, returnTime })}
      />
      <DateSheet
        {...calendar}
        open={isPickingDates}
        onClose={() => setIsPickingDates(false)}
        firstDay={booking.status === 'active' ? booking.endDate : startDate}
        value={{ startDate, endDate }}
        onChange={onChange}
      />
    </>
  );
}
