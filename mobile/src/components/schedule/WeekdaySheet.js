import { addMonths } from '@towfolk/domain/dates';
import { formatCount, formatFullDay, WEEKDAY_NAMES } from '@towfolk/domain/format';
import { daysFromTo } from '@towfolk/domain/listings';
import { MAX_MONTHS_AHEAD } from '@towfolk/domain/trips';
import { useState } from 'react';
import { ChipChoice } from '../form';
import { Sheet } from '../layout';
import { BlockOrFree } from './BlockOrFree';

const WEEKDAYS = WEEKDAY_NAMES.map((label, value) => ({ value, label }));
const SPANS = [1, 3, 6, 12, MAX_MONTHS_AHEAD].map((value) => ({
  value,
  label: formatCount(value, 'month'),
}));

export function WeekdaySheet({ schedule: { today, blocked }, open, onClose, onChange }) {
  const [weekdays, setWeekdays] = useState([]);
  const [months, setMonths] = useState(6);
  const lastDay = addMonths(today, months);
  const footer = (
    <BlockOrFree
      days={daysFromTo(today, lastDay, weekdays)}
      blocked={blocked}
      prompt="Choose at least one day of the week."
      onChange={onChange}
    />
  );
  return (
    <Sheet open={open} onClose={onClose} title="Block or free every week" footer={footer}>
      <ChipChoice
        multiple
        label="Every"
        options={WEEKDAYS}
        value={weekdays}
        onChange={setWeekdays}
      />
      <ChipChoice
        label="For the next"
        hint={`Through ${formatFullDay(lastDay)}. No trip can span or end on a blocked day.`}
        options={SPANS}
        value={months}
        onChange={setMonths}
      />
    </Sheet>
  );
}
