import { lastBlockableDay } from '@towfolk/domain/listings';
import { listOutDays, occupiedDays } from '@towfolk/domain/trips';
import { MonthCalendar } from '../calendar';

const DAY_STATES = { owner: 'blocked', import: 'imported', booking: 'booked' };

export function ScheduleMonth({ schedule: { today, blocked, trips, isOut }, ...calendar }) {
  const requests = trips.filter(({ status }) => status === 'requested');
  const requested = new Set(requests.flatMap(occupiedDays));
  const outDays = isOut ? listOutDays(today) : [];
  function describeDay(day) {
    if (blocked[day]) return { state: DAY_STATES[blocked[day]] };
    if (outDays.includes(day)) return { state: 'booked' };
    return { state: requested.has(day) ? 'requested' : undefined };
  }
  return (
    <MonthCalendar
      today={today}
      lastDay={lastBlockableDay(today)}
      describeDay={describeDay}
      {...calendar}
    />
  );
}
