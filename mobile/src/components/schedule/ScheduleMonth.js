import { lastBlockableDay } from '@towfolk/domain/listings';
import { occupiedDays } from '@towfolk/domain/trips';
import { MonthCalendar } from '../calendar';

const DAY_STATES = { owner: 'blocked', booking: 'booked' };

export function ScheduleMonth({ schedule: { today, blocked, trips }, ...calendar }) {
  const requests = trips.filter(({ status }) => status === 'requested');
  const requested = new Set(requests.flatMap(occupiedDays));
  const describeDay = (day) => ({
    state: DAY_STATES[blocked[day]] ?? (requested.has(day) ? 'requested' : undefined),
  });
  return (
    <MonthCalendar
      today={today}
      lastDay={lastBlockableDay(today)}
      describeDay={describeDay}
      {...calendar}
    />
  );
}
