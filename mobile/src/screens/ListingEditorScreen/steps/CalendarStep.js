import { mergeDayChanges } from '@towfolk/domain/listings';
import { DayBlocker } from '../../../components/schedule/DayBlocker';

export function CalendarStep({ form }) {
  const change = (changes) => form.change({ days: mergeDayChanges(form.values.days, changes) });
  return <DayBlocker schedule={form.schedule} onChange={change} />;
}
