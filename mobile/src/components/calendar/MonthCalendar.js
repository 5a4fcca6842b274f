import { addMonths, listDays, monthOf } from '@towfolk/domain/dates';
import { lastStartDay } from '@towfolk/domain/trips';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { size, space } from '../../theme';
import { Column } from '../ui';
import { DayCell } from './DayCell';
import { MonthGrid } from './MonthGrid';
import { MonthHeader } from './MonthHeader';

const GRID_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const LONGEST_MONTH = 31;

const NoHeader = () => null;

function placeInRange(day, range) {
  if (!range?.startDate) return {};
  const { startDate } = range;
  const endDate = range.endDate ?? startDate;
  return {
    isEnd: day === startDate || day === endDate,
    bandBefore: day > startDate && day <= endDate,
    bandAfter: day >= startDate && day < endDate,
  };
}

/**
 * One month at a time, between `firstDay` and `lastDay`. `describeDay(day)` may give
 * `{ state, disabled, note }`: the state is 'blocked', 'imported', 'booked' or 'requested', and the
 * note is what a screen reader says in its place. `range` is drawn as chosen, and a new start turns to its month.
 */
export function MonthCalendar({
  today,
  firstDay = today,
  lastDay = lastStartDay(today),
  range,
  initialDay = range?.startDate,
  describeDay,
  onDayPress,
  onMonthChange,
}) {
  const isOffered = (day) => day >= firstDay && day <= lastDay;
  const [month, setMonth] = useState(monthOf(isOffered(initialDay) ? initialDay : today));
  const [previousStart, setPreviousStart] = useState(range?.startDate);
  if (range?.startDate !== previousStart) {
    setPreviousStart(range?.startDate);
    if (isOffered(range?.startDate)) setMonth(monthOf(range.startDate));
  }
  const monthStart = `${month}-01`;

  const turnBy = (count) => () => {
    const turnedTo = monthOf(addMonths(monthStart, count));
    setMonth(turnedTo);
    onMonthChange?.(turnedTo);
  };
  const markOf = (day) => ({
    isToday: day === today,
    ...placeInRange(day, range),
    ...(isOffered(day) ? describeDay?.(day) : { disabled: true }),
  });
  const marks = listDays(monthStart, LONGEST_MONTH).map((day) => [day, markOf(day)]);

  return (
    <Column gap="xs" style={styles.calendar}>
      <MonthHeader
        month={month}
        onEarlier={month > monthOf(firstDay) ? turnBy(-1) : undefined}
        onLater={month < monthOf(lastDay) ? turnBy(1) : undefined}
      />
      <MonthGrid
        key={month}
        current={monthStart}
        markedDates={Object.fromEntries(marks)}
        onDayPress={({ dateString }) => onDayPress?.(dateString)}
        dayComponent={DayCell}
        customHeader={NoHeader}
        hideExtraDays
        disableMonthChange
        theme={GRID_THEME}
        style={styles.grid}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  // It borrows from the padding around it, to keep days wide enough for a thumb on small phones.
  calendar: { marginHorizontal: -space.lg },
  // As high as a month of six weeks, so that the arrows of a sheet stay under the finger.
  grid: { minHeight: 6 * size.target, paddingLeft: 0, paddingRight: 0 },
});
