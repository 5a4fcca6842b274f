import { monthOf } from '@towfolk/domain/dates';
import { formatCount } from '@towfolk/domain/format';
import { findTripsAgainstBlocks, getDaySource } from '@towfolk/domain/listings';
import { occupiedDays } from '@towfolk/domain/trips';
import { useState } from 'react';
import { showToast } from '../../services/toasts';
import { confirm } from '../../stores/question';
import { CalendarCard, CalendarLegend } from '../calendar';
import { Button, Column, Row, Text } from '../ui';
import { DayRunSheet } from './DayRunSheet';
import { ScheduleMonth } from './ScheduleMonth';
import { useOpenTrip } from './TripRows';
import { TripsNotice } from './TripsNotice';
import { WeekdaySheet } from './WeekdaySheet';

const TRIP_STATES = { booked: 'Booked', requested: 'Requested' };

/**
 * An owner's calendar. `onChange` gets `{ block }` or `{ free }`, never with a booked or imported
 * day in it. `renderMonthDetails(month)` adds content under the month that is shown.
 */
export function DayBlocker({ schedule, onChange, renderMonthDetails }) {
  const { blocked, trips } = schedule;
  const openTrip = useOpenTrip();
  const [sheet, setSheet] = useState(null);
  const [month, setMonth] = useState(monthOf(schedule.today));
  const myDays = Object.keys(blocked).filter((day) => blocked[day] === 'owner');
  const { returns, requests } = findTripsAgainstBlocks(schedule);

  function pressDay(day) {
    if (blocked[day] === 'import') {
      const title = `Taken on ${getDaySource(schedule.imports, day)}`;
      return showToast({
        tone: 'brand',
        icon: 'sync',
        title,
        detail: 'Free it there, and it comes free here.',
      });
    }
    if (blocked[day] !== 'booking') return onChange({ [blocked[day] ? 'free' : 'block']: [day] });
    const tripsThen = trips.filter((trip) => occupiedDays(trip).includes(day));
    // A request holds days too, for the moment that its payment takes.
    const trip = tripsThen.find(({ status }) => status !== 'requested') ?? tripsThen[0];
    return trip && openTrip(trip);
  }

  async function freeAll() {
    const agreed = await confirm({
      title: `Free ${formatCount(myDays.length, 'blocked day')}?`,
      message: 'Renters will be able to request any day that isn’t booked.',
      confirmLabel: 'Free all days',
    });
    if (agreed) onChange({ free: myDays });
  }

  const sheetNamed = (name) => ({
    schedule,
    open: sheet === name,
    onClose: () => setSheet(null),
    onChange(changes) {
      onChange(changes);
      setSheet(null);
    },
  });

  return (
    <Column gap="md">
      <Row>
        <Button
          grow
          compact
          kind="secondary"
          icon="swap-horizontal"
          title="Date range"
          onPress={() => setSheet('range')}
        />
        <Button
          grow
          compact
          kind="secondary"
          icon="repeat"
          title="Every week"
          onPress={() => setSheet('weekdays')}
        />
      </Row>
      <CalendarCard>
        <ScheduleMonth schedule={schedule} onDayPress={pressDay} onMonthChange={setMonth} />
        <CalendarLegend
          states={{
            blocked: 'Blocked',
            ...(Object.values(blocked).includes('import') && { imported: 'Imported' }),
            ...(trips.length > 0 && TRIP_STATES),
          }}
        />
      </CalendarCard>
      <TripsNotice
        trips={returns}
        title="A trip still comes back on a blocked day"
        message="Booked trips keep their dates, so plan to be there for the return."
      />
      <TripsNotice
        trips={requests}
        title="A request needs a day that you blocked"
        message="Free its days, the return day too, if you want to accept it."
      />
      {renderMonthDetails?.(month)}
      {myDays.length > 0 && (
        <Row spread>
          <Text color="muted">{`${formatCount(myDays.length, 'day')} blocked in all`}</Text>
          <Button kind="link" compact title="Free all" onPress={freeAll} />
        </Row>
      )}
      <DayRunSheet {...sheetNamed('range')} initialDay={`${month}-01`} />
      <WeekdaySheet {...sheetNamed('weekdays')} />
    </Column>
  );
}
