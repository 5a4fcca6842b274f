import { daysFromTo } from '@towfolk/domain/listings';
import { useState } from 'react';
import { Sheet } from '../layout';
import { BlockOrFree } from './BlockOrFree';
import { ScheduleMonth } from './ScheduleMonth';

/** Blocks or frees every day from a first to a last. Unlike a stay, it may span booked days. */
export function DayRunSheet({ schedule, initialDay, open, onClose, onChange }) {
  const [range, setRange] = useState({});
  const { startDate, endDate } = range;
  const pick = (day) =>
    setRange(!endDate && day > startDate ? { startDate, endDate: day } : { startDate: day });
  const footer = (
    <BlockOrFree
      days={startDate ? daysFromTo(startDate, endDate ?? startDate) : []}
      blocked={schedule.blocked}
      prompt="Tap the first day, then the last."
      onChange={(changes) => {
        onChange(changes);
        setRange({});
      }}
    />
  );
  return (
    <Sheet open={open} onClose={onClose} title="Block or free a range" footer={footer}>
      <ScheduleMonth
        schedule={schedule}
        initialDay={startDate ?? initialDay}
        range={range}
        onDayPress={pick}
      />
    </Sheet>
  );
}
